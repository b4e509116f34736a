import { formatModelName, formatStyleName, type VehicleStyle } from '@laneworth/core/vehicles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW_GAP } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/use-theme';
import { commonText } from '../../i18n/common';
import { layout, useSurfaces } from '../ui/layout';
import { Text } from '../ui/Text';
import { VehicleSilhouette } from './VehicleSilhouette';

interface VehicleIdentityProps {
  vehicle: Pick<
    VehicleStyle,
    'year' | 'make' | 'model' | 'series' | 'bodyStyle' | 'drive' | 'engine' | 'class'
  >;
  vin?: string | null;
  /** A trailing action. */
  children?: ReactNode;
}

/** The card that names the vehicle at the top of a page. */
export function VehicleIdentity({ vehicle, vin, children }: VehicleIdentityProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View style={[useSurfaces().card, layout.targetRow, styles.card]}>
      {!isNarrow && (
        <VehicleSilhouette bodyStyle={vehicle.bodyStyle} vehicleClass={vehicle.class} />
      )}
      <View style={layout.fill}>
        <Text variant="section" role="heading" aria-level={2}>
          {formatModelName(vehicle)}
        </Text>
        <Text variant="caption" tone="muted">
          {formatStyleName(vehicle)}
        </Text>
        {vin ? (
          <Text variant="caption" tone="muted" selectable>
            {commonText.formatVin(vin)}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: ROW_GAP },
});
