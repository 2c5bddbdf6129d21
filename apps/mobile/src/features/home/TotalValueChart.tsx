import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from '../../components';
import { calculateChartPoints, type DashboardInput } from './dashboardFigures';

/** While `input` is null, it reserves the chart's height so that the screen does not shift. */
export function TotalValueChart({ input }: { input: DashboardInput | null }): ReactElement {
  const points = useMemo(() => (input ? calculateChartPoints(input) : []), [input]);
  return (
    <View style={styles.chart}>
      {input && (
        <LineChart
          title="Value over 12 months"
          points={points}
          currency={input.conversion.homeCurrency}
          isOnHero
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { minHeight: 142 } });
