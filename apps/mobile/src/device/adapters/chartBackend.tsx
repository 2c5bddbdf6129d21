// The package's root module imports Skia, which the app does not install.
import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import type { ChartBackend } from '../deviceServices';

export const chartBackend: ChartBackend = {
  Surface: ({ ref }) => <SvgChart ref={ref} handleGesture={false} />,
  renderer: SVGRenderer,
};
