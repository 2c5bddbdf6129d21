import type { ReactElement } from 'react';
import { TextField } from '../../components';
import { ControlledField } from '../../forms';
import type { FormSectionProps } from './useAssetForm';

type NameSectionProps = FormSectionProps & { autoFocus: boolean };

export function NameSection({ form, autoFocus }: NameSectionProps): ReactElement {
  return (
    <ControlledField
      form={form}
      name="name"
      render={(field) => (
        <TextField
          {...field}
          label="Name"
          placeholder="What is it?"
          autoFocus={autoFocus}
          onNext={() => form.setFocus('unitPrice')}
        />
      )}
    />
  );
}
