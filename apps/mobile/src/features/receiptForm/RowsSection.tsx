import type { ExtractionResult } from '@inventory/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Footnote, ListGroup, ListRow, SectionHeader, useSheet } from '../../components';
import { useFormatters } from '../../formatting';
import { ReceiptItemRow } from './ReceiptItemRow';
import { EMPTY_ROW, type ReceiptRow } from './receiptRows';
import { ReceiptRowSheet } from './ReceiptRowSheet';
import { reconcileRows } from './reconcileRows';
import { ReconciliationBanner } from './ReconciliationBanner';
import type { ReceiptForm } from './useReceiptForm';

type RowsSectionProps = { form: ReceiptForm; result: ExtractionResult | undefined };

export function RowsSection({ form, result }: RowsSectionProps): ReactElement {
  const { formatCount } = useFormatters();
  const { value: rows, onChange } = useController({ control: form.control, name: 'rows' }).field;
  const currency = useWatch({ control: form.control, name: 'currency' });
  const sheet = useSheet();
  const [editor, setEditor] = useState({ rowIndex: 0, openCount: 0 });
  const reconciliation = result && reconcileRows(rows, currency, result);
  const countText = formatCount(rows.length, 'item');

  /** An index past the end adds a row. Rows are never removed, so an index identifies one. */
  function saveRow(rowIndex: number, row: ReceiptRow): void {
    onChange([...rows.slice(0, rowIndex), row, ...rows.slice(rowIndex + 1)]);
  }

  function editRow(rowIndex: number): void {
    setEditor({ rowIndex, openCount: editor.openCount + 1 });
    sheet.open();
  }

  return (
    <>
      {rows.length === 0 ? (
        <>
          <SectionHeader title="What did you buy?" />
          <ListGroup>
            <ListRow
              icon={Plus}
              title="Add item"
              titleColor="primary"
              accessory="none"
              isLarge
              onPress={() => editRow(0)}
            />
          </ListGroup>
        </>
      ) : (
        <>
          <SectionHeader
            title={rows.length === result?.items.length ? `${countText} found` : countText}
            action={{ label: 'Add item', onPress: () => editRow(rows.length) }}
          />
          <ListGroup>
            {rows.map((row, rowIndex) => (
              <ReceiptItemRow
                key={rowIndex}
                row={row}
                currency={currency}
                onToggle={() => saveRow(rowIndex, { ...row, isIncluded: !row.isIncluded })}
                onPress={() => editRow(rowIndex)}
              />
            ))}
          </ListGroup>
          {reconciliation && <ReconciliationBanner {...reconciliation} />}
          <Footnote>Tap an item to change it. Untick anything you don’t want to track.</Footnote>
        </>
      )}
      <ReceiptRowSheet
        key={editor.openCount}
        {...sheet.props}
        row={rows[editor.rowIndex] ?? EMPTY_ROW}
        merchant={form.getValues('merchant')}
        currency={currency}
        onSave={(row) => saveRow(editor.rowIndex, row)}
      />
    </>
  );
}
