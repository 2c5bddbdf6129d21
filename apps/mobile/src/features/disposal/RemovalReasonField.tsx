import { REMOVAL_REASON_LABELS, REMOVAL_REASONS, type RemovalReason } from '@inventory/core';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { Field, ListGroup, ListRow } from '../../components';
import { ICON_BY_REMOVAL_REASON } from './removalIcons';

export const removalReasonSchema = Joi.valid(...REMOVAL_REASONS).messages({
  'any.only': 'Choose what happened.',
});

type RemovalReasonFieldProps = {
  value: RemovalReason | null;
  error: string | undefined;
  onChange: (reason: RemovalReason) => void;
};

export function RemovalReasonField({
  value,
  error,
  onChange,
}: RemovalReasonFieldProps): ReactElement {
  return (
    <Field error={error}>
      <ListGroup>
        {REMOVAL_REASONS.map((reason) => (
          <ListRow
            key={reason}
            icon={ICON_BY_REMOVAL_REASON[reason]}
            iconTone={reason === value ? 'positive' : 'neutral'}
            title={REMOVAL_REASON_LABELS[reason]}
            accessory="radio"
            isChecked={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </ListGroup>
    </Field>
  );
}
