import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { CategoryField } from '../../components';
import { ControlledField } from '../../forms';
import { useCategoryByNameKey } from '../../sync';
import type { AssetFormValues } from './assetFormValues';
import { selectSuggestedCategory } from './suggestions';
import type { FormSectionProps } from './useAssetForm';

type CategorySectionProps = FormSectionProps & { initialValues: AssetFormValues };

export function CategorySection({ form, initialValues }: CategorySectionProps): ReactElement {
  const { control, setValue } = form;
  const categoryByNameKey = useCategoryByNameKey().data;
  const [name, merchant, isCategorySelected] = useWatch({
    control,
    name: ['name', 'merchant', 'isCategorySelected'],
  });

  useEffect(() => {
    if (!isCategorySelected && categoryByNameKey) {
      const item = { name, merchant };
      setValue('category', selectSuggestedCategory(item, initialValues, categoryByNameKey));
    }
  }, [name, merchant, isCategorySelected, initialValues, categoryByNameKey, setValue]);

  return (
    <ControlledField
      form={form}
      name="category"
      render={(field) => (
        <CategoryField
          {...field}
          label="Category"
          onChange={(category) => {
            setValue('isCategorySelected', true);
            field.onChange(category);
          }}
        />
      )}
    />
  );
}
