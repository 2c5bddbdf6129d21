import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { Card, CardHeader, IconTile, ProgressBar } from '../../components';
import { useFormatters } from '../../formatting';
import { useFirstSyncFraction, useIsFirstSyncPending, useIsOffline } from '../../sync';

export function FirstSyncCard(): ReactElement | null {
  const isFirstSyncPending = useIsFirstSyncPending();
  const fraction = useFirstSyncFraction();
  const isOffline = useIsOffline();
  const { formatPercent } = useFormatters();

  if (!isFirstSyncPending) {
    return null;
  }
  return (
    <Card>
      <CardHeader
        leading={<IconTile icon={CloudDownload} size="small" />}
        title="Getting your items…"
        subtitle={isOffline ? 'Needs connection' : `${formatPercent(fraction)} downloaded`}
      />
      <ProgressBar fraction={fraction} accessibilityLabel="Items downloaded" />
    </Card>
  );
}
