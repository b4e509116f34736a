button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.button,
.chip {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--target-size);
  padding: 0 var(--space-md);
  border: 1px solid transparent;
  border-radius: var(--radius-control);
  color: var(--text);
  font-weight: 700;
  text-decoration: none;
  overflow-wrap: normal;
  cursor: pointer;

  &:active:not(:disabled) {
    scale: 0.98;
  }

  &:disabled {
    opacity: 0.5;
    cursor: default;
  }
}

.button-primary,
.button-danger {
  min-width: 6rem;
  color: var(--onAccent);

  &:hover:not(:disabled) {
    filter: brightness(0.92);
  }
}

.button-primary {
  background: var(--accentFill);
}

.button-danger {
  background: var(--dangerFill);
}

.button-secondary {
  border-color: color-mix(in srgb, var(--outline) 45%, transparent);
  background: var(--page);
}

.button-plain {
  padding: 0 var(--row-gap);
  color: var(--accent);
}

:is(.button-secondary, .button-plain):hover:not(:disabled) {
  background: var(--accentTint);
}

.chip {
  border-color: var(--divider);
  border-radius: var(--radius-sheet);
  background: var(--card);
  font-size: 0.875rem;

  &:hover {
    border-color: var(--accentFill);
  }

  &[aria-pressed='true'],
  &[aria-current] {
    background: var(--accentFill);
    color: var(--onAccent);
  }
}

.chip-count {
  font-weight: 400;
  font-variant-numeric: tabular-nums;
}

.input {
  width: 100%;
  min-height: var(--target-size);
  padding: 10px var(--row-gap);
  border: 1px solid var(--outline);
  border-radius: var(--radius-control);
  background: var(--page);
  color: inherit;
  font: inherit;
  font-size: 1rem;
  resize: vertical;

  &::placeholder {
    color: var(--muted);
  }

  &:focus-visible {
    outline-offset: -1px;
  }

  &[aria-invalid='true'] {
    border-color: var(--bad);
    outline-color: var(--bad);
  }
}

.field {
  display: grid;
  gap: 6px;

  label {
    font-size: 0.875rem;
    font-weight: 600;
  }
}

.field-error {
  color: var(--bad);
  font-size: 0.8125rem;
}

.search-field {
  position: relative;
  flex: 1 1 22rem;

  svg {
    position: absolute;
    top: 50%;
    left: 14px;
    translate: 0 -50%;
    color: var(--muted);
  }

  .input {
    padding-left: 42px;
    text-overflow: ellipsis;
  }
}
