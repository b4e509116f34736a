import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { usePalette } from '../../hooks/use-theme';
import { trendText } from '../../i18n/trend';
import type { TrendPoint, TrendSummary } from '../../lib/trend';
import { buildTrendGeometry } from '../../lib/trend-geometry';
import { CHART_MARGIN, ChartAxes } from '../chart/ChartAxes';

const CHART_HEIGHT = 260;
const PLOT_BOTTOM = CHART_HEIGHT - CHART_MARGIN.bottom;

/** A drag must be this horizontal before it takes the touch from the page's scrolling. */
const DRAG_START_DISTANCE = 4;

interface TrendChartProps {
  segments: readonly TrendPoint[][];
  summary: TrendSummary;
  selectedPoint: TrendPoint;
  onSelectPoint: (point: TrendPoint) => void;
}

export function TrendChart({
  segments,
  summary,
  selectedPoint,
  onSelectPoint,
}: TrendChartProps): ReactNode {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const geometry = useMemo(
    () =>
      width > 0 &&
      buildTrendGeometry(segments, summary, {
        left: CHART_MARGIN.left,
        right: width - CHART_MARGIN.right,
        top: CHART_MARGIN.top,
        bottom: PLOT_BOTTOM,
      }),
    [segments, summary, width],
  );

  function selectNearestPoint({ x }: { x: number }): void {
    if (!geometry) return;
    const getDistance = (point: TrendPoint): number => Math.abs(geometry.getX(point) - x);
    onSelectPoint(
      segments
        .flat()
        .reduce((nearest, point) => (getDistance(point) < getDistance(nearest) ? point : nearest)),
    );
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
      .onBegin(selectNearestPoint)
      .onUpdate(selectNearestPoint),
    Gesture.Hover().runOnJS(true).onBegin(selectNearestPoint).onUpdate(selectNearestPoint),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={trendText.formatSpokenSummary(summary)}
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {geometry && (
          <>
            <ChartAxes xTicks={geometry.xTicks} yTicks={geometry.yTicks} />
            <Svg width={width} height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
              <Path d={geometry.areaPath} fill={palette.accentFill} fillOpacity={0.12} />
              <Path
                testID="trend-line"
                d={geometry.linePath}
                fill="none"
                stroke={palette.accentFill}
                strokeWidth={2.5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
              <Line
                x1={geometry.getX(selectedPoint)}
                x2={geometry.getX(selectedPoint)}
                y1={CHART_MARGIN.top}
                y2={PLOT_BOTTOM}
                stroke={palette.outline}
                strokeDasharray="4 4"
              />
              <Circle
                cx={geometry.getX(selectedPoint)}
                cy={geometry.getY(selectedPoint)}
                r={6}
                fill={palette.accentFill}
                stroke={palette.page}
                strokeWidth={2.5}
              />
            </Svg>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
});
