import type { EChartsCoreOption } from 'echarts/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeadlineAmount } from '../text/HeadlineAmount';
import { Text } from '../text/Text';
import { summarizeChart } from './chartDatum';
import { findSliceIndex } from './chartGeometry';
import { MAX_CHART_FONT_SCALE } from './ChartLabel';
import { ChartSurface } from './ChartSurface';
import { DonutLegend, type Slice } from './DonutLegend';
import { useChartTouch } from './useChartTouch';

const RADIUS = 66;
const DIAMETER = 2 * RADIUS;
const RING_WIDTH = 17;
const SLICE_GAP_DEGREES = 2.5;
const INACTIVE_SLICE_OPACITY = 0.3;

type DonutChartProps = {
  /** Starts the summary for screen readers, as in "Spending by category". */
  title: string;
  slices: readonly Slice[];
  /** The center shows these two, or those of the touched slice. */
  centerValue: string;
  centerLabel: string;
};

function createDonutOption(
  slices: readonly Slice[],
  touchedIndex: number | null,
): EChartsCoreOption {
  const data = slices.map(({ value, hexColor }, index) => {
    const isInactive = touchedIndex !== null && index !== touchedIndex;
    const opacity = isInactive ? INACTIVE_SLICE_OPACITY : 1;
    return { value, itemStyle: { color: hexColor, opacity } };
  });
  return {
    series: [
      {
        type: 'pie',
        silent: true,
        radius: [RADIUS - RING_WIDTH, RADIUS],
        padAngle: slices.length > 1 ? SLICE_GAP_DEGREES : 0,
        minAngle: SLICE_GAP_DEGREES,
        label: { show: false },
        data,
      },
    ],
  };
}

/** A donut with its legend beside it, or under it where both do not fit. */
export function DonutChart({
  title,
  slices,
  centerValue,
  centerLabel,
}: DonutChartProps): ReactElement {
  const values = slices.map(({ value }) => value);
  const { touchedIndex, touchHandlers } = useChartTouch(({ x, y }) =>
    findSliceIndex(values, { x: x - RADIUS, y: y - RADIUS }),
  );
  const touchedSlice = touchedIndex === null ? undefined : slices[touchedIndex];
  const option = createDonutOption(slices, touchedIndex);

  return (
    <View accessible role="img" aria-label={summarizeChart(title, slices)} style={styles.chart}>
      <View style={styles.donut} {...touchHandlers}>
        <ChartSurface option={option} width={DIAMETER} height={DIAMETER} />
        <View style={[StyleSheet.absoluteFill, styles.center]}>
          <HeadlineAmount variant="section" align="center">
            {touchedSlice?.valueText ?? centerValue}
          </HeadlineAmount>
          <Text
            variant="label"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
          >
            {touchedSlice?.label ?? centerLabel}
          </Text>
        </View>
      </View>
      <DonutLegend slices={slices} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
  },
  donut: { width: DIAMETER },
  center: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: RING_WIDTH + 6,
    pointerEvents: 'none',
  },
});
