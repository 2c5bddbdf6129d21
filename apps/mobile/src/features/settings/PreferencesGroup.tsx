import type { ReactElement } from 'react';
import { GroupLabel, ListGroup } from '../../components';
import { RecapSettingsRows } from '../recap/RecapSettingsRows';
import { AppearanceRow } from './AppearanceRow';
import { HomeCurrencyRow } from './HomeCurrencyRow';

export function PreferencesGroup(): ReactElement {
  return (
    <>
      <GroupLabel title="Preferences" />
      <ListGroup>
        <RecapSettingsRows />
        <HomeCurrencyRow />
        <AppearanceRow />
      </ListGroup>
    </>
  );
}
