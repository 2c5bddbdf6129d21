import { CONDITION_LABELS, type Asset, type CalendarDate } from '@inventory/core';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { DetailRow, ListGroup, ListRow, SectionHeader } from '../../components';
import { useFormatters } from '../../formatting';
import { useRootNavigation } from '../../navigation';
import { CopyableRow } from './CopyableRow';
import { WarrantyRow } from './WarrantyRow';

const DETAIL_FIELDS = [
  'room',
  'brand',
  'modelNumber',
  'serialNumber',
  'condition',
  'warrantyEndDate',
  'replacementCostMinor',
  'notes',
] as const;

type DetailsSectionProps = { asset: Asset; today: CalendarDate };

function DetailRows({ asset, today }: DetailsSectionProps): ReactElement {
  const { formatPrice } = useFormatters();
  const { room, brand, modelNumber, serialNumber, condition, warrantyEndDate, notes } = asset;
  const { replacementCostMinor, currency } = asset;
  return (
    <>
      {room !== null && <DetailRow label="Room" value={room} />}
      {brand !== null && <DetailRow label="Brand" value={brand} />}
      {modelNumber !== null && <DetailRow label="Model" value={modelNumber} />}
      {serialNumber !== null && <CopyableRow label="Serial number" value={serialNumber} />}
      {condition !== null && <DetailRow label="Condition" value={CONDITION_LABELS[condition]} />}
      {warrantyEndDate !== null && <WarrantyRow endDate={warrantyEndDate} today={today} />}
      {replacementCostMinor !== null && (
        <DetailRow
          label={asset.quantity > 1 ? 'Replacement cost each' : 'Replacement cost'}
          value={formatPrice({ amountMinor: replacementCostMinor, currency })}
        />
      )}
      {notes !== null && <DetailRow label="Notes" value={notes} />}
    </>
  );
}

export function DetailsSection({ asset, today }: DetailsSectionProps): ReactElement | null {
  const navigation = useRootNavigation();
  const hasDetails = DETAIL_FIELDS.some((field) => asset[field] !== null);

  if (!hasDetails && asset.status !== 'active') {
    return null;
  }
  return (
    <>
      <SectionHeader title="Details" />
      <ListGroup>
        {hasDetails ? (
          <DetailRows asset={asset} today={today} />
        ) : (
          <ListRow
            icon={ShieldCheck}
            title="Add what an insurer asks for"
            subtitle="Room, serial number, warranty"
            onPress={() =>
              navigation.navigate('AssetForm', { assetId: asset.id, focusedField: 'room' })
            }
          />
        )}
      </ListGroup>
    </>
  );
}
