import { JOB_ROLE_LABELS } from '@laneworth/core/accounts';
import type { DealerRegistration } from '@laneworth/core/admin';
import { formatCount } from '@laneworth/core/format';
import { getRegionName } from '@laneworth/core/regions';
import type { ReactNode } from 'react';
import { Notice } from '../ui/Notice';

export function RegistrationDetails({
  registration,
}: {
  registration: DealerRegistration;
}): ReactNode {
  const details = {
    Dealership: registration.dealershipName,
    License: registration.licenseNumber,
    State: getRegionName(registration.state),
    Role: JOB_ROLE_LABELS[registration.role],
    Email: registration.email,
  };
  return (
    <>
      <dl className="ledger">
        {Object.entries(details).map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
      {registration.sameLicenseCount > 0 && (
        <Notice
          tone="caution"
          title={`Same license as ${formatCount(registration.sameLicenseCount, 'other registration')}`}
          message="That is normal for staff of one dealership."
        />
      )}
    </>
  );
}
