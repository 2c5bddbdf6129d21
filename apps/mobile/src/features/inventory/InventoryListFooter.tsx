import type { CalendarDate } from '@inventory/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ExchangeRateNote } from '../../components';
import { createThemedStyles } from '../../theme';
import { ImportSkeleton } from '../gmail/ImportSkeleton';

export function InventoryListFooter({ rateDate }: { rateDate: CalendarDate | null }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <ImportSkeleton />
      <View style={styles.note}>
        <ExchangeRateNote rateDate={rateDate} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ note: { marginTop: spacing.md } }));
