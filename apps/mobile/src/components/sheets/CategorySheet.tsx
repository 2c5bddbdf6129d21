import { CATEGORIES, CATEGORY_LABELS, type Category } from '@inventory/core';
import type { ReactElement } from 'react';
import { CategoryTile } from '../icons/CategoryTile';
import type { SheetVisibilityProps } from './BottomSheet';
import type { Option } from './OptionList';
import { OptionSheet } from './OptionSheet';

export const CATEGORY_OPTIONS: Option<Category>[] = CATEGORIES.map((category) => ({
  value: category,
  label: CATEGORY_LABELS[category],
  leading: <CategoryTile category={category} size="small" />,
}));

type CategorySheetProps = SheetVisibilityProps & {
  title: string;
  value?: Category;
  onChange: (category: Category) => void;
};

export function CategorySheet(props: CategorySheetProps): ReactElement {
  return <OptionSheet {...props} options={CATEGORY_OPTIONS} />;
}
