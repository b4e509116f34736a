import { MEDIA_KINDS, type MediaKind } from '@laneworth/core/q-list';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useIsOffline, useIsWaitingForWifi } from '../../../hooks/use-connectivity';
import { useMediaImports } from '../../../hooks/use-media';
import { mediaText, qListText } from '../../../i18n/q-list';
import type { MediaRecord } from '../../../lib/q-list/records';
import type { SavedItem } from '../../../services/q-list/open-q-list';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { SyncRetryNotice } from '../SyncRetryNotice';
import { AddMediaSheet, CAPTURE_ICONS } from './AddMediaSheet';
import { ImportFailureNotice } from './ImportFailureNotice';
import { MediaGrid } from './MediaGrid';

/** Says why files are not uploaded yet. */
function QueueNotice({ records }: { records: readonly MediaRecord[] }): ReactNode {
  const isOffline = useIsOffline();
  const isWaitingForWifi = useIsWaitingForWifi();
  const rejection = records.find((record) => record.rejection !== null)?.rejection;

  if (records.every(({ uploadState }) => uploadState === 'uploaded')) return null;
  if (rejection)
    return <SyncRetryNotice title={qListText.backupStates.rejected} message={rejection} />;
  if (isOffline) return <Notice message={mediaText.offlineQueue} />;
  if (isWaitingForWifi) return <Notice message={mediaText.wifiQueue} />;
  const hasFailure = records.some(({ uploadState }) => uploadState === 'failed');
  return (
    hasFailure && (
      <SyncRetryNotice title={mediaText.failedTitle} message={mediaText.failedMessage} />
    )
  );
}

export function MediaSection({ saved }: { saved: SavedItem }): ReactNode {
  const { item, mediaRecords } = saved;
  const savingCount = useMediaImports(item.id).filter(({ failure }) => failure === null).length;
  const [sheetKind, setSheetKind] = useState<MediaKind | null>(null);
  const closeSheet = (): void => setSheetKind(null);

  return (
    <View role="group" aria-label={mediaText.title} style={layout.tightStack}>
      <MediaGrid records={mediaRecords} savingCount={savingCount} />
      <ImportFailureNotice itemId={item.id} />
      <View style={layout.columns}>
        {MEDIA_KINDS.map((kind) => (
          <Button
            key={kind}
            variant="secondary"
            size="small"
            icon={CAPTURE_ICONS[kind]}
            label={mediaText.add[kind]}
            onPress={() => setSheetKind(kind)}
            style={layout.fill}
          />
        ))}
      </View>
      <QueueNotice records={mediaRecords} />
      {sheetKind && (
        <AddMediaSheet saved={saved} kind={sheetKind} onProceed={closeSheet} onClose={closeSheet} />
      )}
    </View>
  );
}
