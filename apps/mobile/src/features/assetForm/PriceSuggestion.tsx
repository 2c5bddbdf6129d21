import type { Money } from '@inventory/core';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components';
import { useFormatters } from '../../formatting';
import type { FormSectionProps } from './useAssetForm';

type PriceSuggestionProps = FormSectionProps & { price: Money };

/** Offers the market price while the price field is empty. */
export function PriceSuggestion({ form, price }: PriceSuggestionProps): ReactElement | null {
  const { formatAmountInput, formatPrice } = useFormatters();
  const unitPrice = useWatch({ control: form.control, name: 'unitPrice' });

  function acceptPrice(): void {
    form.setValue('currency', price.currency);
    form.setValue('unitPrice', formatAmountInput(price), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  if (unitPrice !== '') {
    return null;
  }
  return (
    <Banner
      tone="positive"
      icon={Tag}
      message={`These sell for about ${formatPrice(price)}`}
      action={{ label: 'Use it', onPress: acceptPrice }}
    />
  );
}
