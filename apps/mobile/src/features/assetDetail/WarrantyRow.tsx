import type { CalendarDate } from '@inventory/core';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactElement } from 'react';
import { Badge, DetailRow } from '../../components';
import { useFormatters } from '../../formatting';

type WarrantyRowProps = { endDate: CalendarDate; today: CalendarDate };

export function WarrantyRow({ endDate, today }: WarrantyRowProps): ReactElement {
  const dateText = useFormatters().formatDate(endDate);
  const badge =
    endDate >= today ? (
      <Badge icon={ShieldCheck} tone="positive" label={`Until ${dateText}`} />
    ) : (
      <Badge icon={ShieldOff} label={`Ended ${dateText}`} />
    );
  return <DetailRow label="Warranty" trailing={badge} />;
}
