import type { ProfileStatus } from '@laneworth/core/accounts';
import type { Tone } from '../ui/Badge';

export const STATUS_LABELS: Record<ProfileStatus, string> = {
  pending: 'Pending',
  approved: 'Approved',
  rejected: 'Rejected',
  suspended: 'Suspended',
};

export const STATUS_TONES: Record<ProfileStatus, Tone> = {
  pending: 'accent',
  approved: 'good',
  rejected: 'bad',
  suspended: 'caution',
};
