import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CategoryTile, Footnote, ListGroup, ListRow, Text } from '../../components';
import { createThemedStyles } from '../../theme';
import { useAddOptions } from './useAddOptions';

/** The empty state of Home and Inventory. It has no wrapper, so it goes directly in a Screen. */
export function NoItemsState(): ReactElement {
  const styles = useStyles();
  const { emptyStateOptions } = useAddOptions();

  return (
    <>
      <View style={styles.heading}>
        <View aria-hidden style={styles.tiles}>
          <View style={styles.leftTile}>
            <CategoryTile category="home" size="large" />
          </View>
          <View style={styles.centerTile}>
            <CategoryTile category="electronics" size="large" />
          </View>
          <View style={styles.rightTile}>
            <CategoryTile category="sports" size="large" />
          </View>
        </View>
        <Text variant="title" align="center" role="heading">
          No items yet
        </Text>
        <Text color="textSecondary" align="center">
          Start with the receipts you already have.
        </Text>
      </View>
      <ListGroup>
        {emptyStateOptions.map((option) => (
          <ListRow key={option.title} {...option} isLarge />
        ))}
      </ListGroup>
      <Footnote icon={Lock} align="center">
        We keep the purchase, never the email.
      </Footnote>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  heading: { gap: spacing.xs, paddingTop: spacing.xl, paddingBottom: spacing.md },
  tiles: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.lg,
  },
  leftTile: { transform: [{ rotate: '-9deg' }, { scale: 0.85 }] },
  centerTile: { transform: [{ scale: 1.12 }] },
  rightTile: { transform: [{ rotate: '9deg' }, { scale: 0.85 }] },
}));
