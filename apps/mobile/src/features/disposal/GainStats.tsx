import type { Money } from '@inventory/core';
import type { ReactElement } from 'react';
import { StatRow } from '../../components';
import { getGainColor, useFormatters } from '../../formatting';

export function GainStats({ paid, gain }: { paid: Money; gain: Money }): ReactElement {
  const { formatPrice, formatSignedPrice } = useFormatters();
  const gainColor = getGainColor(gain.amountMinor);
  return (
    <StatRow
      stats={[
        { label: 'You paid', value: formatPrice(paid) },
        { label: 'Gain or loss', value: formatSignedPrice(gain), color: gainColor },
      ]}
    />
  );
}
