import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/theme';
import { createStylesHook, useIsNarrow } from '../../../hooks/use-theme';
import type { QListRow } from '../../../lib/q-list/rows';
import { Text } from '../../ui/Text';
import { VehicleSilhouette } from '../../vehicle/VehicleSilhouette';
import { MediaThumbnail } from '../media/MediaThumbnail';

const REGULAR_SIZE = 72;
const NARROW_SIZE = 48;

/** The first photo or video with the count of all, or else the silhouette. */
export function RowCover({ row: { cover, mediaCount, vehicle } }: { row: QListRow }): ReactNode {
  const styles = useStyles();
  const size = useIsNarrow() ? NARROW_SIZE : REGULAR_SIZE;
  const silhouette = (
    <VehicleSilhouette bodyStyle={vehicle.bodyStyle} vehicleClass={vehicle.class} width={size} />
  );
  return (
    <View style={[styles.cover, { width: size, height: size }]}>
      {cover ? <MediaThumbnail media={cover} fallback={silhouette} /> : silhouette}
      {mediaCount > 1 && (
        <View style={styles.count}>
          <Text variant="badge" maxFontSizeMultiplier={1.2}>
            {mediaCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  cover: { justifyContent: 'center', borderRadius: RADIUS.control, overflow: 'hidden' },
  count: {
    position: 'absolute',
    right: SPACE.xs,
    bottom: SPACE.xs,
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.page,
  },
}));
