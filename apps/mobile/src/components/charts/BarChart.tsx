import type { EChartsCoreOption } from 'echarts/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { applyOpacity, useAppTheme } from '../../theme';
import { useLayoutWidth } from '../layout/useLayoutWidth';
import { ChartAxis } from './ChartAxis';
import { summarizeChart, type ChartDatum } from './chartDatum';
import { findNearestIndex } from './chartGeometry';
import { ChartSurface } from './ChartSurface';
import { ChartTooltip } from './ChartTooltip';
import { useChartTouch } from './useChartTouch';

const PLOT_HEIGHT = 108;
const INACTIVE_BAR_OPACITY = 0.35;
const LABEL_CHARACTER_WIDTH = 8;

type Bar = ChartDatum & {
  /** The short form of `label` that is drawn under the bar. */
  axisLabel: string;
};

type BarChartProps = {
  /** Starts the summary for screen readers, as in "Spending by month". */
  title: string;
  bars: readonly Bar[];
  /** The highlighted bar. Defaults to the last one. */
  selectedIndex?: number;
  /** Called for a tap on a bar, but not after a drag across the bars. */
  onSelect?: (index: number) => void;
};

function createBarChartOption(
  bars: readonly Bar[],
  activeIndex: number,
  hexColor: string,
): EChartsCoreOption {
  const inactiveColor = applyOpacity(hexColor, INACTIVE_BAR_OPACITY);
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  const data = bars.map(({ value }, index) => ({
    value,
    itemStyle: { color: index === activeIndex ? hexColor : inactiveColor, borderRadius: 6 },
  }));
  return {
    grid: { left: 0, right: 0, top: 4, bottom: 0 },
    xAxis: { type: 'category', show: false, data: bars.map(({ label }) => label) },
    yAxis: { type: 'value', show: false, min: 0, max: maxValue },
    series: [
      { type: 'bar', silent: true, barCategoryGap: '28%', barMaxWidth: 56, barMinHeight: 3, data },
    ],
  };
}

export function BarChart({
  title,
  bars,
  selectedIndex = bars.length - 1,
  onSelect,
}: BarChartProps): ReactElement {
  const { colors } = useAppTheme();
  const { width, onLayout } = useLayoutWidth();
  const slotWidth = width / bars.length;
  const plottedBars = bars.map((bar, index) => ({ ...bar, x: (index + 0.5) * slotWidth }));
  const { touchedIndex, touchHandlers } = useChartTouch(
    ({ x }) => findNearestIndex(plottedBars, x),
    onSelect,
  );

  const activeIndex = touchedIndex ?? selectedIndex;
  const touchedBar = touchedIndex === null ? undefined : plottedBars[touchedIndex];
  const maxLabelLength = Math.max(0, ...bars.map(({ axisLabel }) => axisLabel.length));
  const barsPerLabel = Math.ceil(((maxLabelLength + 1) * LABEL_CHARACTER_WIDTH) / slotWidth);
  const axisLabels = plottedBars
    .map(({ x, axisLabel }, index) => ({ x, text: axisLabel, isEmphasized: index === activeIndex }))
    .filter((_label, index) => (bars.length - 1 - index) % barsPerLabel === 0);

  return (
    <View
      accessible
      role="img"
      aria-label={summarizeChart(title, bars)}
      onLayout={onLayout}
      {...touchHandlers}
    >
      <ChartSurface
        option={createBarChartOption(bars, activeIndex, colors.primary)}
        width={width}
        height={PLOT_HEIGHT}
      />
      <ChartAxis chartWidth={width} labels={axisLabels} />
      {touchedBar && (
        <ChartTooltip
          chartWidth={width}
          centerX={touchedBar.x}
          title={touchedBar.label}
          value={touchedBar.valueText}
        />
      )}
    </View>
  );
}
