import type { ReactElement } from 'react';
import { TextField } from '../../components';
import { ControlledField } from '../../forms';
import type { FormSectionProps } from './useAssetForm';
import { useRoomSuggestions } from './useRoomSuggestions';

type RoomFieldProps = FormSectionProps & { autoFocus?: boolean; onNext?: () => void };

export function RoomField({ form, ...inputProps }: RoomFieldProps): ReactElement {
  const rooms = useRoomSuggestions();
  return (
    <ControlledField
      form={form}
      name="room"
      render={(field) => (
        <TextField
          {...field}
          label="Room"
          placeholder="Optional"
          suggestions={rooms}
          {...inputProps}
        />
      )}
    />
  );
}
