import type { ReactNode } from 'react';

interface TableProps {
  label: string;
  textColumns: readonly string[];
  /** Right-aligned, after the text columns. */
  numberColumns?: readonly string[];
  /** Rows. */
  children: ReactNode;
}

export function Table({ label, textColumns, numberColumns = [], children }: TableProps): ReactNode {
  return (
    <div className="table-scroller" tabIndex={0}>
      <table aria-label={label}>
        <thead>
          <tr>
            {textColumns.map((name) => (
              <th key={name}>{name}</th>
            ))}
            {numberColumns.map((name) => (
              <th key={name} className="number">
                {name}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>{children}</tbody>
      </table>
    </div>
  );
}
