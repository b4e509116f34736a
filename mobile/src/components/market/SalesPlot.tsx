import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { SPACE } from '../../constants/theme';
import { createStylesHook, usePalette } from '../../hooks/use-theme';
import { marketText } from '../../i18n/market';
import {
  buildSalesPlotGeometry,
  MAX_PLOTTED_SALE_COUNT,
  type SalesPlotInput,
} from '../../lib/market/sales-plot';
import { CHART_MARGIN, ChartAxes } from '../chart/ChartAxes';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const CHART_HEIGHT = 200;
const MAX_SPARSE_SALE_COUNT = 60;
const SPARSE_DOT = { radius: 4.5, opacity: 0.8 };
const DENSE_DOT = { radius: 3, opacity: 0.5 };
const LEGEND_KEYS = ['sale', 'guide', 'vehicle'] as const;

function Legend(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_KEYS.map((key) => (
        <View key={key} style={styles.legendItem}>
          <View style={styles[key]} />
          <Text variant="caption" tone="muted">
            {marketText.legend[key]}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Prices as sold, against mileage, with the guide's line through them. */
export function SalesPlot({
  entry,
  mileage,
  prices,
  saleCount,
}: SalesPlotInput & { saleCount: number }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const geometry = useMemo(() => {
    const { top, right, bottom, left } = CHART_MARGIN;
    const plot = { top, left, right: width - right, bottom: CHART_HEIGHT - bottom };
    return width > 0 && buildSalesPlotGeometry({ entry, mileage, prices }, plot);
  }, [entry, mileage, prices, width]);
  const dot = saleCount > MAX_SPARSE_SALE_COUNT ? DENSE_DOT : SPARSE_DOT;

  return (
    <Card style={layout.tightStack}>
      <Text variant="strong" role="heading" aria-level={2}>
        {marketText.plotTitle}
      </Text>
      <View
        accessible
        role="img"
        aria-label={marketText.formatSpokenPlot(saleCount)}
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {geometry && (
          <>
            <ChartAxes xTicks={geometry.xTicks} yTicks={geometry.yTicks} />
            <Svg width={width} height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
              <G fill={palette.accent} fillOpacity={dot.opacity}>
                {geometry.salePoints.map(([x, y], index) => (
                  <Circle key={index} cx={x} cy={y} r={dot.radius} />
                ))}
              </G>
              {geometry.guidePath !== null && (
                <Path d={geometry.guidePath} fill="none" stroke={palette.text} strokeWidth={2} />
              )}
              {geometry.vehiclePoint && (
                <Circle
                  cx={geometry.vehiclePoint[0]}
                  cy={geometry.vehiclePoint[1]}
                  r={6}
                  fill={palette.page}
                  stroke={palette.text}
                  strokeWidth={3}
                />
              )}
            </Svg>
          </>
        )}
      </View>
      {mileage !== null && <Legend />}
      {saleCount > MAX_PLOTTED_SALE_COUNT && (
        <Text variant="caption" tone="muted" isCentered>
          {marketText.formatSample(MAX_PLOTTED_SALE_COUNT, saleCount)}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  chart: { height: CHART_HEIGHT },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  sale: { width: 8, height: 8, borderRadius: 4, backgroundColor: palette.accent },
  guide: { width: 16, height: 2, backgroundColor: palette.text },
  vehicle: { width: 14, height: 14, borderRadius: 7, borderWidth: 3, borderColor: palette.text },
}));
