import {
  calculateAssetValue,
  getMaxDisposalDate,
  type PricedAsset,
  type SellAsset,
} from '@inventory/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  AmountField,
  DateField,
  FieldRow,
  QuantityStepper,
  TextField,
  type SheetVisibilityProps,
} from '../../components';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { joinDetails, useFormatters } from '../../formatting';
import { ControlledField } from '../../forms';
import { MutationSheet } from '../asset/MutationSheet';
import { SaleComparison } from './SaleComparison';
import { useSaleForm, type SaleOutput } from './useSaleForm';

type SellAssetSheetProps = SheetVisibilityProps & { asset: PricedAsset };

export function SellAssetSheet({ asset, ...sheetProps }: SellAssetSheetProps): ReactElement {
  const { createUuid } = useDeviceServices();
  const { formatEstimate, getToday } = useFormatters();
  const today = getToday();
  const maxDate = getMaxDisposalDate(asset.purchaseDate, today);
  const form = useSaleForm(asset, maxDate, sheetProps.isOpen);
  const soldQuantity = useWatch({ control: form.control, name: 'quantity' });
  const { unitValueMinor } = calculateAssetValue(asset, today);
  const estimate = formatEstimate({ amountMinor: unitValueMinor, currency: asset.currency });
  const estimateText =
    asset.quantity > 1 ? `Worth about ${estimate} each` : `Worth about ${estimate}`;

  function createMutation({ saleTotal, currency, ...sale }: SaleOutput): SellAsset {
    return {
      ...sale,
      type: 'sellAsset',
      assetId: asset.id,
      splitAssetId: createUuid(),
      saleTotal: { amountMinor: saleTotal, currency },
    };
  }

  return (
    <MutationSheet
      {...sheetProps}
      title="Mark as sold"
      subtitle={joinDetails(estimateText, asset.name)}
      form={form}
      focusedField="saleTotal"
      createMutation={createMutation}
      submitLabel="Mark as sold"
      successMessage="Sale added to History"
    >
      {asset.quantity > 1 && (
        <ControlledField
          form={form}
          name="quantity"
          render={(field) => (
            <QuantityStepper
              {...field}
              label={`How many of the ${asset.quantity}?`}
              maxQuantity={asset.quantity}
            />
          )}
        />
      )}
      <FieldRow>
        <ControlledField
          form={form}
          name="saleTotal"
          render={(field) => (
            <AmountField
              {...field}
              label={soldQuantity > 1 ? `Sale price for ${soldQuantity}` : 'Sale price'}
              currency={asset.currency}
            />
          )}
        />
        <ControlledField
          form={form}
          name="saleDate"
          render={(field) => (
            <DateField
              {...field}
              label="Sale date"
              minDate={asset.purchaseDate}
              maxDate={maxDate}
            />
          )}
        />
      </FieldRow>
      <ControlledField
        form={form}
        name="buyerNote"
        render={(field) => <TextField {...field} label="Buyer note" placeholder="Optional" />}
      />
      <SaleComparison form={form} asset={asset} unitValueMinor={unitValueMinor} />
    </MutationSheet>
  );
}
