import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSurfaces } from '../ui/layout';
import { Text } from '../ui/Text';

/** The space around a chart's plot area, which holds the axis labels. */
export const CHART_MARGIN = { top: 10, right: 10, bottom: 26, left: 58 } as const;

const X_LABEL_WIDTH = 64;

export interface AxisTick {
  label: string;
  /** Pixels from the chart's left edge for an x tick, or from its top edge for a y tick. */
  offset: number;
}

/** Grid lines and labels, drawn under an SVG plot. The labels use the app's own text styles. */
export function ChartAxes({
  xTicks,
  yTicks,
}: {
  xTicks: readonly AxisTick[];
  yTicks: readonly AxisTick[];
}): ReactNode {
  const surfaces = useSurfaces();
  return (
    <View style={StyleSheet.absoluteFill}>
      {yTicks.map(({ label, offset }) => (
        <Fragment key={offset}>
          <View style={[styles.gridLine, surfaces.topRule, { top: offset }]} />
          <Text
            variant="caption"
            tone="muted"
            allowFontScaling={false}
            style={[styles.yLabel, { top: offset }]}
          >
            {label}
          </Text>
        </Fragment>
      ))}
      {xTicks.map(({ label, offset }) => (
        <Text
          key={offset}
          variant="caption"
          tone="muted"
          isCentered
          allowFontScaling={false}
          style={[styles.xLabel, { left: offset }]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gridLine: { position: 'absolute', left: CHART_MARGIN.left, right: CHART_MARGIN.right },
  yLabel: { position: 'absolute', left: 0, marginTop: -9, fontSize: 12 },
  xLabel: {
    position: 'absolute',
    bottom: 0,
    width: X_LABEL_WIDTH,
    marginLeft: -X_LABEL_WIDTH / 2,
    fontSize: 12,
  },
});
