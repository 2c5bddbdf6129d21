import { createImportOptions, type ImportTable } from '@inventory/core';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { ListRow, OptionSheet, useSheet } from '../../../components';
import { useFormatters } from '../../../formatting';
import { useDraftState } from './draftContext';

function joinSheetNames({ sheetNames }: ImportTable): string {
  return sheetNames.join(', ');
}

/** Selects among the sheets of a file that has several. */
export function TableSelectorRow(): ReactElement {
  const { draft, table, options, updateOptions } = useDraftState();
  const { formatCount } = useFormatters();
  const sheet = useSheet();

  function selectTable(tableIndex: number): void {
    if (tableIndex !== options.tableIndex) {
      const { minimumItemPrice } = options;
      updateOptions({ ...createImportOptions(draft, tableIndex), minimumItemPrice });
    }
  }

  return (
    <>
      <ListRow icon={Layers} title="Sheets" subtitle={joinSheetNames(table)} onPress={sheet.open} />
      <OptionSheet
        {...sheet.props}
        title="Which sheets?"
        options={draft.tables.map((otherTable, index) => ({
          value: index,
          label: joinSheetNames(otherTable),
          description: formatCount(otherTable.rowCount, 'row'),
        }))}
        value={options.tableIndex}
        onChange={selectTable}
      />
    </>
  );
}
