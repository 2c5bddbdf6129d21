import {
  getMaxDisposalDate,
  isLossReason,
  MIN_CALENDAR_DATE,
  type Asset,
  type RemoveAsset,
} from '@inventory/core';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField, type SheetVisibilityProps } from '../../components';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useFormatters } from '../../formatting';
import { ControlledField, createDisposalDateSchema, useSheetForm } from '../../forms';
import { useRootNavigation } from '../../navigation';
import { MutationSheet } from '../asset/MutationSheet';
import { RemovalReasonField, removalReasonSchema } from './RemovalReasonField';

type RemovalValues = Pick<Asset, 'removalReason' | 'removalDate'>;
type RemovalOutput = Pick<RemoveAsset, keyof RemovalValues>;

type BulkRemovalSheetProps = SheetVisibilityProps & { assets: Asset[]; onRemoved: () => void };

/** Removes the whole quantity of several assets. After a loss, it continues to their claim. */
export function BulkRemovalSheet({
  assets,
  onRemoved,
  ...sheetProps
}: BulkRemovalSheetProps): ReactElement {
  const navigation = useRootNavigation();
  const { createUuid } = useDeviceServices();
  const { formatCount, getToday } = useFormatters();
  const countText = formatCount(assets.length, 'item');
  const latestPurchaseDate = assets.reduce(
    (latestDate, { purchaseDate }) =>
      purchaseDate !== null && purchaseDate > latestDate ? purchaseDate : latestDate,
    MIN_CALENDAR_DATE,
  );
  const maxDate = getMaxDisposalDate(latestPurchaseDate, getToday());
  const form = useSheetForm<RemovalValues, RemovalOutput>(
    Joi.object<RemovalOutput>({
      removalReason: removalReasonSchema,
      removalDate: createDisposalDateSchema(latestPurchaseDate),
    }),
    { removalReason: null, removalDate: maxDate },
    sheetProps.isOpen,
  );
  const isLoss = isLossReason(useWatch({ control: form.control, name: 'removalReason' }));

  function createMutations(removal: RemovalOutput): RemoveAsset[] {
    return assets.map(({ id, quantity }) => ({
      ...removal,
      type: 'removeAsset',
      assetId: id,
      quantity,
      splitAssetId: createUuid(),
    }));
  }

  function handleSaved({ removalReason, removalDate }: RemovalOutput): void {
    onRemoved();
    if (isLossReason(removalReason)) {
      const assetIds = assets.map(({ id }) => id);
      navigation.navigate('Export', {
        scope: { type: 'selection', assetIds },
        lossDate: removalDate,
      });
    }
  }

  return (
    <MutationSheet
      {...sheetProps}
      title="What happened?"
      subtitle={`${countText} will move to History, with any proof`}
      form={form}
      createMutation={createMutations}
      submitLabel={isLoss ? 'Save and start a claim' : 'Move to History'}
      successMessage={`${countText} moved to History`}
      onSaved={handleSaved}
    >
      <ControlledField
        form={form}
        name="removalReason"
        render={(field) => <RemovalReasonField {...field} />}
      />
      <ControlledField
        form={form}
        name="removalDate"
        render={(field) => (
          <DateField {...field} label="When" minDate={latestPurchaseDate} maxDate={maxDate} />
        )}
      />
    </MutationSheet>
  );
}
