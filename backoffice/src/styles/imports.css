.import-columns {
  display: grid;
  gap: var(--space-md);
}

@container (width >= 52rem) {
  .import-columns {
    grid-template-columns: 3fr 2fr;
  }

  .import-columns:has(table) {
    align-items: start;
  }
}

.drop-zone {
  display: flex;
  flex: 1;
  border: 2px dashed color-mix(in srgb, var(--outline) 60%, transparent);
  border-radius: var(--radius-control);
  background: var(--page);

  &[data-dragging='true'] {
    border-color: var(--accentFill);
    background: var(--accentTint);
  }
}

.progress {
  width: min(22rem, 100%);
  height: 8px;
  overflow: hidden;
  border-radius: 4px;
  background: var(--divider);

  div {
    height: 100%;
    background: var(--accentFill);
    transition: width 0.3s;
  }
}

.column-names {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.preview-stats {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);

  .stat {
    flex: 1 1 auto;
    min-width: max-content;
    padding: var(--row-gap) var(--space-md);
    border-radius: var(--radius-control);
    background: var(--page);
  }
}

.confirmation {
  padding: var(--space-xs) var(--space-md);
  border: 1px solid color-mix(in srgb, var(--caution) 30%, transparent);
  border-radius: var(--radius-control);
  background: var(--cautionTint);

  label {
    display: flex;
    align-items: center;
    gap: var(--row-gap);
    min-height: var(--target-size);
    padding-top: var(--space-sm);
    cursor: pointer;
  }

  input {
    flex: none;
    width: 22px;
    height: 22px;
    margin: 0;
    accent-color: var(--accentFill);
  }

  details {
    padding: 0 0 var(--space-sm) 34px;
    font-size: 0.875rem;
  }

  summary {
    width: fit-content;
    padding: var(--space-xs) 0;
    color: var(--caution);
    font-weight: 600;
    cursor: pointer;
  }
}
