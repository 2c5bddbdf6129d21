import type { GmailConnection } from '@inventory/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ComponentProps, ReactElement } from 'react';
import { Badge, Card, CardHeader, Footnote, IconTile, useSheet } from '../../components';
import { useFormatters } from '../../formatting';
import type { Formatters } from '../../formatting/createFormatters';
import { useAccount, useIsOffline } from '../../sync';
import { describeProgress } from './describeProgress';
import { DisconnectSheet } from './DisconnectSheet';
import { GmailCardActions } from './GmailCardActions';
import { GmailProgressBar } from './GmailProgressBar';

type ConnectionSummary = { subtitle: string; badge?: ComponentProps<typeof Badge> };

function summarizeConnection(
  { status, progress, lastSyncAt }: GmailConnection,
  formatters: Formatters,
): ConnectionSummary {
  if (progress) {
    const subtitle = describeProgress(progress, formatters);
    return { subtitle, badge: { label: progress.isPaused ? 'Paused' : 'Syncing' } };
  }
  switch (status) {
    case 'unavailable':
      return { subtitle: 'Not available here. Use forwarding instead.' };
    case 'disconnected':
      return { subtitle: 'Not connected' };
    case 'error':
      return {
        subtitle: 'We no longer have access',
        badge: { label: 'Stopped', tone: 'negative' },
      };
    case 'connected':
      return {
        subtitle: `Last synced ${lastSyncAt ? formatters.formatRelativeTime(lastSyncAt) : 'never'}`,
        badge: { label: 'Connected', tone: 'positive' },
      };
  }
}

export function GmailCard(): ReactElement {
  const { gmail } = useAccount();
  const isOffline = useIsOffline();
  const disconnectSheet = useSheet();
  const { subtitle, badge } = summarizeConnection(gmail, useFormatters());

  return (
    <Card>
      <CardHeader
        leading={<IconTile icon={Mail} size="small" />}
        title="Gmail"
        subtitle={subtitle}
        trailing={badge && <Badge {...badge} />}
      />
      {gmail.progress && <GmailProgressBar progress={gmail.progress} />}
      <GmailCardActions gmail={gmail} isOffline={isOffline} onDisconnect={disconnectSheet.open} />
      {gmail.mailboxAddress && <Footnote icon={UserRound}>{gmail.mailboxAddress}</Footnote>}
      {isOffline && gmail.status !== 'unavailable' && (
        <Footnote icon={CloudOff}>Needs connection</Footnote>
      )}
      <DisconnectSheet {...disconnectSheet.props} />
    </Card>
  );
}
