import {
  calculateAmountPaid,
  calculateGain,
  isSoldAsset,
  REMOVAL_REASON_LABELS,
  type CalendarDate,
} from '@inventory/core';
import { memo, type ReactElement } from 'react';
import { ItemRow } from '../../components';
import { getGainColor, joinDetails, useFormatters } from '../../formatting';
import { useRootNavigation } from '../../navigation';
import { AssetThumbnail } from '../assetRows/AssetThumbnail';
import type { DisposedAsset } from './historyEntries';

type HistoryRowProps = {
  asset: DisposedAsset;
  date: CalendarDate;
  isFirst: boolean;
  isLast: boolean;
};

export const HistoryRow = memo(function HistoryRow({
  asset,
  date,
  ...positionProps
}: HistoryRowProps): ReactElement {
  const { formatDate, formatPrice, formatSignedPrice } = useFormatters();
  const navigation = useRootNavigation();
  const { currency } = asset;
  const paid = formatPrice({ amountMinor: calculateAmountPaid(asset), currency });
  const rowProps = {
    ...positionProps,
    leading: <AssetThumbnail asset={asset} />,
    name: asset.quantity > 1 ? `${asset.quantity} × ${asset.name}` : asset.name,
    subtitle: joinDetails(formatDate(date, 'monthDay'), `paid ${paid}`),
    isSubtitleWrapped: true,
    onPress: () => navigation.navigate('AssetDetail', { assetId: asset.id }),
  };

  if (!isSoldAsset(asset)) {
    return <ItemRow {...rowProps} amount={REMOVAL_REASON_LABELS[asset.removalReason]} />;
  }
  const gainMinor = calculateGain(asset);
  return (
    <ItemRow
      {...rowProps}
      amount={formatPrice({ amountMinor: asset.saleTotalMinor, currency })}
      amountCaption={formatSignedPrice({ amountMinor: gainMinor, currency })}
      amountCaptionColor={getGainColor(gainMinor)}
    />
  );
});
