import AtSign from 'lucide-react-native/icons/at-sign';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import {
  Card,
  CardHeader,
  Footnote,
  GroupLabel,
  IconTile,
  NavigationHeader,
  Screen,
  SegmentedControl,
} from '../../components';
import { useAccount, useSyncNow } from '../../sync';
import { SyncBanners } from '../sync/SyncBanners';
import { ConfirmationCard } from './ConfirmationCard';
import { CopyAddressButton } from './CopyAddressButton';
import { ForwardingStepRow } from './ForwardingStepRow';
import {
  MAIL_PROVIDER_OPTIONS,
  STEPS_BY_MAIL_PROVIDER,
  type MailProvider,
} from './forwardingSteps';

export function ForwardingScreen(): ReactElement {
  const { forwardingAddress, forwardingConfirmation } = useAccount();
  const syncNow = useSyncNow();
  const [mailProvider, setMailProvider] = useState<MailProvider>('gmail');

  return (
    <Screen header={<NavigationHeader title="Automatic forwarding" />} onRefresh={syncNow}>
      <SyncBanners />
      {forwardingConfirmation && <ConfirmationCard {...forwardingConfirmation} />}
      <Card>
        <CardHeader
          leading={<IconTile icon={AtSign} size="small" />}
          title="Send your orders here"
          subtitle={forwardingAddress}
        />
        <CopyAddressButton
          label="Copy address"
          variant={forwardingConfirmation ? 'tonal' : 'primary'}
          isCompact
        />
      </Card>
      <GroupLabel title="Set it up once, in three steps" />
      <SegmentedControl
        options={MAIL_PROVIDER_OPTIONS}
        value={mailProvider}
        onChange={setMailProvider}
      />
      <Card>
        {STEPS_BY_MAIL_PROVIDER[mailProvider].map((step, index) => (
          <ForwardingStepRow key={step.title} {...step} stepNumber={index + 1} />
        ))}
      </Card>
      <Footnote icon={Lock}>
        We keep the purchase details and discard the email once it’s read.
      </Footnote>
    </Screen>
  );
}
