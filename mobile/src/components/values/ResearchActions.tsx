import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { valuesText } from '../../i18n/values';
import { createTrendHref, type ValuesTarget } from '../../lib/routes';
import { ActionTile } from '../ui/ActionTile';
import { layout } from '../ui/layout';

export function ResearchActions({ styleId }: ValuesTarget): ReactNode {
  return (
    <View style={layout.columns}>
      <ActionTile
        icon="trending-up"
        label={valuesText.trend}
        onPress={() => router.push(createTrendHref(styleId))}
      />
    </View>
  );
}
