import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CategoryTile, Hero, ItemRow, Text } from '../../components';
import { createThemedStyles, useHasLargeText } from '../../theme';

// In a shorter window, the illustration would push the sign-in button out of view.
const MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION = 780;
// In a narrower window, each line of the headline would wrap.
const MIN_WINDOW_WIDTH_FOR_HEADLINE = 360;

function Illustration(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.card, styles.firstCard]}>
        <ItemRow
          leading={<CategoryTile category="electronics" />}
          name="Laptop"
          subtitle="From an order email"
          amount="$1,500"
          isFirst
          isLast
        />
      </View>
      <View style={[styles.card, styles.secondCard]}>
        <ItemRow
          leading={<CategoryTile category="sports" />}
          name="Road bike"
          subtitle="From a paper receipt"
          amount="$1,269"
          isFirst
          isLast
        />
      </View>
    </View>
  );
}

export function WelcomeHero(): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { width, height } = useWindowDimensions();
  const hasIllustration = height >= MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION && !hasLargeText;
  const isHeadline = width >= MIN_WINDOW_WIDTH_FOR_HEADLINE && !hasLargeText;
  return (
    <Hero>
      {hasIllustration && <Illustration />}
      <Text variant={isHeadline ? 'headline' : 'title'} color="onHero" role="heading">
        {'Know what you own,\nand what it’s worth.'}
      </Text>
      <Text color="onHeroSecondary" style={styles.subtitle}>
        Your receipts become an inventory that keeps itself up to date.
      </Text>
    </Hero>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  illustration: { marginTop: spacing.xs, marginBottom: spacing.xl },
  card: {
    width: '90%',
    borderRadius: radius.card,
    boxShadow: [
      { offsetX: 0, offsetY: 8, blurRadius: 20, spreadDistance: -4, color: colors.scrim },
    ],
  },
  firstCard: { transform: [{ rotate: '-2.5deg' }] },
  secondCard: { alignSelf: 'flex-end', marginTop: spacing.xs, transform: [{ rotate: '2deg' }] },
  subtitle: { marginTop: spacing.sm },
}));
