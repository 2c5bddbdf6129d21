import type { ValuePoint } from '@inventory/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../formatting/useFormatters';
import { useAppTheme } from '../../theme';
import { HERO_PADDING } from '../layout/Hero';
import { useLayoutWidth } from '../layout/useLayoutWidth';
import { listDateLabels } from './axisLabels';
import { ChartAxis } from './ChartAxis';
import { findNearestIndex, plotPoints } from './chartGeometry';
import { ChartSurface } from './ChartSurface';
import { ChartTooltip } from './ChartTooltip';
import { createLineChartOption } from './lineChartOption';
import { useChartTouch } from './useChartTouch';

const PLOT_HEIGHT = 122;
const MARKER_SIZE = 12;
const LINE_AREA = { top: 8, bottom: PLOT_HEIGHT - 20 };

type LineChartProps = {
  /** Starts the summary for screen readers, as in "Value over 12 months". */
  title: string;
  /** Oldest first. The last one gets the marker. */
  points: readonly ValuePoint[];
  /** Later than `points`, and drawn as a dotted line. */
  forecastPoints?: readonly ValuePoint[];
  currency: string;
  markerLabel?: string;
  hexColor?: string;
  isOnHero?: boolean;
};

export function LineChart({
  title,
  points,
  forecastPoints = [],
  currency,
  markerLabel = 'Today',
  hexColor,
  isOnHero = false,
}: LineChartProps): ReactElement | null {
  const { colors } = useAppTheme();
  const { formatDate, formatEstimate } = useFormatters();
  const { width, onLayout } = useLayoutWidth();
  const edgeInset = isOnHero ? HERO_PADDING : 0;
  const area = { ...LINE_AREA, left: 0, right: width - edgeInset - MARKER_SIZE / 2 };
  const plottedPoints = plotPoints([...points, ...forecastPoints], area);
  const { touchedIndex, touchHandlers } = useChartTouch(({ x }) =>
    findNearestIndex(plottedPoints, x),
  );

  const markerIndex = points.length - 1;
  const markerPoint = plottedPoints[markerIndex];
  if (!markerPoint) {
    return null;
  }

  function formatValue({ valueMinor }: ValuePoint): string {
    return formatEstimate({ amountMinor: valueMinor, currency });
  }

  const activePoint = plottedPoints[touchedIndex ?? markerIndex] ?? markerPoint;
  const lineColor = hexColor ?? (isOnHero ? colors.heroAccent : colors.primary);
  const summary = plottedPoints
    .filter((_point, index) => [0, markerIndex, plottedPoints.length - 1].includes(index))
    .map((point) => `${formatValue(point)} on ${formatDate(point.date)}`)
    .join(', ');
  const option = createLineChartOption({
    width,
    height: PLOT_HEIGHT,
    hexColor: lineColor,
    history: plottedPoints.slice(0, points.length),
    forecast: plottedPoints.slice(markerIndex),
  });
  const markerStyle = {
    left: activePoint.x,
    top: activePoint.y,
    borderColor: lineColor,
    backgroundColor: isOnHero ? colors.heroStart : colors.surface,
  };
  const axisLabels = [
    ...listDateLabels(plottedPoints, markerPoint, formatDate),
    { x: markerPoint.x, text: markerLabel, isEmphasized: true },
  ];
  const labelProps = { chartWidth: width, edgeInset, isOnHero };

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${summary}`}
      onLayout={onLayout}
      {...touchHandlers}
    >
      <ChartSurface option={option} width={width} height={PLOT_HEIGHT} />
      <ChartAxis {...labelProps} labels={axisLabels} />
      {touchedIndex !== null && (
        <>
          <View style={[styles.cursor, { left: activePoint.x, backgroundColor: lineColor }]} />
          <ChartTooltip
            {...labelProps}
            centerX={activePoint.x}
            title={formatDate(activePoint.date)}
            value={formatValue(activePoint)}
          />
        </>
      )}
      <View style={[styles.marker, markerStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    top: 0,
    width: 1,
    height: PLOT_HEIGHT,
    marginLeft: -0.5,
    opacity: 0.5,
    pointerEvents: 'none',
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2.5,
    pointerEvents: 'none',
  },
});
