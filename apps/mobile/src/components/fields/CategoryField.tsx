import { CATEGORY_LABELS, type Category } from '@inventory/core';
import type { ReactElement } from 'react';
import { CategoryTile } from '../icons/CategoryTile';
import { CategorySheet } from '../sheets/CategorySheet';
import { useSheet } from '../sheets/useSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

export function CategoryField({
  value,
  onChange,
  ...fieldProps
}: FieldProps<Category>): ReactElement {
  const sheet = useSheet();
  return (
    <>
      <PickerField
        {...fieldProps}
        leading={<CategoryTile category={value} size="tiny" />}
        valueText={CATEGORY_LABELS[value]}
        onPress={sheet.open}
      />
      <CategorySheet {...sheet.props} title={fieldProps.label} value={value} onChange={onChange} />
    </>
  );
}
