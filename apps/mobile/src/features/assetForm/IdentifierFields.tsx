import type { ReactElement } from 'react';
import { FieldRow, TextField } from '../../components';
import { ControlledField } from '../../forms';
import type { FormSectionProps } from './useAssetForm';

export function IdentifierFields({ form }: FormSectionProps): ReactElement {
  return (
    <>
      <FieldRow>
        <ControlledField
          form={form}
          name="brand"
          render={(field) => (
            <TextField
              {...field}
              label="Brand"
              autoCapitalize="words"
              onNext={() => form.setFocus('modelNumber')}
            />
          )}
        />
        <ControlledField
          form={form}
          name="modelNumber"
          render={(field) => (
            <TextField
              {...field}
              label="Model"
              type="identifier"
              onNext={() => form.setFocus('serialNumber')}
            />
          )}
        />
      </FieldRow>
      <ControlledField
        form={form}
        name="serialNumber"
        render={(field) => (
          <TextField
            {...field}
            label="Serial number"
            type="identifier"
            onNext={() => form.setFocus('transactionId')}
          />
        )}
      />
      <ControlledField
        form={form}
        name="transactionId"
        render={(field) => (
          <TextField
            {...field}
            label="Transaction ID"
            type="identifier"
            placeholder="Order or receipt number"
          />
        )}
      />
    </>
  );
}
