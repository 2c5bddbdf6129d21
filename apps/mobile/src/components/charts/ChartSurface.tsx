import { init as initializeChart, use as registerChartModules } from 'echarts/core';
import type { EChartsCoreOption } from 'echarts/core';
// Metro does not tree-shake `echarts/charts`. Each of these modules registers only itself.
import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/line';
import 'echarts/lib/chart/pie';
import 'echarts/lib/component/grid';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../../device/DeviceServicesContext';

type ChartSurfaceProps = { option: EChartsCoreOption; width: number; height: number };

function UnmemoizedChartSurface({ option, width, height }: ChartSurfaceProps): ReactElement {
  const { Surface, renderer } = useDeviceServices().chart;
  const surfaceRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    registerChartModules(renderer);
    const chart = initializeChart(surfaceRef.current, null, { renderer: 'svg', width, height });
    chart.setOption({ ...option, animation: false });
    return () => chart.dispose();
  }, [renderer, option, width, height]);

  return (
    <View aria-hidden style={[styles.surface, { height }]}>
      <View style={StyleSheet.absoluteFill}>
        <Surface ref={surfaceRef} />
      </View>
    </View>
  );
}

/**
 * Draws the shapes of a chart, again only when the content of `option` changes. Text and touches
 * are left to React Native, so that they follow the app's font, font scale and scrolling.
 */
export const ChartSurface = memo(
  UnmemoizedChartSurface,
  (previousProps, nextProps) => JSON.stringify(previousProps) === JSON.stringify(nextProps),
);

const styles = StyleSheet.create({ surface: { pointerEvents: 'none' } });
