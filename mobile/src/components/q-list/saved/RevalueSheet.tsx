import type { QListItem } from '@laneworth/core/q-list';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useIsOffline, useIsWaitingForWifi } from '../../../hooks/use-connectivity';
import { useQList } from '../../../hooks/use-q-list';
import { useRevaluation } from '../../../hooks/use-revaluation';
import { commonText } from '../../../i18n/common';
import { revalueText } from '../../../i18n/q-list';
import { syncText } from '../../../i18n/sync';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { MessageView } from '../../ui/MessageView';
import { ErrorNotice } from '../../ui/Notice';
import { ErrorView } from '../../ui/QueryView';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/Toast';
import { SnapshotComparison } from '../SnapshotComparison';

interface RevalueProps {
  item: QListItem;
  onClose: () => void;
}

function Revaluation({ item, onClose }: RevalueProps): ReactNode {
  const [snapshot] = item.snapshots;
  const { addSnapshot } = useQList();
  const { data: draft, error, isFetching, refetch } = useRevaluation(snapshot);
  const confirmation = useMutation({
    mutationFn: (confirmedDraft: NonNullable<typeof draft>) => addSnapshot(item.id, confirmedDraft),
    onSuccess() {
      onClose();
      showToast(revalueText.done);
    },
  });

  if (error && !isFetching) return <ErrorView error={error} onRetry={refetch} />;
  if (!draft) return <MessageView icon="cloud-download-outline" title={revalueText.loading} />;
  return (
    <>
      <SnapshotComparison saved={snapshot} draft={draft} draftTitle={revalueText.todayColumn} />
      <ErrorNotice error={confirmation.error} />
      <View style={layout.tightStack}>
        <Button
          label={revalueText.confirm}
          isBusy={confirmation.isPending}
          onPress={() => confirmation.mutate(draft)}
        />
        <Button variant="secondary" label={revalueText.keep} onPress={onClose} />
        <Text variant="caption" tone="muted" isCentered>
          {revalueText.explanation}
        </Text>
      </View>
    </>
  );
}

/** Renders its children once the guide may be synced. */
function ConnectionGate({ children }: { children: ReactNode }): ReactNode {
  const isOffline = useIsOffline();
  const isWaitingForWifi = useIsWaitingForWifi();
  const [isCellularAllowed, setIsCellularAllowed] = useState(false);

  if (isOffline)
    return (
      <MessageView
        icon="cloud-offline-outline"
        tone="caution"
        title={commonText.needsConnection}
        message={revalueText.offlineMessage}
      />
    );
  if (isWaitingForWifi && !isCellularAllowed) {
    return (
      <MessageView icon="wifi" title={syncText.cellularTitle} message={syncText.cellularMessage}>
        <Button label={syncText.cellularConfirm} onPress={() => setIsCellularAllowed(true)} />
      </MessageView>
    );
  }
  return children;
}

export function RevalueSheet(props: RevalueProps): ReactNode {
  return (
    <Sheet title={revalueText.title} onClose={props.onClose}>
      <ConnectionGate>
        <Revaluation {...props} />
      </ConnectionGate>
    </Sheet>
  );
}
