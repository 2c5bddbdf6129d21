import {
  calculateAmountPaid,
  convertCurrency,
  hasProof,
  selectExportAssets,
  type CurrencyConversion,
  type PricedAsset,
} from '@inventory/core';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, type ReactElement } from 'react';
import { EmptyState, NavigationHeader, Screen, Text } from '../../components';
import type { RootScreenProps, RootStackParamList } from '../../navigation';
import { useCurrencyConversion } from '../../sync';
import { createThemedStyles } from '../../theme';
import { AssetPriceList } from '../assetRows/AssetPriceList';
import { ExportDataLoader, type ExportData } from './ExportDataLoader';

const TITLE = 'Add proof';

/** Most expensive first. An amount with no exchange rate is last. */
function sortByAmountPaid(
  assets: PricedAsset[],
  { homeCurrency, exchangeRates }: CurrencyConversion,
): PricedAsset[] {
  return assets
    .map((asset) => {
      const amountPaid = { amountMinor: calculateAmountPaid(asset), currency: asset.currency };
      return { asset, paidMinor: convertCurrency(amountPaid, homeCurrency, exchangeRates) ?? 0 };
    })
    .sort((first, second) => second.paidMinor - first.paidMinor)
    .map(({ asset }) => asset);
}

function MissingProofList({
  assets,
  purchaseById,
  attachmentsByParentId,
  scope,
  date,
}: ExportData & RootStackParamList['MissingProof']): ReactElement {
  const styles = useStyles();
  const conversion = useCurrencyConversion();
  const unprovenAssets = useMemo(() => {
    const sources = { purchaseById, attachmentsByParentId };
    const exportAssets = selectExportAssets(assets, scope, date);
    return sortByAmountPaid(
      exportAssets.filter((asset) => !hasProof(asset, sources)),
      conversion,
    );
  }, [assets, purchaseById, attachmentsByParentId, scope, date, conversion]);
  const header = <NavigationHeader title={TITLE} />;

  if (unprovenAssets.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={ShieldCheck}
          title="Everything has proof"
          message="Each of these items has a receipt or an order number."
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <AssetPriceList
        assets={unprovenAssets}
        purchaseById={purchaseById}
        header={
          <Text color="textSecondary" style={styles.introduction}>
            Open an item to add its receipt or order number. The most expensive come first.
          </Text>
        }
      />
    </Screen>
  );
}

export function MissingProofScreen({ route }: RootScreenProps<'MissingProof'>): ReactElement {
  return (
    <ExportDataLoader title={TITLE}>
      {(data) => <MissingProofList {...data} {...route.params} />}
    </ExportDataLoader>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  introduction: { margin: spacing.xs, marginBottom: spacing.md },
}));
