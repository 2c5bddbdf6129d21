import { useMemo } from 'react';
import { useAssets } from '../../sync';
import { rankEntries } from './suggestions';

const COMMON_ROOMS = ['Living room', 'Kitchen', 'Bedroom', 'Office', 'Garage'];

/** Returns the user's rooms, most used first, together with a few common ones. */
export function useRoomSuggestions(): string[] {
  const assets = useAssets().data;
  return useMemo(
    () => rankEntries([...(assets ?? []).map(({ room }) => room), ...COMMON_ROOMS]),
    [assets],
  );
}
