import { formatValueChange, type ValueChange } from '@inventory/core';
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
  const texts = formatValueChange(change, useFormatters().locale);
  return (
    <BottomSheet
      {...sheetProps}
      title="Since last week"
      footer={<Button label="Done" variant="neutral" onPress={sheetProps.onClose} />}
    >
      <Card>
        <StatRow
          stats={[
            { label: 'A week ago', value: texts.startValue },
            { label: 'Today', value: texts.endValue },
            {
              label: 'Change',
              value: texts.totalChange,
              color: change.totalChangeMinor > 0 ? 'positive' : 'text',
            },
          ]}
        />
      </Card>
      <ListGroup>
        <ListRow
          icon={ShoppingBag}
          title="New purchases"
          subtitle="Bought in the last 7 days"
          value={texts.purchases}
        />
        <ListRow
          icon={Tag}
          title="Sold or removed"
          subtitle="What they were worth"
          value={texts.disposals}
        />
        <ListRow
          icon={ChartLine}
          title="Change in value"
          subtitle="Age, market prices and edits"
          value={texts.revaluation}
        />
      </ListGroup>
    </BottomSheet>
  );
}
