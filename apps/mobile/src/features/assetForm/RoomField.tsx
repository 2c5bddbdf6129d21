import { useMemo, type ReactElement } from 'react';
import { TextField } from '../../components';
import { ControlledField } from '../../forms';
import { useAssets } from '../../sync';
import { rankEntries } from './suggestions';
import type { FormSectionProps } from './useAssetForm';

const COMMON_ROOMS = ['Living room', 'Kitchen', 'Bedroom', 'Office', 'Garage'];

type RoomFieldProps = FormSectionProps & { autoFocus?: boolean; onNext?: () => void };

export function RoomField({ form, ...inputProps }: RoomFieldProps): ReactElement {
  const assets = useAssets().data;
  const rooms = useMemo(
    () => rankEntries([...(assets ?? []).map(({ room }) => room), ...COMMON_ROOMS]),
    [assets],
  );
  return (
    <ControlledField
      form={form}
      name="room"
      render={(field) => <TextField {...field} label="Room" suggestions={rooms} {...inputProps} />}
    />
  );
}
