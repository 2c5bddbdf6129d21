import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useFormatters } from '../../formatting';
import type { Reconciliation } from './reconcileRows';

const SHORTFALL_ADVICE = {
  subtotal: 'One may be missing or misread.',
  total: 'That may be tax, or one may be missing.',
};

export function ReconciliationBanner({
  printedField,
  printedAmount,
  differenceMinor,
}: Reconciliation): ReactElement {
  const { formatPrice } = useFormatters();
  const printedText = formatPrice(printedAmount);

  if (differenceMinor === 0) {
    return (
      <Banner
        tone="positive"
        icon={BadgeCheck}
        message={`Matches the receipt’s ${printedField}`}
        value={printedText}
      />
    );
  }
  const difference = formatPrice({ ...printedAmount, amountMinor: Math.abs(differenceMinor) });
  const comparison = differenceMinor > 0 ? 'more' : 'less';
  const advice =
    differenceMinor > 0 ? 'Check the prices and quantities.' : SHORTFALL_ADVICE[printedField];
  return (
    <Banner
      tone="warning"
      icon={CircleAlert}
      message={`These items add up to ${difference} ${comparison} than the receipt’s ${printedField} of ${printedText}. ${advice}`}
    />
  );
}
