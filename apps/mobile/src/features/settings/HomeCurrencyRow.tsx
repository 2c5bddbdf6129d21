import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { CurrencySheet, ListRow, useSheet } from '../../components';
import { useAccount } from '../../sync';
import { useUpdateSettings } from './useUpdateSettings';

export function HomeCurrencyRow(): ReactElement {
  const { settings } = useAccount();
  const updateSettings = useUpdateSettings();
  const sheet = useSheet();
  return (
    <>
      <ListRow
        icon={Coins}
        title="Home currency"
        value={settings.homeCurrency}
        onPress={sheet.open}
      />
      <CurrencySheet
        {...sheet.props}
        title="Home currency"
        value={settings.homeCurrency}
        onChange={(homeCurrency) => updateSettings({ homeCurrency })}
      />
    </>
  );
}
