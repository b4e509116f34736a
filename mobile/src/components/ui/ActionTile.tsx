import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ROW_GAP, SPACE } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { useSurfaces } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** An icon above a label. Several share a row. */
export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactNode {
  return (
    <Touchable label={label} onPress={() => onPress()} style={[useSurfaces().card, styles.tile]}>
      <Icon name={icon} tone="accent" size={24} />
      <Text variant="label" isCentered maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: ROW_GAP,
  },
});
