import { PROFILE_STATUSES, type ProfileStatus } from '@laneworth/core/accounts';
import { formatInteger } from '@laneworth/core/format';
import type { ReactNode } from 'react';
import { STATUS_LABELS } from './statuses';

interface StatusFilterProps {
  /** Undefined selects every status. */
  value: ProfileStatus | undefined;
  counts: Record<ProfileStatus, number> | undefined;
  onChange: (status: ProfileStatus | undefined) => void;
}

export function StatusFilter({ value, counts, onChange }: StatusFilterProps): ReactNode {
  return (
    <div className="row" role="group" aria-label="Status">
      {PROFILE_STATUSES.map((status) => (
        <button
          key={status}
          type="button"
          className="chip"
          aria-pressed={status === value}
          onClick={() => onChange(status)}
        >
          {STATUS_LABELS[status]}
          {counts && <span className="chip-count">{formatInteger(counts[status])}</span>}
        </button>
      ))}
      <button
        type="button"
        className="chip"
        aria-pressed={!value}
        onClick={() => onChange(undefined)}
      >
        All
      </button>
    </div>
  );
}
