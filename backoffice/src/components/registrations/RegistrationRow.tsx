import { JOB_ROLE_LABELS } from '@laneworth/core/accounts';
import {
  type DealerRegistration,
  listReviewActions,
  type ReviewAction,
} from '@laneworth/core/admin';
import { formatCount } from '@laneworth/core/format';
import { Copy } from 'lucide-react';
import type { ReactNode } from 'react';
import { formatDay } from '../../lib/format';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ACTION_LABELS } from './actions';
import { STATUS_LABELS, STATUS_TONES } from './statuses';

interface RegistrationRowProps {
  registration: DealerRegistration;
  onAction: (action: ReviewAction) => void;
  onFindLicense: () => void;
}

export function RegistrationRow({
  registration,
  onAction,
  onFindLicense,
}: RegistrationRowProps): ReactNode {
  const { fullName, status, sameLicenseCount, rejectReason } = registration;
  return (
    <li className="registration-row">
      <div>
        <strong>{fullName}</strong>
        <p className="caption">{JOB_ROLE_LABELS[registration.role]}</p>
        <p className="caption">{registration.email}</p>
      </div>
      <div>
        <p>{registration.dealershipName}</p>
        <p className="caption">
          {registration.state} license {registration.licenseNumber}
        </p>
        {sameLicenseCount > 0 && (
          <button type="button" className="badge tone-caution" onClick={onFindLicense}>
            <Copy size={14} />
            Same license as {formatCount(sameLicenseCount, 'other')}
          </button>
        )}
      </div>
      <div>
        <Badge tone={STATUS_TONES[status]}>{STATUS_LABELS[status]}</Badge>
        <p className="caption">Registered {formatDay(registration.createdAt)}</p>
      </div>
      <div className="row end">
        {listReviewActions(status).map((action) => (
          <Button
            key={action}
            variant={status === 'pending' && action === 'approve' ? 'primary' : 'secondary'}
            aria-label={`${ACTION_LABELS[action]} ${fullName}`}
            onClick={() => onAction(action)}
          >
            {ACTION_LABELS[action]}
          </Button>
        ))}
      </div>
      {rejectReason && <p className="caption reject-reason">Reason: {rejectReason}</p>}
    </li>
  );
}
