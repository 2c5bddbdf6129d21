import {
  calculateAmountPaid,
  countDaysBetween,
  findSimilarPurchase,
  PURCHASE_SOURCE_LABELS,
  type Asset,
  type CalendarDate,
  type DateStyle,
  type Purchase,
} from '@inventory/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Card, CardHeader, Text, TILE_SHAPES } from '../../components';
import { joinDetails, useFormatters } from '../../formatting';
import { createThemedStyles } from '../../theme';
import { AssetThumbnail } from '../assetRows/AssetThumbnail';
import { describeReviewReason } from './describeReviewReason';
import { ReviewCardActions } from './ReviewCardActions';

const MAX_AGE_DAYS_WITHOUT_YEAR = 180;

function selectDateStyle(date: CalendarDate, today: CalendarDate): DateStyle {
  return countDaysBetween(date, today) > MAX_AGE_DAYS_WITHOUT_YEAR ? 'full' : 'monthDay';
}

function AmountPaid({ asset }: { asset: Asset }): ReactElement | null {
  const { formatPrice } = useFormatters();
  const { unitPriceMinor, quantity, currency } = asset;

  if (unitPriceMinor === null) {
    return null;
  }
  return (
    <View>
      <Text variant="bodyStrong" align="right" isTabular>
        {formatPrice({ amountMinor: calculateAmountPaid({ unitPriceMinor, quantity }), currency })}
      </Text>
      {quantity > 1 && (
        <Text variant="caption" color="textSecondary" align="right" isTabular>
          {quantity} × {formatPrice({ amountMinor: unitPriceMinor, currency })}
        </Text>
      )}
    </View>
  );
}

type ReviewCardProps = {
  asset: Asset;
  purchaseById: ReadonlyMap<string, Purchase>;
  today: CalendarDate;
};

function UnmemoizedReviewCard({ asset, purchaseById, today }: ReviewCardProps): ReactElement {
  const styles = useStyles();
  const formatters = useFormatters();
  const purchase = purchaseById.get(asset.purchaseId);
  const similarPurchase =
    purchase && asset.reviewReason === 'possible_duplicate'
      ? findSimilarPurchase(purchaseById.values(), purchase)
      : undefined;
  const { label, explanation } = describeReviewReason(
    asset.reviewReason,
    { source: purchase?.source, similarPurchase },
    formatters,
  );
  const subtitle = joinDetails(
    purchase?.merchant,
    asset.purchaseDate &&
      formatters.formatDate(asset.purchaseDate, selectDateStyle(asset.purchaseDate, today)),
    purchase && PURCHASE_SOURCE_LABELS[purchase.source],
  );

  return (
    <Card style={styles.card}>
      <CardHeader
        leading={<AssetThumbnail asset={asset} />}
        title={asset.name}
        subtitle={subtitle}
        trailing={<AmountPaid asset={asset} />}
      />
      <View style={styles.reason}>
        <Badge tone="warning" label={label} />
        {explanation !== undefined && (
          <Text variant="caption" color="textSecondary">
            {explanation}
          </Text>
        )}
      </View>
      <ReviewCardActions asset={asset} />
    </Card>
  );
}

export const ReviewCard = memo(UnmemoizedReviewCard);

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { marginTop: spacing.md },
  reason: { gap: 6, marginTop: -spacing.xs, marginLeft: TILE_SHAPES.medium.width + spacing.md },
}));
