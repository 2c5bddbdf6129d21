import {
  calculateAssetValue,
  CATEGORY_LABELS,
  CONDITION_LABELS,
  formatDate,
  formatPrice,
  getUnitReplacementCost,
  isLossReason,
  isRemovedAsset,
  REMOVAL_REASON_LABELS,
  type PricedAsset,
} from '@inventory/core';
import type { ClaimItem, ClaimReceipt } from '../claim';
import type { AmountKind } from './amountColumns';
import { getReceiptTitle } from './receiptPages';
import type { ReportContext } from './reportContext';
import { formatAge, joinParts } from './reportText';
import { TEXT_STYLES } from './reportTheme';
import type { Paragraph } from './typesetter';

function describePurchase({ asset, purchase, age }: ClaimItem, locale: string): string {
  if (asset.isPurchaseDateEstimated) {
    const dateText = `${formatDate(asset.purchaseDate, locale, 'year')} (approximate)`;
    return joinParts(purchase.merchant, dateText, `Age about ${formatAge(age)}`);
  }
  const dateText = formatDate(asset.purchaseDate, locale);
  return joinParts(purchase.merchant, dateText, `Age ${formatAge(age)}`);
}

function describeIdentity({ brand, modelNumber, serialNumber }: PricedAsset): string {
  return joinParts(
    brand,
    modelNumber && `Model ${modelNumber}`,
    serialNumber && `Serial no. ${serialNumber}`,
  );
}

function describeState({ claim, locale }: ReportContext, asset: PricedAsset): string {
  return joinParts(
    claim.request.grouping === 'room' ? CATEGORY_LABELS[asset.category] : asset.room,
    asset.condition && `${CONDITION_LABELS[asset.condition]} condition`,
    isRemovedAsset(asset) &&
      isLossReason(asset.removalReason) &&
      `${REMOVAL_REASON_LABELS[asset.removalReason]} ${formatDate(asset.removalDate, locale)}`,
  );
}

function describeProof({ purchase, hasProof }: ClaimItem, receipts: ClaimReceipt[]): Paragraph {
  if (!hasProof) {
    return { text: 'No receipt or transaction ID', style: TEXT_STYLES.warning };
  }
  const receiptTitles = receipts.map(getReceiptTitle);
  const { transactionId } = purchase;
  return {
    text: joinParts(...receiptTitles, transactionId && `Transaction ID ${transactionId}`),
    style: TEXT_STYLES.proof,
    destination: receiptTitles[0],
  };
}

/** @param receipts - The receipts of the item's purchase. */
export function describeItem(
  context: ReportContext,
  item: ClaimItem,
  receipts: ClaimReceipt[],
): Paragraph[] {
  const { asset, itemNumber } = item;
  return [
    { text: `${itemNumber}. ${asset.name}`, style: TEXT_STYLES.bodyStrong },
    { text: describeIdentity(asset), style: TEXT_STYLES.caption },
    { text: describePurchase(item, context.locale), style: TEXT_STYLES.caption },
    { text: describeState(context, asset), style: TEXT_STYLES.caption },
    describeProof(item, receipts),
  ];
}

/** Returns the amount for the whole quantity, in the currency in which the item was bought. */
export function describeItemAmount(
  { claim, locale }: ReportContext,
  asset: PricedAsset,
  kind: AmountKind,
): Paragraph[] {
  const { currency, quantity } = asset;
  const formatAmount = (amountMinor: number): string =>
    formatPrice({ amountMinor, currency }, locale);
  const unitAmountMinor = {
    paid: asset.unitPriceMinor,
    replacement: getUnitReplacementCost(asset),
    estimate: calculateAssetValue(asset, claim.date).unitValueMinor,
  }[kind];
  const isPricePaid = kind === 'replacement' && asset.replacementCostMinor === null;
  const style = kind === 'replacement' ? TEXT_STYLES.bodyStrong : TEXT_STYLES.body;
  const unitText = quantity > 1 ? `${quantity} × ${formatAmount(unitAmountMinor)}` : '';
  return [
    { text: formatAmount(unitAmountMinor * quantity), style, isAmount: true },
    { text: unitText, style: TEXT_STYLES.caption, isAmount: true },
    { text: isPricePaid ? 'as paid' : '', style: TEXT_STYLES.caption },
  ];
}
