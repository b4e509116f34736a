import { formatFigureKey } from '@laneworth/core/valuation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useLookups } from '../../hooks/use-history';
import { usePreference } from '../../hooks/use-preferences';
import { homeText } from '../../i18n/home';
import { LookupRow } from '../history/LookupRow';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { VehicleSilhouette } from '../vehicle/VehicleSilhouette';

const RECENT_LOOKUP_COUNT = 5;

export function RecentLookups(): ReactNode {
  const lookups = useLookups().slice(0, RECENT_LOOKUP_COUNT);
  const [figureKey] = usePreference('figureKey');
  const isEmpty = lookups.length === 0;
  return (
    <View>
      <SectionHeader
        title={homeText.recentLookups}
        caption={isEmpty ? undefined : formatFigureKey(figureKey)}
      />
      {lookups.map((lookup) => (
        <LookupRow key={lookup.id} lookup={lookup} />
      ))}
      {isEmpty && (
        <Card style={styles.empty}>
          <VehicleSilhouette bodyStyle="Crew Cab" vehicleClass="truck" width={120} />
          <Text tone="muted" isCentered>
            {homeText.noLookupsMessage}
          </Text>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.xl },
});
