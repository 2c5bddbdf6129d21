import {
  getMaxDisposalDate,
  quantitySchema,
  type Asset,
  type PricedAsset,
  type RemoveAsset,
} from '@inventory/core';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { DateField, FieldRow, QuantityStepper, type SheetVisibilityProps } from '../../components';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useFormatters } from '../../formatting';
import { ControlledField, createDisposalDateSchema, useSheetForm } from '../../forms';
import { MutationSheet } from '../asset/MutationSheet';
import { RemovalReasonField, removalReasonSchema } from './RemovalReasonField';

type RemovalValues = Pick<Asset, 'removalReason' | 'removalDate' | 'quantity'>;
type RemovalOutput = Pick<RemoveAsset, keyof RemovalValues>;

function createRemovalSchema(asset: PricedAsset): Joi.ObjectSchema<RemovalOutput> {
  return Joi.object<RemovalOutput>({
    removalReason: removalReasonSchema,
    removalDate: createDisposalDateSchema(asset.purchaseDate),
    quantity: quantitySchema.max(asset.quantity),
  });
}

type RemoveAssetSheetProps = SheetVisibilityProps & { asset: PricedAsset };

export function RemoveAssetSheet({ asset, ...sheetProps }: RemoveAssetSheetProps): ReactElement {
  const { createUuid } = useDeviceServices();
  const maxDate = getMaxDisposalDate(asset.purchaseDate, useFormatters().getToday());
  const form = useSheetForm<RemovalValues, RemovalOutput>(
    createRemovalSchema(asset),
    { removalReason: null, removalDate: maxDate, quantity: asset.quantity },
    sheetProps.isOpen,
  );

  function createMutation(removal: RemovalOutput): RemoveAsset {
    return { ...removal, type: 'removeAsset', assetId: asset.id, splitAssetId: createUuid() };
  }

  const dateField = (
    <ControlledField
      form={form}
      name="removalDate"
      render={(field) => (
        <DateField {...field} label="When" minDate={asset.purchaseDate} maxDate={maxDate} />
      )}
    />
  );
  return (
    <MutationSheet
      {...sheetProps}
      title="What happened to it?"
      subtitle={asset.name}
      form={form}
      createMutation={createMutation}
      submitLabel="Move to History"
      successMessage="Moved to History"
    >
      <ControlledField
        form={form}
        name="removalReason"
        render={(field) => <RemovalReasonField {...field} />}
      />
      {asset.quantity === 1 ? (
        dateField
      ) : (
        <FieldRow isSecondNarrow>
          {dateField}
          <ControlledField
            form={form}
            name="quantity"
            render={(field) => (
              <QuantityStepper {...field} label="How many" maxQuantity={asset.quantity} />
            )}
          />
        </FieldRow>
      )}
    </MutationSheet>
  );
}
