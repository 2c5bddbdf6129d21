import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TYPOGRAPHY } from '../../theme';
import { Text } from '../text/Text';
import type { AxisLabel } from './axisLabels';
import { ChartLabel, MAX_CHART_FONT_SCALE, type ChartLabelAnchor } from './ChartLabel';

type ChartAxisProps = Omit<ChartLabelAnchor, 'centerX'> & {
  labels: AxisLabel[];
  isOnHero?: boolean;
};

export function ChartAxis({ labels, isOnHero = false, ...anchor }: ChartAxisProps): ReactElement {
  const emphasizedColor = isOnHero ? 'onHero' : 'text';
  const color = isOnHero ? 'onHeroSecondary' : 'textSecondary';
  return (
    <View aria-hidden style={styles.axis}>
      {labels.map(({ x, text, isEmphasized }, index) => (
        <ChartLabel key={index} {...anchor} centerX={x}>
          <Text
            variant="label"
            color={isEmphasized ? emphasizedColor : color}
            weight={isEmphasized ? 'semibold' : 'medium'}
            maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
          >
            {text}
          </Text>
        </ChartLabel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: TYPOGRAPHY.label.lineHeight, marginTop: 6, pointerEvents: 'none' },
});
