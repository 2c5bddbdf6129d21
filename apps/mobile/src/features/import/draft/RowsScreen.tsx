import type { ImportRow } from '@inventory/core';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Banner,
  Button,
  ButtonRow,
  Footnote,
  NavigationHeader,
  Screen,
  useListContentStyle,
} from '../../../components';
import { useFormatters } from '../../../formatting';
import { createThemedStyles } from '../../../theme';
import { useDraftState, type DraftScreenProps } from './draftContext';
import { DESCRIPTION_BY_OUTCOME } from './outcomeDescriptions';
import { PreviewRow } from './PreviewRow';

type SelectionButtonsProps = { rows: readonly ImportRow[]; onDone: () => void };

function SelectionButtons({ rows, onDone }: SelectionButtonsProps): ReactElement {
  const { options, updateOptions } = useDraftState();
  const isEveryRowIncluded = options.includedRowIndexes.length >= rows.length;
  const includedRowIndexes = isEveryRowIncluded ? [] : rows.map(({ rowIndex }) => rowIndex);
  return (
    <ButtonRow>
      <Button
        label={isEveryRowIncluded ? 'Clear' : 'Select all'}
        variant="neutral"
        onPress={() => updateOptions({ includedRowIndexes })}
      />
      <Button label="Done" onPress={onDone} />
    </ButtonRow>
  );
}

export function RowsScreen({ navigation, route }: DraftScreenProps<'ImportRows'>): ReactElement {
  const { outcome, group } = route.params;
  const { rows, rowCount } = group;
  const styles = useStyles();
  const contentStyle = useListContentStyle();
  const { formatNumber } = useFormatters();
  const { options, updateOptions } = useDraftState();
  const includedIndexes = useMemo(
    () => new Set(options.includedRowIndexes),
    [options.includedRowIndexes],
  );
  const { icon, tone, title, explanation } = DESCRIPTION_BY_OUTCOME[outcome];
  const isSelectable = outcome === 'not_physical';

  function toggleRow({ rowIndex }: ImportRow): void {
    const otherIndexes = options.includedRowIndexes.filter((index) => index !== rowIndex);
    updateOptions({
      includedRowIndexes: includedIndexes.has(rowIndex)
        ? otherIndexes
        : [...otherIndexes, rowIndex],
    });
  }

  return (
    <Screen
      header={<NavigationHeader title={title} />}
      footer={isSelectable && <SelectionButtons rows={rows} onDone={() => navigation.goBack()} />}
      isScrollable={false}
    >
      <FlashList
        data={rows}
        keyExtractor={({ rowIndex }) => String(rowIndex)}
        renderItem={({ item: row, index }) => (
          <PreviewRow
            row={row}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            isChecked={isSelectable ? includedIndexes.has(row.rowIndex) : undefined}
            onPress={isSelectable ? () => toggleRow(row) : undefined}
          />
        )}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <Banner icon={icon} tone={tone} message={explanation} />
          </View>
        }
        ListFooterComponent={
          rowCount > rows.length ? (
            <View style={styles.footer}>
              <Footnote>And {formatNumber(rowCount - rows.length)} more.</Footnote>
            </View>
          ) : null
        }
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
}));
