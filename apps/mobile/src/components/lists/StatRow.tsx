import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, type ColorToken } from '../../theme';
import { joinLabels } from '../text/joinLabels';
import { Text } from '../text/Text';

type Stat = { label: string; value: string; color?: ColorToken };

/** Two or three labelled figures side by side. A figure that does not fit wraps to a new line. */
export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, color }) => (
        <View key={label} accessible aria-label={joinLabels(label, value)} style={styles.stat}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="section" color={color} isTabular>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  stat: { flexGrow: 1, minWidth: '26%', maxWidth: '100%', gap: 2 },
}));
