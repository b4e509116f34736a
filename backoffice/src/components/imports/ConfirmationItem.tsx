import { formatCount } from '@laneworth/core/format';
import type { Confirmation } from '@laneworth/core/imports';
import type { ReactNode } from 'react';

const CONSEQUENCES: Record<Confirmation['code'], string> = {
  large_moves: 'Check them against the biggest movers below.',
  styles_left_out: 'They keep their last values, and dealers see the older date.',
  no_mileage_rule: 'Dealers see these figures as not adjusted for mileage.',
};

interface ConfirmationItemProps {
  confirmation: Confirmation;
  onChange: (isAccepted: boolean) => void;
}

export function ConfirmationItem({ confirmation, onChange }: ConfirmationItemProps): ReactNode {
  const { code, message, styleCount, examples } = confirmation;
  const listLabel = formatCount(
    examples.length,
    examples.length < styleCount ? 'example' : 'style',
  );
  return (
    <div className="confirmation">
      <label>
        <input type="checkbox" onChange={(event) => onChange(event.target.checked)} />
        <span>
          <strong>{message}</strong> {CONSEQUENCES[code]}
        </span>
      </label>
      <details>
        <summary>Show {listLabel}</summary>
        <ul>
          {examples.map(({ styleId, name }) => (
            <li key={styleId}>{name}</li>
          ))}
        </ul>
      </details>
    </div>
  );
}
