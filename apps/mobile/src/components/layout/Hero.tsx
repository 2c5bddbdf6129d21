import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useAppTheme } from '../../theme';

export const HERO_PADDING = 20;

type HeroProps = {
  /** Drawn above `children` with no padding, for a NavigationHeader. */
  header?: ReactNode;
  /** Drawn below `children` with no padding, for a LineChart. */
  chart?: ReactNode;
  children: ReactNode;
};

export function Hero({ header, chart, children }: HeroProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={styles.hero}>
      {header}
      <View style={[styles.content, !chart && styles.lastContent]}>{children}</View>
      {chart}
    </LinearGradient>
  );
}

const useStyles = createThemedStyles(({ spacing, radius }) => ({
  hero: {
    marginBottom: spacing.md,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  content: { paddingHorizontal: HERO_PADDING, paddingTop: spacing.md },
  lastContent: { paddingBottom: spacing.sm },
}));
