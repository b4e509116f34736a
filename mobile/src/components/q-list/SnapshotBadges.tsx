import type { ReactNode } from 'react';
import type { StatusTone } from '../../constants/theme';
import { commonText } from '../../i18n/common';
import { qListText } from '../../i18n/q-list';
import type { BackupState } from '../../lib/q-list/rows';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';

export const BACKUP_SYMBOLS: Record<BackupState, { icon: IconName; tone: StatusTone }> = {
  complete: { icon: 'cloud-done', tone: 'good' },
  waiting: { icon: 'cloud-upload-outline', tone: 'caution' },
  rejected: { icon: 'alert-circle', tone: 'bad' },
};

export function BackupBadge({ state, label }: { state: BackupState; label?: string }): ReactNode {
  return <Badge {...BACKUP_SYMBOLS[state]} label={label ?? qListText.backupStates[state]} />;
}

/** Follows the saved figures, which may be older than the guide that `SampleBadge` describes. */
export function SavedSampleBadge({ isSample }: { isSample: boolean }): ReactNode {
  return isSample && <Badge icon="flask-outline" label={commonText.sampleValues} />;
}
