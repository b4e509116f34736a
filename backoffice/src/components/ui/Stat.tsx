import type { ReactNode } from 'react';

interface StatProps {
  label: string;
  value: string;
  /** Rendered under the value. */
  children?: ReactNode;
}

export function Stat({ label, value, children }: StatProps): ReactNode {
  return (
    <div className="stat" role="group" aria-label={label}>
      <span className="stat-label">{label}</span>
      <span className="stat-value">{value}</span>
      {children && <span className="caption">{children}</span>}
    </div>
  );
}
