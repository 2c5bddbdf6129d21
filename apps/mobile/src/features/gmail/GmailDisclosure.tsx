import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CategoryTile, Icon, IconTile, ListGroup, ListRow, Text } from '../../components';
import { createThemedStyles } from '../../theme';

const DISCLOSURES = [
  {
    icon: Search,
    title: 'Only order emails',
    subtitle:
      'Our server regularly searches your Gmail for orders and receipts, and opens only those.',
  },
  {
    icon: Lock,
    title: 'We keep the purchase, not the email',
    subtitle: 'Just the item, shop, price, date and order number, with a link back to Gmail.',
  },
  {
    icon: Eye,
    title: 'Read-only',
    subtitle: 'We can’t send, change or delete anything. Disconnect any time in Settings.',
  },
  {
    icon: ShieldCheck,
    title: 'Never sold',
    subtitle: 'Your data builds your inventory. It’s never used for advertising or to train AI.',
  },
];

/** It has no wrapper, so it goes directly in a Screen. */
export function GmailDisclosure(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.heading}>
        <View aria-hidden style={styles.tiles}>
          <IconTile icon={Mail} size="large" />
          <Icon icon={ArrowRight} color="textSecondary" />
          <CategoryTile category="electronics" size="medium" />
          <CategoryTile category="home" size="medium" />
          <CategoryTile category="sports" size="medium" />
        </View>
        <Text variant="title" align="center" role="heading">
          Your orders, added for you
        </Text>
      </View>
      <ListGroup>
        {DISCLOSURES.map((disclosure) => (
          <ListRow key={disclosure.title} {...disclosure} />
        ))}
      </ListGroup>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  heading: { gap: spacing.md, paddingVertical: spacing.xs },
  tiles: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
}));
