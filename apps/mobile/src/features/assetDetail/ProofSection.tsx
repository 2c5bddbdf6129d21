import { PURCHASE_SOURCE_LABELS, type CalendarDate } from '@inventory/core';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { DetailRow, Divider, ListGroup, ListRow, SectionHeader } from '../../components';
import { useOpenUrl } from '../../device/useOpenUrl';
import { useFormatters } from '../../formatting';
import type { LoadedAsset } from '../asset/AssetLoader';
import { PurchaseDateRow } from '../asset/PurchaseDateRow';
import { CopyableRow } from './CopyableRow';

/** The nested ListGroup clips the row's inset divider, which would not align with those above. */
function GmailLinkRow({ url }: { url: string }): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <>
      <Divider />
      <ListGroup>
        <ListRow
          icon={Mail}
          title="Open email in Gmail"
          titleColor="primary"
          accessory="external"
          onPress={() => openUrl(url)}
        />
      </ListGroup>
    </>
  );
}

type ProofSectionProps = Pick<LoadedAsset, 'asset' | 'purchase'> & { today: CalendarDate };

export function ProofSection({ asset, purchase, today }: ProofSectionProps): ReactElement {
  const { formatNumber, formatPrice } = useFormatters();
  const { currency, quantity, unitPriceMinor } = asset;
  const { merchant, transactionId, source, gmailUrl } = purchase ?? {};

  // A symbol such as "$" does not identify the currency to an insurer.
  function formatPriceWithCode(amountMinor: number): string {
    const price = formatPrice({ amountMinor, currency });
    return price.includes(currency) ? price : `${price} ${currency}`;
  }

  return (
    <>
      <SectionHeader title="Proof of purchase" />
      <ListGroup>
        {merchant && <DetailRow label="Bought from" value={merchant} />}
        <PurchaseDateRow label="Date" asset={asset} today={today} />
        {unitPriceMinor !== null && (
          <DetailRow
            label={quantity > 1 ? 'Price each' : 'Price'}
            value={formatPriceWithCode(unitPriceMinor)}
          />
        )}
        <DetailRow label="Quantity" value={formatNumber(quantity)} />
        {source && <DetailRow label="Source" value={PURCHASE_SOURCE_LABELS[source]} />}
        {transactionId && <CopyableRow label="Transaction ID" value={transactionId} />}
        {gmailUrl && <GmailLinkRow url={gmailUrl} />}
      </ListGroup>
    </>
  );
}
