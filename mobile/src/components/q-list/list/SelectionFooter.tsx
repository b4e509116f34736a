import type { ReactNode } from 'react';
import { View } from 'react-native';
import { qListText } from '../../../i18n/q-list';
import type { QListRow } from '../../../lib/q-list/rows';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { PageFooter } from '../../ui/Page';

interface SelectionFooterProps {
  visibleRows: readonly QListRow[];
  selectedCount: number;
  onSelect: (ids: readonly string[]) => void;
  onDelete: () => void;
}

export function SelectionFooter({
  visibleRows,
  selectedCount,
  onSelect,
  onDelete,
}: SelectionFooterProps): ReactNode {
  const isAllSelected = selectedCount > 0 && selectedCount === visibleRows.length;
  return (
    <PageFooter>
      <View style={layout.columns}>
        <Button
          variant="secondary"
          label={isAllSelected ? qListText.selectNone : qListText.selectAll}
          onPress={() => onSelect(isAllSelected ? [] : visibleRows.map(({ id }) => id))}
          style={layout.fill}
        />
        <Button
          variant="danger"
          icon="trash-outline"
          label={qListText.delete}
          isDisabled={selectedCount === 0}
          onPress={onDelete}
          style={layout.fill}
        />
      </View>
    </PageFooter>
  );
}
