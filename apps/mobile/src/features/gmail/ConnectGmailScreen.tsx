import type { GmailImportPeriod } from '@inventory/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Footnote, GroupLabel, NavigationHeader, Screen, SegmentedControl } from '../../components';
import { useAccount } from '../../sync';
import { createThemedStyles } from '../../theme';
import { OnlineButton } from '../online/OnlineButton';
import { GmailDisclosure } from './GmailDisclosure';
import { GmailUnavailableState } from './GmailUnavailableState';
import { useGmailAuthorization } from './useGmailAuthorization';

const IMPORT_PERIOD_OPTIONS: { value: GmailImportPeriod; label: string }[] = [
  { value: 'one_year', label: '1 year' },
  { value: 'three_years', label: '3 years' },
  { value: 'everything', label: 'Everything' },
];

/** Google requires a disclosure with an explicit acceptance directly before its consent page. */
export function ConnectGmailScreen(): ReactElement {
  const styles = useStyles();
  const { gmail } = useAccount();
  const { startAuthorization, isPending } = useGmailAuthorization();
  const [importPeriod, setImportPeriod] = useState<GmailImportPeriod>('one_year');
  const header = (
    <NavigationHeader title={gmail.status === 'error' ? 'Reconnect Gmail' : 'Connect Gmail'} />
  );

  if (gmail.status === 'unavailable') {
    return (
      <Screen header={header}>
        <GmailUnavailableState />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <GmailDisclosure />
      <GroupLabel title="How far back should we look?" />
      <SegmentedControl
        options={IMPORT_PERIOD_OPTIONS}
        value={importPeriod}
        onChange={setImportPeriod}
      />
      {/* Not a fixed footer, so that the whole disclosure precedes it on a small phone too. */}
      <View style={styles.acceptance}>
        <Footnote align="center">Next, you’ll choose your Google account.</Footnote>
        <OnlineButton
          label="Agree and connect"
          isLoading={isPending}
          onPress={() => startAuthorization({ importPeriod })}
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  acceptance: { gap: spacing.md, marginTop: 'auto', paddingTop: spacing.sm },
}));
