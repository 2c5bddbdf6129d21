import type { use } from 'echarts/core';
import type { ComponentType, Ref } from 'react';

/** Pass `renderer` to `echarts.use`, then the ref of `Surface` to `echarts.init`. */
export type ChartBackend = {
  /** Draws the chart and handles no touches. */
  Surface: ComponentType<{ ref: Ref<HTMLDivElement> }>;
  renderer: Parameters<typeof use>[0];
};
