import { APPEARANCES, type Appearance } from '@inventory/core';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { ListRow, OptionSheet, useSheet } from '../../components';
import { useAccount } from '../../sync';
import { useUpdateSettings } from './useUpdateSettings';

const APPEARANCE_LABELS: Record<Appearance, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

const APPEARANCE_OPTIONS = APPEARANCES.map((value) => ({ value, label: APPEARANCE_LABELS[value] }));

export function AppearanceRow(): ReactElement {
  const { settings } = useAccount();
  const updateSettings = useUpdateSettings();
  const sheet = useSheet();
  return (
    <>
      <ListRow
        icon={SunMoon}
        title="Appearance"
        value={APPEARANCE_LABELS[settings.appearance]}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title="Appearance"
        options={APPEARANCE_OPTIONS}
        value={settings.appearance}
        onChange={(appearance) => updateSettings({ appearance })}
      />
    </>
  );
}
