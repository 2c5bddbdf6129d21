import { findSimilarPurchase, type ExtractionResult } from '@inventory/core';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components';
import { useFormatters } from '../../formatting';
import { usePurchaseById } from '../../sync';
import { getPrintedTotalMinor } from './receiptMutation';
import type { ReceiptForm } from './useReceiptForm';

type DuplicateWarningProps = { form: ReceiptForm; result: ExtractionResult };

export function DuplicateWarning({ form, result }: DuplicateWarningProps): ReactElement | null {
  const { formatDate } = useFormatters();
  const purchases = usePurchaseById().data?.values() ?? [];
  const [orderDate, currency] = useWatch({
    control: form.control,
    name: ['orderDate', 'currency'],
  });
  const totalMinor = getPrintedTotalMinor(result, currency);
  const duplicate = findSimilarPurchase(purchases, { totalMinor, currency, orderDate });

  if (!duplicate?.orderDate) {
    return null;
  }
  const purchaseText = duplicate.merchant ? `A purchase from ${duplicate.merchant}` : 'A purchase';
  return (
    <Banner
      tone="warning"
      icon={Copy}
      message={`You may have added this already. ${purchaseText} on ${formatDate(duplicate.orderDate)} has the same total.`}
    />
  );
}
