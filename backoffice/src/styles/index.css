/* The variables come from core's design tokens, through lib/design-tokens.ts. */
@import './base.css';
@import './controls.css';
@import './surfaces.css';
@import './lists.css';
@import './shell.css';
@import './overview.css';
@import './imports.css';
