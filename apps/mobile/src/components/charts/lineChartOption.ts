import type { EChartsCoreOption } from 'echarts/core';
import { applyOpacity } from '../../theme';
import type { Position } from './chartGeometry';

const AREA_TOP_OPACITY = 0.3;

type LineChartShape = {
  width: number;
  height: number;
  hexColor: string;
  history: Position[];
  forecast: Position[];
};

/** The axes are in points, so that the line and the views drawn over it share their coordinates. */
export function createLineChartOption({
  width,
  height,
  hexColor,
  history,
  forecast,
}: LineChartShape): EChartsCoreOption {
  const colorStops = [
    { offset: 0, color: applyOpacity(hexColor, AREA_TOP_OPACITY) },
    { offset: 1, color: applyOpacity(hexColor, 0) },
  ];
  const commonSeries = { type: 'line', symbol: 'none', silent: true, clip: false };
  return {
    grid: { left: 0, right: 0, top: 0, bottom: 0 },
    xAxis: { type: 'value', show: false, min: 0, max: width },
    yAxis: { type: 'value', show: false, min: 0, max: height },
    series: [
      {
        ...commonSeries,
        data: history.map(({ x, y }) => [x, height - y]),
        lineStyle: { color: hexColor, width: 2.5, cap: 'round', join: 'round' },
        areaStyle: { opacity: 1, color: { type: 'linear', x: 0, y: 0, x2: 0, y2: 1, colorStops } },
      },
      {
        ...commonSeries,
        data: forecast.map(({ x, y }) => [x, height - y]),
        lineStyle: { color: hexColor, width: 2, cap: 'round', type: [1, 6] },
      },
    ],
  };
}
