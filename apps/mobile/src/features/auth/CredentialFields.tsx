import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@inventory/core';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { TextField } from '../../components';
import { ControlledField, emailTextSchema, newPasswordSchema, type SchemaForm } from '../../forms';

export type CredentialValues = { email: string; password: string };

export const existingCredentialsSchema = Joi.object<CredentialValues>({
  email: emailTextSchema,
  password: Joi.string()
    .max(MAX_PASSWORD_LENGTH)
    .messages({ 'string.empty': 'Enter your password.' }),
});

export const newCredentialsSchema = existingCredentialsSchema.keys({ password: newPasswordSchema });

type CredentialFieldsProps = {
  form: SchemaForm<CredentialValues>;
  passwordLabel: string;
  isNewPassword: boolean;
  onSubmit: () => void;
};

export function CredentialFields({
  form,
  passwordLabel,
  isNewPassword,
  onSubmit,
}: CredentialFieldsProps): ReactElement {
  return (
    <>
      <ControlledField
        form={form}
        name="email"
        render={(field) => (
          <TextField
            {...field}
            label="Email"
            type="email"
            placeholder="name@example.com"
            onNext={() => form.setFocus('password')}
          />
        )}
      />
      <ControlledField
        form={form}
        name="password"
        render={(field) => (
          <TextField
            {...field}
            label={passwordLabel}
            type={isNewPassword ? 'newPassword' : 'password'}
            placeholder={isNewPassword ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
            onSubmitEditing={onSubmit}
          />
        )}
      />
    </>
  );
}
