import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { AssetFormValues } from './assetFormValues';
import { SuggestedCategoryField } from './SuggestedCategoryField';
import type { FormSectionProps } from './useAssetForm';

type CategorySectionProps = FormSectionProps & { initialValues: AssetFormValues };

export function CategorySection({ form, initialValues }: CategorySectionProps): ReactElement {
  const [name, merchant, category, isCategorySelected] = useWatch({
    control: form.control,
    name: ['name', 'merchant', 'category', 'isCategorySelected'],
  });
  return (
    <SuggestedCategoryField
      name={name}
      merchant={merchant}
      category={category}
      isCategorySelected={isCategorySelected}
      initialValues={initialValues}
      onChange={(newCategory, isSelected) => {
        form.setValue('isCategorySelected', isSelected);
        form.setValue('category', newCategory, { shouldDirty: isSelected });
      }}
    />
  );
}
