.overview-stats,
.overview-columns {
  display: grid;
  gap: var(--space-md);
}

.overview-stats {
  grid-template-columns: 1fr 1fr;
}

@container (width >= 52rem) {
  .overview-stats {
    grid-template-columns: minmax(max-content, 1fr) repeat(3, 1fr);
  }

  .overview-columns {
    grid-template-columns: 1fr 1fr;
  }
}

.series-car {
  background: var(--accentFill);
}

.series-truck {
  background: color-mix(in srgb, var(--accentFill) 45%, var(--onAccent));
}

.series-suv {
  background: light-dark(color-mix(in srgb, var(--accentFill) 55%, var(--text)), var(--outline));
}

.series-unvalued {
  background: var(--cautionTint);
  box-shadow: inset 0 0 0 1px color-mix(in srgb, var(--caution) 70%, transparent);
}

.chart {
  position: relative;
  display: flex;
  justify-content: center;
  height: 14rem;
  margin: var(--space-sm) 0 1.5rem 2.75rem;
  color: var(--muted);
  font-size: 0.75rem;
  white-space: nowrap;
}

.chart-gridline {
  position: absolute;
  inset-inline: 0;
  border-top: var(--rule);

  span {
    position: absolute;
    right: calc(100% + var(--space-sm));
    translate: 0 -50%;
  }
}

.chart-column {
  position: relative;
  display: flex;
  flex: 0 1 5rem;
  flex-direction: column-reverse;
  align-items: center;

  div {
    width: 76%;
  }

  &[data-dimmed='true'] div {
    opacity: 0.4;
  }
}

.chart-year {
  position: absolute;
  top: calc(100% + 6px);
}

@container (width < 34rem) {
  .chart-year[data-minor='true'] {
    display: none;
  }
}

.legend {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm) var(--space-md);
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;

  li {
    display: flex;
    align-items: center;
    gap: 6px;
    min-width: 7rem;
  }
}

.legend-swatch {
  width: 12px;
  height: 12px;
  border-radius: 4px;
}
