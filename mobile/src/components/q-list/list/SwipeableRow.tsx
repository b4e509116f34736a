import { memo, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS, SPACE } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/use-theme';
import { qListText } from '../../../i18n/q-list';
import { pushRoute } from '../../../lib/navigation';
import { createSavedHref } from '../../../lib/q-list/routes';
import type { QListRow } from '../../../lib/q-list/rows';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SavedRow } from './SavedRow';

interface SwipeableRowProps {
  row: QListRow;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle: (id: string) => void;
  onDeleteRequest: (rows: readonly QListRow[]) => void;
}

function DeleteAction(): ReactNode {
  return (
    <View aria-hidden style={useStyles().action}>
      <Icon name="trash-outline" tone="onAccent" size={24} />
      <Text variant="label" tone="onAccent" maxFontSizeMultiplier={1.4}>
        {qListText.delete}
      </Text>
    </View>
  );
}

/** A swipe asks to delete and closes again, so a recycled cell is never left open. */
export const SwipeableRow = memo(function SwipeableRow({
  row,
  isSelected,
  onToggle,
  onDeleteRequest,
}: SwipeableRowProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);
  const isSelecting = isSelected !== undefined;

  function setIsSwiping(isSwiping: boolean): void {
    isSwipingRef.current = isSwiping;
  }

  function toggleRow(): void {
    if (!isSwipingRef.current) onToggle(row.id);
  }

  function openRow(): void {
    if (!isSwipingRef.current) pushRoute(createSavedHref(row.id));
  }

  function requestDeletion(): void {
    swipeableRef.current?.close();
    onDeleteRequest([row]);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isSelecting}
      overshootRight={false}
      renderRightActions={() => <DeleteAction />}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={requestDeletion}
      containerStyle={layout.listItem}
      childrenContainerStyle={styles.backdrop}
    >
      <SavedRow
        row={row}
        isSelected={isSelected}
        onPress={isSelecting ? toggleRow : openRow}
        onLongPress={toggleRow}
      />
    </Swipeable>
  );
});

const useStyles = createStylesHook((palette) => ({
  action: {
    width: 96,
    marginLeft: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: palette.dangerFill,
  },
  backdrop: { borderRadius: RADIUS.card, backgroundColor: palette.page },
}));
