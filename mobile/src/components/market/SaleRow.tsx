import type { ListedSale } from '@laneworth/core/auctions';
import { formatCalendarDate } from '@laneworth/core/calendar';
import { formatDollars, formatMiles } from '@laneworth/core/format';
import { formatModelName, formatStyleName, formatVehicleName } from '@laneworth/core/vehicles';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW_GAP, SPACE } from '../../constants/theme';
import { useDefaultState } from '../../hooks/use-preferences';
import { marketText } from '../../i18n/market';
import { pushRoute } from '../../lib/navigation';
import { createValuesHref } from '../../lib/routes';
import { layout, useSurfaces } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Amount } from '../vehicle/Amount';

/** Opens the values of the vehicle sold, at its mileage. */
export const SaleRow = memo(function SaleRow({ sale }: { sale: ListedSale }): ReactNode {
  const surfaces = useSurfaces();
  const state = useDefaultState();
  const { styleId, vin, vehicle, mileage, price } = sale;
  const condition = `${formatMiles(mileage)} · ${marketText.formatGrade(sale.conditionGrade)}`;
  const dateAndAuction = `${formatCalendarDate(sale.saleDate)} · ${sale.auctionName}`;

  return (
    <Touchable
      testID="sale-row"
      label={[formatVehicleName(vehicle), formatDollars(price), condition, dateAndAuction].join(
        ', ',
      )}
      onPress={() =>
        pushRoute(createValuesHref({ styleId, vin, inputs: { mileage, state, optionCodes: [] } }))
      }
      style={[surfaces.card, layout.listItem, styles.row]}
    >
      <View style={layout.columns}>
        <Text variant="strong" style={layout.fill}>
          {formatModelName(vehicle)}
        </Text>
        <Amount amount={price} />
      </View>
      <Text variant="caption" tone="muted">
        {formatStyleName(vehicle)}
      </Text>
      <Text variant="label" style={styles.condition}>
        {condition}
      </Text>
      <Text variant="caption" tone="muted">
        {dateAndAuction}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { padding: ROW_GAP },
  condition: { marginTop: SPACE.xs },
});
