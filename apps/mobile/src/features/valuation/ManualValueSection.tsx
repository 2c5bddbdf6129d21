import {
  calculateAssetValue,
  type CalendarDate,
  type PricedAsset,
  type UpdateAssets,
} from '@inventory/core';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { ListGroup, ListRow, SectionHeader, useSheet } from '../../components';
import { useFormatters } from '../../formatting';
import { useCommitWithToast } from '../asset/useCommitWithToast';
import { UnitAmountSheet } from './UnitAmountSheet';

type ManualValueSectionProps = { asset: PricedAsset; today: CalendarDate };

export function ManualValueSection({ asset, today }: ManualValueSectionProps): ReactElement {
  const { formatEstimate } = useFormatters();
  const commitWithToast = useCommitWithToast();
  const sheet = useSheet();
  const hasManualValue = asset.manualValueMinor !== null;
  const { totalValueMinor } = calculateAssetValue({ ...asset, manualValueMinor: null }, today);

  function createMutation(changes: UpdateAssets['changes']): UpdateAssets {
    return { type: 'updateAssets', assetIds: [asset.id], changes };
  }

  function resetValue(): void {
    commitWithToast(createMutation({ manualValueMinor: null }), 'Back to the estimate');
  }

  return (
    <>
      <SectionHeader title="Know better?" />
      <ListGroup>
        <ListRow
          icon={Pencil}
          title={hasManualValue ? 'Change your value' : 'Set your own value'}
          subtitle="For an appraisal or a collectible"
          onPress={sheet.open}
        />
        {hasManualValue && (
          <ListRow
            icon={RotateCcw}
            iconTone="neutral"
            title="Reset to the estimate"
            subtitle={formatEstimate({ amountMinor: totalValueMinor, currency: asset.currency })}
            accessory="none"
            onPress={resetValue}
          />
        )}
      </ListGroup>
      <UnitAmountSheet
        {...sheet.props}
        asset={asset}
        title="Set your own value"
        label="Your value"
        hint="It replaces the estimate until you reset it."
        initialAmountMinor={asset.manualValueMinor}
        createMutation={({ amountMinor, currency }) =>
          createMutation({ manualValueMinor: amountMinor, currency })
        }
      />
    </>
  );
}
