import { formatValueChange, type Recap } from '@inventory/core';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactElement } from 'react';
import { DetailRow, ListGroup, ListRow, SectionHeader } from '../../components';
import { useFormatters } from '../../formatting';

export function ChangeSection({ recap }: { recap: Recap }): ReactElement {
  const texts = formatValueChange(recap.change, useFormatters().locale);
  const hasPurchases = recap.purchases.assetCount > 0;
  const hasDisposals = recap.disposals.assetCount > 0;
  return (
    <>
      {!hasPurchases && !hasDisposals && (
        <ListGroup>
          <ListRow
            icon={Coffee}
            title="A quiet week"
            subtitle="Nothing bought and nothing sold"
            isLarge
          />
        </ListGroup>
      )}
      <SectionHeader title="What changed" />
      <ListGroup>
        {hasPurchases && (
          <DetailRow label="New purchases" value={texts.purchases} valueColor="positive" />
        )}
        {hasDisposals && <DetailRow label="Sold or removed" value={texts.disposals} />}
        <DetailRow label="Change in value" value={texts.revaluation} />
      </ListGroup>
    </>
  );
}
