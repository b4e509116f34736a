import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { useHistoryReports } from '../../hooks/use-history-reports';
import { historyReportText } from '../../i18n/history-report';
import { Icon } from '../ui/Icon';
import { IconRing } from '../ui/IconRing';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { showToast } from '../ui/Toast';

function openReport(url: string): void {
  openBrowserAsync(url).catch(() => showToast(historyReportText.browserError, 'bad'));
}

export function ProviderList({ vin }: { vin: string }): ReactNode {
  return (
    <QueryView query={useHistoryReports(vin)}>
      {(reports) => (
        <View>
          <SectionHeader title={historyReportText.chooseProvider} />
          {reports.map(({ provider, url }) => (
            <ListRow
              key={provider}
              title={historyReportText.providers[provider]}
              details={[historyReportText.descriptions[provider]]}
              leading={<IconRing name="document-text-outline" size={MIN_TARGET_SIZE} />}
              trailing={<Icon name="open-outline" tone="muted" />}
              onPress={() => openReport(url)}
            />
          ))}
          <Text variant="caption" tone="muted">
            {historyReportText.hint}
          </Text>
        </View>
      )}
    </QueryView>
  );
}
