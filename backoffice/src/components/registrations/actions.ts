import type { ReviewAction } from '@laneworth/core/admin';

export const ACTION_LABELS: Record<ReviewAction, string> = {
  approve: 'Approve',
  reject: 'Reject',
  suspend: 'Suspend',
  reinstate: 'Reinstate',
};

export const ACTION_EFFECTS: Record<ReviewAction, string> = {
  approve: 'They get an email, and can open the guide at once.',
  reject: 'They get an email, and can correct their details and send them again.',
  suspend:
    'They get an email. When their phone next connects, it signs out and deletes its values. Their saved vehicles are kept.',
  reinstate: 'They get an email, and can sign in again.',
};
