import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import {
  Card,
  CardHeader,
  IconTile,
  NavigationHeader,
  Screen,
  ScreenHeading,
  Text,
} from '../../components';

const PRIVACY_TOPICS = [
  {
    icon: Mail,
    title: 'From your order emails',
    text: 'The item, shop, price, date and order number, the sender’s domain, and an ID that lets us spot duplicates and link back to Gmail. The email itself is discarded once it’s read: no subject, text, address, card digits or attachments.',
  },
  {
    icon: Lock,
    title: 'If you connect Gmail',
    text: 'Access is read-only, and we open only messages that match a search for orders and receipts. We keep your Gmail address and an encrypted key to it. Disconnect at any time and the key is deleted.',
  },
  {
    icon: Camera,
    title: 'What you add yourself',
    text: 'Your items, photos and receipts, so they’re on all your devices and survive a lost phone. The location is removed from photos.',
  },
  {
    icon: UserRound,
    title: 'Your account',
    text: 'Your email address, your settings and your time zone. If you set a password, we keep only a scrambled form that can’t be turned back.',
  },
  {
    icon: Trash2,
    title: 'When you leave',
    text: 'Deleting your account removes your records straight away and your photos shortly after. Your other devices clear themselves the next time they connect.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen header={<NavigationHeader title="What we store" />}>
      <ScreenHeading icon={ShieldCheck} title="Your things are your business">
        Your data is never sold or used for advertising, and this app has no trackers or analytics.
      </ScreenHeading>
      {PRIVACY_TOPICS.map(({ icon, title, text }) => (
        <Card key={title}>
          <CardHeader leading={<IconTile icon={icon} size="small" />} title={title} />
          <Text color="textSecondary">{text}</Text>
        </Card>
      ))}
    </Screen>
  );
}
