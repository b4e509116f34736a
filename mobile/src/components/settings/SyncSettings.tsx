import { formatCalendarDate } from '@laneworth/core/calendar';
import { formatInteger } from '@laneworth/core/format';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { usePreference } from '../../hooks/use-preferences';
import { useGuideStatus } from '../../hooks/use-sync';
import { usePalette } from '../../hooks/use-theme';
import { settingsText } from '../../i18n/settings';
import { syncText } from '../../i18n/sync';
import { SyncActivity } from '../sync/SyncActivity';
import { SyncButton } from '../sync/SyncButton';
import { Card } from '../ui/Card';
import { LedgerRow } from '../ui/LedgerRow';

export function SyncSettings(): ReactNode {
  const palette = usePalette();
  const status = useGuideStatus();
  const [lastSyncAt] = usePreference('lastSyncAt');
  const [isWifiOnly, setIsWifiOnly] = usePreference('isWifiOnly');
  const switchColors = {
    trackColor: { false: palette.outline, true: palette.accentFill },
    thumbColor: palette.onAccent,
    // react-native-web reads this while the switch is on.
    activeThumbColor: palette.onAccent,
  };
  return (
    <>
      <Card isLedger>
        <LedgerRow
          isFirst
          label={settingsText.lastSync}
          value={syncText.formatSyncTime(lastSyncAt)}
        />
        <LedgerRow
          label={settingsText.valueDate}
          value={status?.valueDate ? formatCalendarDate(status.valueDate) : settingsText.none}
        />
        <LedgerRow
          label={settingsText.stylesOnDevice}
          value={formatInteger(status?.styleCount ?? 0)}
        />
        <LedgerRow label={settingsText.wifiOnly} detail={settingsText.wifiOnlyHint}>
          <Switch
            aria-label={settingsText.wifiOnly}
            value={isWifiOnly}
            onValueChange={setIsWifiOnly}
            {...switchColors}
          />
        </LedgerRow>
      </Card>
      <SyncActivity />
      <SyncButton variant="secondary" icon="sync" />
    </>
  );
}
