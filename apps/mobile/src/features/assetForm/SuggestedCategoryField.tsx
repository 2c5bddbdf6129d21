import type { Category } from '@inventory/core';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { CategoryField } from '../../components';
import { useCategoryByNameKey } from '../../sync';
import type { AssetFormValues } from './assetFormValues';
import { selectSuggestedCategory } from './suggestions';

type SuggestedCategoryFieldProps = Pick<
  AssetFormValues,
  'name' | 'merchant' | 'category' | 'isCategorySelected'
> & {
  initialValues: Pick<AssetFormValues, 'name' | 'category'>;
  /** `isSelected` is true for the user's choice and false for a suggestion. */
  onChange: (category: Category, isSelected: boolean) => void;
};

/** Follows the suggestion for `name` and `merchant` until the user selects a category. */
export function SuggestedCategoryField({
  name,
  merchant,
  category,
  isCategorySelected,
  initialValues,
  onChange,
}: SuggestedCategoryFieldProps): ReactElement {
  const categoryByNameKey = useCategoryByNameKey().data;

  const applySuggestion = useEffectEvent(() => {
    if (!isCategorySelected && categoryByNameKey) {
      onChange(
        selectSuggestedCategory({ name, merchant }, initialValues, categoryByNameKey),
        false,
      );
    }
  });
  useEffect(() => applySuggestion(), [name, merchant, categoryByNameKey]);

  return (
    <CategoryField
      label="Category"
      value={category}
      onChange={(selectedCategory) => onChange(selectedCategory, true)}
    />
  );
}
