import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SyncActivity } from '../components/sync/SyncActivity';
import { TrendPanel } from '../components/trend/TrendPanel';
import { Card } from '../components/ui/Card';
import { layout } from '../components/ui/layout';
import { MessageView } from '../components/ui/MessageView';
import { PageScrollView, PushedPage } from '../components/ui/Page';
import { QueryView } from '../components/ui/QueryView';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { Text } from '../components/ui/Text';
import { EntryGate } from '../components/vehicle/EntryGate';
import { SampleBadge, ValueDateBadge } from '../components/vehicle/ValueBadges';
import { VehicleIdentity } from '../components/vehicle/VehicleIdentity';
import { useValueHistory } from '../hooks/use-guide';
import { useGuideStatus } from '../hooks/use-sync';
import { trendText } from '../i18n/trend';
import { parseValuesParams } from '../lib/routes';
import { TREND_PERIOD_DAYS, TREND_PERIODS, type TrendPeriod } from '../lib/trend';

function TrendCard({ styleId }: { styleId: string }): ReactNode {
  const [period, setPeriod] = useState<TrendPeriod>('months12');
  const historyQuery = useValueHistory(styleId);
  if (!useGuideStatus()?.hasHistory) {
    return (
      <MessageView
        icon="cloud-download-outline"
        title={trendText.pendingTitle}
        message={trendText.pendingMessage}
      >
        <SyncActivity />
      </MessageView>
    );
  }
  return (
    <Card style={layout.stack}>
      <SegmentedControl
        label={trendText.period}
        values={TREND_PERIODS}
        labels={trendText.periods}
        selectedValue={period}
        onSelect={setPeriod}
      />
      <QueryView query={historyQuery}>
        {(history) => <TrendPanel history={history} dayCount={TREND_PERIOD_DAYS[period]} />}
      </QueryView>
    </Card>
  );
}

export function TrendScreen(): ReactNode {
  const { styleId } = parseValuesParams(useLocalSearchParams());
  return (
    <EntryGate styleId={styleId} title={trendText.title}>
      {({ style, valueDate }) => (
        <PushedPage title={trendText.title}>
          <PageScrollView contentContainerStyle={[layout.listContent, layout.tightStack]}>
            <VehicleIdentity vehicle={style} />
            <TrendCard styleId={styleId} />
            <View style={layout.wrappingRow}>
              <ValueDateBadge valueDate={valueDate} />
              <SampleBadge />
            </View>
            <Text variant="caption" tone="muted">
              {trendText.hint}
            </Text>
          </PageScrollView>
        </PushedPage>
      )}
    </EntryGate>
  );
}
