import { IMPORT_FIELD_LABELS, type ImportField } from '@inventory/core';
import type { ReactElement } from 'react';
import { ListRow, OptionSheet, useSheet, type Option } from '../../../components';
import { assignColumn } from './assignColumn';
import { useDraftState } from './draftContext';

const NO_COLUMN_OPTION = { value: null, label: 'None' };

export function ColumnRow({ field }: { field: ImportField }): ReactElement {
  const { table, options, updateOptions } = useDraftState();
  const sheet = useSheet();
  const { mapping } = options;
  const columnOptions = table.columns.map(
    ({ header, sampleCell }, index): Option<number | null> => ({
      value: index,
      label: header,
      description: sampleCell || undefined,
    }),
  );
  const selectedOption = columnOptions.find(({ value }) => value === mapping[field]);
  // The name is required, so its column can be replaced but not removed.
  const sheetOptions =
    field === 'name'
      ? columnOptions
      : [NO_COLUMN_OPTION, ...columnOptions.filter(({ value }) => value !== mapping.name)];

  return (
    <>
      <ListRow
        title={IMPORT_FIELD_LABELS[field]}
        titleColor={selectedOption ? 'text' : 'textSecondary'}
        subtitle={selectedOption?.description}
        value={(selectedOption ?? NO_COLUMN_OPTION).label}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={IMPORT_FIELD_LABELS[field]}
        subtitle="Which column is it in?"
        options={sheetOptions}
        value={mapping[field] ?? null}
        onChange={(columnIndex) =>
          updateOptions({ mapping: assignColumn(mapping, field, columnIndex) })
        }
      />
    </>
  );
}
