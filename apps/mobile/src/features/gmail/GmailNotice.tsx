import Mail from 'lucide-react-native/icons/mail';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactElement } from 'react';
import { Banner, Card, CardHeader, IconTile } from '../../components';
import { useFormatters } from '../../formatting';
import { useRootNavigation } from '../../navigation';
import { useAccount } from '../../sync';
import { describeProgress } from './describeProgress';
import { GmailProgressBar } from './GmailProgressBar';

/** Shows a running import or a connection that needs attention, and otherwise nothing. */
export function GmailNotice(): ReactElement | null {
  const navigation = useRootNavigation();
  const { status, progress } = useAccount().gmail;
  const formatters = useFormatters();

  if (status === 'error') {
    return (
      <Banner
        tone="negative"
        icon={MailWarning}
        message="Gmail access ended"
        action={{ label: 'Reconnect Gmail', onPress: () => navigation.navigate('ConnectGmail') }}
      />
    );
  }
  if (!progress) {
    return null;
  }
  return (
    <Card>
      <CardHeader
        leading={<IconTile icon={Mail} size="small" />}
        title="Reading your order emails…"
        subtitle={describeProgress(progress, formatters)}
      />
      <GmailProgressBar progress={progress} />
    </Card>
  );
}
