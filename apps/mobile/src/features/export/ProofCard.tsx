import { calculateProofCoverage, type PricedAsset, type ProofSources } from '@inventory/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, CardHeader, IconTile, ProgressBar, TextLink } from '../../components';
import { useFormatters } from '../../formatting';
import { useRootNavigation, type RootStackParamList } from '../../navigation';
import { useCurrencyConversion } from '../../sync';
import { createThemedStyles } from '../../theme';

type ProofCardProps = ProofSources & RootStackParamList['MissingProof'] & { assets: PricedAsset[] };

export function ProofCard({
  assets,
  purchaseById,
  attachmentsByParentId,
  scope,
  date,
}: ProofCardProps): ReactElement {
  const navigation = useRootNavigation();
  const styles = useStyles();
  const conversion = useCurrencyConversion();
  const { formatCount, formatPercent } = useFormatters();
  const { percent, assetsWithoutProof } = useMemo(
    () => calculateProofCoverage(assets, { purchaseById, attachmentsByParentId }, conversion),
    [assets, purchaseById, attachmentsByParentId, conversion],
  );
  const fraction = percent / 100;

  return (
    <Card>
      <CardHeader
        leading={<IconTile icon={ShieldCheck} size="medium" />}
        title={`${formatPercent(fraction)} of ${scope.type === 'all' ? 'your' : 'this'} value has proof`}
        subtitle="A receipt or an order number"
      />
      <ProgressBar fraction={fraction} accessibilityLabel="Value with proof" />
      {assetsWithoutProof.length > 0 && (
        <View style={styles.link}>
          <TextLink
            label={`Add proof for ${formatCount(assetsWithoutProof.length, 'item')}`}
            icon={ChevronRight}
            onPress={() => navigation.navigate('MissingProof', { scope, date })}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  // The link's touch target is taller than its text.
  link: { marginTop: -spacing.sm, marginBottom: -spacing.md },
}));
