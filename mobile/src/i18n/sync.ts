import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';

export const syncText = {
  stages: {
    lookup: 'Downloading the guide',
    history: 'Adding 12 months of trends',
    update: 'Updating values',
  },
  firstSyncTitle: 'Getting your guide ready',
  firstSyncMessage:
    'Every vehicle and today’s values go on this phone, so lookups work with no signal.',
  firstSyncOffline: 'Connect once to download the guide. After that it works with no signal.',
  waitingForWifi: 'Waiting for Wi-Fi',
  waitingForWifiMessage: 'Wi-Fi only is on, so the guide downloads when you join a network.',
  emptyGuideTitle: 'No vehicles published yet',
  emptyGuideMessage: 'The guide is still being set up. Sync again later.',
  offline: 'Offline',
  failed: 'Sync failed',
  retry: 'Retry',
  syncNow: 'Sync now',
  upToDate: 'Sync complete.',
  cellularTitle: 'Sync over cellular?',
  cellularMessage: 'Wi-Fi only is on. This sync would use your cellular data.',
  cellularConfirm: 'Use cellular',
  formatSyncTime: (instant: string | null): string =>
    instant ? format(instant, 'MMM d, h:mm a') : 'Never',
  formatLastSync: (instant: string): string =>
    `Synced ${format(instant, isToday(instant) ? 'h:mm a' : 'MMM d')}`,
} as const;
