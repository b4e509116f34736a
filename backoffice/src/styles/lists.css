.ruled-list > li + li {
  margin-top: var(--row-gap);
  padding-top: var(--row-gap);
  border-top: var(--rule);
}

.ledger {
  div {
    display: flex;
    justify-content: space-between;
    gap: var(--space-md);
    padding: var(--space-sm) 0;
    border-bottom: var(--rule);
  }

  dt {
    flex: none;
    color: var(--muted);
  }

  dd {
    font-weight: 600;
    text-align: right;
  }
}

.table-scroller {
  max-height: 32rem;
  overflow: auto;
  border: var(--rule);
  border-radius: var(--radius-control);
  background: var(--page);
}

table {
  width: 100%;
  border-spacing: 0;
  overflow-wrap: normal;
}

th,
td {
  padding: 10px var(--space-md);
  text-align: left;
}

th {
  position: sticky;
  top: 0;
  border-bottom: var(--rule);
  background: var(--page);
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

tr + tr td {
  border-top: var(--rule);
}

.main-cell {
  width: 100%;
  min-width: 13rem;
  overflow-wrap: anywhere;
}

.number {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

.registration-row,
.audit-row {
  display: grid;
  align-items: center;
  gap: var(--space-sm) var(--space-lg);
}

.audit-row {
  justify-items: start;
}

.reject-reason {
  grid-column: 1 / -1;
}

@container (width >= 34rem) {
  .registration-row {
    grid-template-columns: 1fr 1fr;
    align-items: start;
  }

  .audit-row {
    grid-template-columns: minmax(10rem, 22%) 1fr auto;
  }
}

@container (width >= 56rem) {
  .registration-row {
    grid-template-columns: 1fr 1fr 9.5rem 13rem;
    align-items: center;
  }
}
