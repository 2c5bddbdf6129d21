import type { ValueChange } from '@inventory/core';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import {
  BottomSheet,
  Button,
  Card,
  ListGroup,
  ListRow,
  StatRow,
  type SheetVisibilityProps,
} from '../../components';
import { useFormatters } from '../../formatting';

type WeeklyChangeSheetProps = SheetVisibilityProps & { change: ValueChange };

export function WeeklyChangeSheet({ change, ...sheetProps }: WeeklyChangeSheetProps): ReactElement {
  const { formatEstimate, formatSignedEstimate } = useFormatters();
  const { endValue, totalChangeMinor } = change;
  const { currency } = endValue;
  const baselineValue = { amountMinor: endValue.amountMinor - totalChangeMinor, currency };

  function formatChange(amountMinor: number): string {
    return formatSignedEstimate({ amountMinor, currency });
  }

  return (
    <BottomSheet
      {...sheetProps}
      title="Since last week"
      footer={<Button label="Done" variant="neutral" onPress={sheetProps.onClose} />}
    >
      <Card>
        <StatRow
          stats={[
            { label: 'A week ago', value: formatEstimate(baselineValue) },
            { label: 'Today', value: formatEstimate(endValue) },
            {
              label: 'Change',
              value: formatChange(totalChangeMinor),
              color: totalChangeMinor > 0 ? 'positive' : 'text',
            },
          ]}
        />
      </Card>
      <ListGroup>
        <ListRow
          icon={ShoppingBag}
          title="New purchases"
          subtitle="Bought in the last 7 days"
          value={formatChange(change.purchasesMinor)}
        />
        <ListRow
          icon={Tag}
          title="Sold or removed"
          subtitle="What they were worth"
          value={formatChange(change.disposalsMinor)}
        />
        <ListRow
          icon={ChartLine}
          title="Change in value"
          subtitle="Age, market prices and edits"
          value={formatChange(change.revaluationMinor)}
        />
      </ListGroup>
    </BottomSheet>
  );
}
