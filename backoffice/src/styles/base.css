:root {
  color-scheme: light dark;
  --row-gap: 12px;
  --target-size: 48px;
  --rule: 1px solid var(--divider);
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    0.9375rem/1.45 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
p,
ul,
dl,
dd {
  margin: 0;
  padding: 0;
}

h1 {
  font-size: 2rem;
  font-weight: 900;
  line-height: 1.25;
  letter-spacing: -0.01em;
}

h2 {
  font-size: 1.125rem;
  font-weight: 700;
}

ul {
  list-style: none;
}

svg {
  flex: none;
}

code {
  padding: 2px 6px;
  border: var(--rule);
  border-radius: 6px;
  background: var(--page);
  font:
    0.8125rem ui-monospace,
    monospace;
}

:focus-visible,
label.button:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.muted {
  color: var(--muted);
}

.caption {
  color: var(--muted);
  font-size: 0.8125rem;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}

.spread {
  justify-content: space-between;
  gap: var(--row-gap) var(--space-md);
}

.end {
  justify-content: flex-end;
}

.fill {
  flex: 1 1 12rem;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.spinner {
  animation: spin 1s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
