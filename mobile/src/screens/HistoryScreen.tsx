import { toCalendarDate } from '@laneworth/core/calendar';
import { listDistinct } from '@laneworth/core/collections';
import { formatFigureKey } from '@laneworth/core/valuation';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { LookupRow } from '../components/history/LookupRow';
import { GuideGate } from '../components/sync/GuideGate';
import { Button } from '../components/ui/Button';
import { Dialog } from '../components/ui/Dialog';
import { layout } from '../components/ui/layout';
import { MessageView } from '../components/ui/MessageView';
import { TabPage } from '../components/ui/Page';
import { SectionHeader } from '../components/ui/SectionHeader';
import { GuideBadges } from '../components/vehicle/ValueBadges';
import { useToday } from '../hooks/use-foreground';
import { useLookups } from '../hooks/use-history';
import { usePreference } from '../hooks/use-preferences';
import { useUserServices } from '../hooks/use-services';
import { commonText } from '../i18n/common';
import { historyText } from '../i18n/history';
import { HISTORY_LIMIT, type Lookup } from '../lib/history';
import { pushRoute } from '../lib/navigation';
import { createLookupHref } from '../lib/routes';

function getLookupDate({ createdAt }: Lookup): string {
  return toCalendarDate(new Date(createdAt));
}

function LookupsByDay({ lookups }: { lookups: readonly Lookup[] }): ReactNode {
  const today = useToday();
  if (lookups.length === 0) {
    return (
      <MessageView
        icon="time-outline"
        title={historyText.emptyTitle}
        message={historyText.emptyMessage}
      >
        <Button label={commonText.browse} onPress={() => pushRoute(createLookupHref())} />
      </MessageView>
    );
  }
  return (
    <>
      <GuideBadges />
      {listDistinct(lookups.map(getLookupDate)).map((date) => (
        <View key={date}>
          <SectionHeader title={historyText.formatDay(date, today)} />
          {lookups
            .filter((lookup) => getLookupDate(lookup) === date)
            .map((lookup) => (
              <LookupRow key={lookup.id} lookup={lookup} />
            ))}
        </View>
      ))}
    </>
  );
}

export function HistoryScreen(): ReactNode {
  const { history } = useUserServices();
  const lookups = useLookups();
  const [figureKey] = usePreference('figureKey');
  const [isConfirming, setIsConfirming] = useState(false);

  function clearHistory(): void {
    history.setState({ lookups: [] });
    setIsConfirming(false);
  }

  return (
    <TabPage
      title={historyText.title}
      caption={historyText.formatCaption(HISTORY_LIMIT, formatFigureKey(figureKey))}
      accessory={
        lookups.length > 0 && (
          <Button
            variant="plain"
            size="small"
            label={historyText.clearAll}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <GuideGate>
        <ScrollView contentContainerStyle={layout.listContent}>
          <LookupsByDay lookups={lookups} />
        </ScrollView>
      </GuideGate>
      {isConfirming && (
        <Dialog
          title={historyText.clearTitle}
          message={historyText.clearMessage}
          confirmLabel={historyText.clearAll}
          isDestructive
          onConfirm={clearHistory}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </TabPage>
  );
}
