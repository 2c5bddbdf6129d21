import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { clampNumber } from './chartGeometry';

// Labels sit at fixed positions, so larger text would overlap. The summary has the same facts.
export const MAX_CHART_FONT_SCALE = 1.2;

export type ChartLabelAnchor = { centerX: number; chartWidth: number; edgeInset?: number };

type ChartLabelProps = ChartLabelAnchor & { style?: StyleProp<ViewStyle>; children: ReactNode };

/** Centers `children` on `centerX`, but keeps them `edgeInset` inside the chart. */
export function ChartLabel({
  centerX,
  chartWidth,
  edgeInset = 0,
  style,
  children,
}: ChartLabelProps): ReactElement {
  const [width, setWidth] = useState(0);
  const translateX = clampNumber(centerX - width / 2, edgeInset, chartWidth - edgeInset - width);
  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.label, style, { opacity: width > 0 ? 1 : 0, transform: [{ translateX }] }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', left: 0, pointerEvents: 'none' },
});
