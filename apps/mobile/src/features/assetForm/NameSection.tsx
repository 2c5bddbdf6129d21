import type { ReactElement } from 'react';
import { TextField } from '../../components';
import { ControlledField } from '../../forms';
import type { FormSectionProps } from './useAssetForm';

export function NameSection({ form }: FormSectionProps): ReactElement {
  return (
    <ControlledField
      form={form}
      name="name"
      render={(field) => (
        <TextField
          {...field}
          label="Name"
          placeholder="What is it?"
          autoFocus={form.formState.defaultValues?.name === ''}
          onNext={() => form.setFocus('unitPrice')}
        />
      )}
    />
  );
}
