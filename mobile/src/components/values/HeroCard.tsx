import { formatDollars } from '@laneworth/core/format';
import {
  type FigureKey,
  formatFigureKey,
  getMatrix,
  type Market,
  MILEAGE_NOT_ADJUSTED,
  type Valuation,
} from '@laneworth/core/valuation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW_GAP, SPACE } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/use-theme';
import { commonText } from '../../i18n/common';
import { valuesText } from '../../i18n/values';
import { isLongAmount } from '../../lib/amounts';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconRing } from '../ui/IconRing';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const MARKET_ICONS: Record<Market, IconName> = {
  retail: 'pricetag-outline',
  wholesale: 'hammer-outline',
  tradein: 'swap-horizontal',
};

interface HeroCardProps {
  /** Null while the mileage is invalid. */
  valuation: Valuation | null;
  figureKey: FigureKey;
  /** Rendered directly under the figure. */
  caption?: ReactNode;
  /** Badges. */
  children?: ReactNode;
}

export function HeroCard({ valuation, figureKey, caption, children }: HeroCardProps): ReactNode {
  const isNarrow = useIsNarrow();
  const total = valuation && getMatrix(valuation, figureKey).total;

  return (
    <Card style={styles.card}>
      <View style={[layout.row, layout.stack]}>
        {!isNarrow && <IconRing name={MARKET_ICONS[figureKey.market]} size={60} />}
        <View accessible aria-live="polite" style={layout.fill}>
          <Text variant="label" tone="muted">
            {formatFigureKey(figureKey)}
          </Text>
          <View testID="hero-figure" style={styles.figure}>
            {total === null ? (
              <Text variant="title" tone="muted">
                {valuation ? commonText.noValue : valuesText.checkMileage}
              </Text>
            ) : (
              <Text variant={isLongAmount(total) ? 'display' : 'hero'}>{formatDollars(total)}</Text>
            )}
          </View>
          {valuation?.isMileageIgnored && (
            <Text variant="label" tone="caution">
              {MILEAGE_NOT_ADJUSTED}
            </Text>
          )}
          {caption}
        </View>
      </View>
      <View style={layout.wrappingRow}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: ROW_GAP, boxShadow: '0 4px 18px rgba(91, 94, 234, 0.2)' },
  figure: { minHeight: 54, justifyContent: 'center' },
});
