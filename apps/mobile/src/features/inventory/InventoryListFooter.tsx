import type { CalendarDate } from '@inventory/core';
import type { ReactElement } from 'react';
import { MoneyTotalNote } from '../../components';
import { createThemedStyles } from '../../theme';
import { ImportSkeleton } from '../gmail/ImportSkeleton';

export function InventoryListFooter({ rateDate }: { rateDate: CalendarDate | null }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <ImportSkeleton />
      <MoneyTotalNote total={{ unconverted: [], rateDate }} align="center" style={styles.note} />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ note: { marginTop: spacing.md } }));
