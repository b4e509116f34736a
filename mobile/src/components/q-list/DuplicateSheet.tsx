import type { QListItem } from '@laneworth/core/q-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { saveText } from '../../i18n/q-list';
import type { SnapshotDraft } from '../../lib/q-list/snapshots';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { SnapshotComparison } from './SnapshotComparison';

interface DuplicateSheetProps {
  item: QListItem;
  draft: SnapshotDraft;
  onUpdate: () => void;
  onSaveAnother: () => void;
  onClose: () => void;
}

/** Asks what saving a vehicle that is already saved should do. */
export function DuplicateSheet({
  item,
  draft,
  onUpdate,
  onSaveAnother,
  onClose,
}: DuplicateSheetProps): ReactNode {
  return (
    <Sheet title={saveText.duplicateTitle} onClose={onClose}>
      <SnapshotComparison saved={item.snapshots[0]} draft={draft} draftTitle={saveText.newColumn} />
      <View style={layout.tightStack}>
        <Button label={saveText.update} onPress={onUpdate} />
        <Button variant="secondary" label={saveText.saveAnother} onPress={onSaveAnother} />
        <Text variant="caption" tone="muted" isCentered>
          {saveText.duplicateMessage}
        </Text>
      </View>
    </Sheet>
  );
}
