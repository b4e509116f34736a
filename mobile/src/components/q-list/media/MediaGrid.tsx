import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type StatusTone } from '../../../constants/theme';
import { useIsNarrow, usePalette } from '../../../hooks/use-theme';
import { mediaText } from '../../../i18n/q-list';
import { pushRoute } from '../../../lib/navigation';
import type { MediaRecord, UploadState } from '../../../lib/q-list/records';
import { createViewerHref } from '../../../lib/q-list/routes';
import { Badge } from '../../ui/Badge';
import { Icon, type IconName } from '../../ui/Icon';
import { useSurfaces } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { BACKUP_SYMBOLS } from '../SnapshotBadges';
import { MediaThumbnail } from './MediaThumbnail';

const UPLOAD_SYMBOLS: Record<UploadState, { icon: IconName; tone: StatusTone }> = {
  local: BACKUP_SYMBOLS.waiting,
  uploading: { icon: 'arrow-up', tone: 'accent' },
  uploaded: BACKUP_SYMBOLS.complete,
  failed: BACKUP_SYMBOLS.rejected,
};

function UploadBadge({ state }: { state: UploadState }): ReactNode {
  const { goodTint } = usePalette();
  const { icon, tone } = UPLOAD_SYMBOLS[state];
  if (state !== 'uploaded')
    return <Badge icon={icon} tone={tone} label={mediaText.uploadStates[state]} />;
  return (
    <View style={[styles.iconBadge, { backgroundColor: goodTint }]}>
      <Icon name={icon} tone={tone} size={14} />
    </View>
  );
}

function MediaTile({ record, name }: { record: MediaRecord; name: string }): ReactNode {
  const { media, uploadState } = record;
  const fallbackIcon = media.kind === 'video' ? 'videocam-outline' : 'image-outline';
  return (
    <Touchable
      label={`${name}, ${mediaText.uploadStates[uploadState]}`}
      onPress={() => pushRoute(createViewerHref(media))}
      style={[useSurfaces().card, styles.tile]}
    >
      <MediaThumbnail
        media={media}
        fallback={<Icon name={fallbackIcon} tone="muted" size={28} />}
      />
      {media.durationSec !== null && (
        <View style={styles.duration}>
          <Badge icon="play" label={mediaText.formatDuration(media.durationSec)} />
        </View>
      )}
      <View style={styles.state}>
        <UploadBadge state={uploadState} />
      </View>
    </Touchable>
  );
}

function SavingTile(): ReactNode {
  return (
    <View accessible style={[useSurfaces().card, styles.tile]}>
      <ActivityIndicator color={usePalette().accentFill} aria-hidden />
      <Text variant="caption" tone="muted">
        {mediaText.saving}
      </Text>
    </View>
  );
}

export function MediaGrid({
  records,
  savingCount,
}: {
  records: readonly MediaRecord[];
  savingCount: number;
}): ReactNode {
  const cellStyle = [styles.cell, useIsNarrow() && styles.wideCell];
  if (records.length + savingCount === 0) return null;
  return (
    <View style={styles.grid}>
      {records.map((record, index) => (
        <View key={record.media.id} style={cellStyle}>
          <MediaTile
            record={record}
            name={mediaText.formatPosition(record.media.kind, index, records.length)}
          />
        </View>
      ))}
      {Array.from({ length: savingCount }, (_, index) => (
        <View key={index} style={cellStyle}>
          <SavingTile />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { width: '33.33%', padding: SPACE.xs },
  wideCell: { width: '50%' },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  duration: { position: 'absolute', top: SPACE.xs, left: SPACE.xs },
  state: { position: 'absolute', right: SPACE.xs, bottom: SPACE.xs },
  iconBadge: { padding: SPACE.xs, borderRadius: RADIUS.pill },
});
