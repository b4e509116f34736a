import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/use-theme';
import { Icon, type IconName } from './Icon';
import { useSurfaces } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TabDefinition {
  name: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: readonly TabDefinition[] }): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, useSurfaces().topRule, { paddingBottom: insets.bottom }]}
    >
      {tabs.map(({ name, label, icon, activeIcon }) => {
        const isActive = state.routes[state.index]?.name === name;
        const tone = isActive ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon name={isActive ? activeIcon : icon} tone={tone} size={22} />
            </View>
            <Text variant="badge" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { flexDirection: 'row', backgroundColor: palette.page },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
  pill: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  activePill: { backgroundColor: palette.accentTint },
}));
