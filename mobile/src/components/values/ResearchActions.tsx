import type { ReactNode } from 'react';
import { View } from 'react-native';
import { historyReportText } from '../../i18n/history-report';
import { marketText } from '../../i18n/market';
import { valuesText } from '../../i18n/values';
import { createVehicleSalesHref } from '../../lib/market/routes';
import { pushRoute } from '../../lib/navigation';
import { createTrendHref, type ValuesTarget } from '../../lib/routes';
import { createHistoryReportHref } from '../../lib/vin/routes';
import { ActionTile } from '../ui/ActionTile';
import { layout } from '../ui/layout';

export function ResearchActions({ styleId, vin, inputs }: ValuesTarget): ReactNode {
  const mileage = inputs?.mileage ?? null;
  return (
    <View style={layout.columns}>
      <ActionTile
        icon="trending-up"
        label={valuesText.trend}
        onPress={() => pushRoute(createTrendHref(styleId))}
      />
      <ActionTile
        icon="stats-chart-outline"
        label={marketText.auctionSales}
        onPress={() => pushRoute(createVehicleSalesHref({ styleId, mileage }))}
      />
      <ActionTile
        icon="document-text-outline"
        label={historyReportText.title}
        onPress={() => pushRoute(createHistoryReportHref({ styleId, vin }))}
      />
    </View>
  );
}
