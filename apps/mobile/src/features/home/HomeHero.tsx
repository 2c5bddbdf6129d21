import type { Money } from '@inventory/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { HeadlineAmount, Hero, Text } from '../../components';
import { useFormatters } from '../../formatting';
import { createThemedStyles } from '../../theme';

type HomeHeroProps = {
  /** Null draws a skeleton in place of the amount. */
  totalValue: Money | null;
  /** An IconButton beside the amount. */
  trailing?: ReactNode;
  chart?: ReactNode;
  /** Drawn under the amount. */
  children?: ReactNode;
};

export function HomeHero({ totalValue, trailing, chart, children }: HomeHeroProps): ReactElement {
  const styles = useStyles();
  const { formatEstimate } = useFormatters();
  const amountText = totalValue && formatEstimate(totalValue);

  return (
    <Hero chart={chart}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text weight="medium" color="onHeroSecondary" role="heading">
            Your things are worth
          </Text>
          {amountText === null ? (
            <View style={styles.amountSkeleton} />
          ) : (
            <HeadlineAmount
              variant="display"
              color="onHero"
              accessibilityLabel={`Total value, ${amountText}`}
            >
              {amountText}
            </HeadlineAmount>
          )}
        </View>
        {trailing}
      </View>
      {children}
    </Hero>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  header: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  amountSkeleton: {
    width: 168,
    height: 40,
    marginTop: spacing.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.heroContainer,
  },
}));
