import { findLatestLossDate, type Asset } from '@inventory/core';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, type ReactElement } from 'react';
import { ListGroup, ListRow } from '../../components';
import { useFormatters } from '../../formatting';
import { useRootNavigation } from '../../navigation';

/** Opens the export for the latest loss. Renders nothing without a stolen, lost or damaged asset. */
export function ClaimRow({ assets }: { assets: readonly Asset[] }): ReactElement | null {
  const navigation = useRootNavigation();
  const { formatDate } = useFormatters();
  const lossDate = useMemo(() => findLatestLossDate(assets), [assets]);

  if (lossDate === null) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon={ShieldCheck}
        title="Prepare a claim"
        subtitle={`For your loss on ${formatDate(lossDate)}`}
        onPress={() => navigation.navigate('Export', { scope: { type: 'losses' }, lossDate })}
      />
    </ListGroup>
  );
}
