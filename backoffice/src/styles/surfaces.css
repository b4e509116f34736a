.tone-neutral {
  --tone: var(--text);
  --tint: var(--divider);
}

.tone-accent {
  --tone: var(--accent);
  --tint: var(--accentTint);
}

.tone-good {
  --tone: var(--good);
  --tint: var(--goodTint);
}

.tone-caution {
  --tone: var(--caution);
  --tint: var(--cautionTint);
}

.tone-bad {
  --tone: var(--bad);
  --tint: var(--badTint);
}

.card,
.stat {
  min-width: 0;
  padding: clamp(var(--space-md), 2vw, var(--space-lg));
  border: var(--rule);
  border-radius: var(--radius-card);
  background: var(--card);
}

/* Aligns the label, rather than the touch target, with the card's edges. */
.card > header > .button-plain {
  margin: calc(-1 * var(--row-gap));
}

.stat {
  display: grid;
  align-content: start;
  gap: var(--space-xs);
}

.stat-label {
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 600;
}

.stat-value {
  font-size: clamp(1.375rem, 4cqi, 2rem);
  font-weight: 900;
  font-variant-numeric: tabular-nums;
  line-height: 1.2;
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: var(--space-xs) 10px;
  border-radius: var(--radius-pill);
  background: var(--tint);
  box-shadow: inset 0 0 0 1px color-mix(in srgb, var(--tone) 14%, transparent);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}

button.badge {
  position: relative;
  margin-top: var(--space-xs);

  &:hover {
    text-decoration: underline;
  }

  /* Extends the touch target. */
  &::after {
    content: '';
    position: absolute;
    inset: calc(-1 * var(--row-gap)) 0;
  }
}

.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--row-gap);
  padding: var(--row-gap) var(--space-md);
  border: 1px solid color-mix(in srgb, var(--tone) 30%, transparent);
  border-radius: var(--radius-control);
  background: var(--tint);

  > svg {
    color: var(--tone);
  }
}

.notice-text {
  flex: 1 1 10rem;
}

.toast {
  position: fixed;
  z-index: 2;
  top: var(--space-md);
  right: var(--space-md);
  width: min(30rem, 100vw - 2 * var(--space-md));

  .notice {
    flex-wrap: nowrap;
    padding-right: var(--space-sm);
    border-left: 4px solid var(--tone);
    box-shadow: 0 8px 28px rgb(0 0 0 / 18%);
  }
}

.message-view {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--row-gap);
  min-height: 10rem;
  padding: var(--space-lg) var(--space-md);
  text-align: center;
}

.icon-ring {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  border: 2px solid var(--accentFill);
  border-radius: 50%;
  background: var(--accentTint);
  color: var(--accent);
}

dialog {
  width: 30rem;
  padding: var(--space-lg);
  border: var(--rule);
  border-radius: var(--radius-sheet);
  background: var(--page);
  color: inherit;

  &::backdrop {
    background: var(--scrim);
  }

  h2 {
    font-size: 1.5rem;
    font-weight: 800;
    line-height: 1.25;
  }
}
