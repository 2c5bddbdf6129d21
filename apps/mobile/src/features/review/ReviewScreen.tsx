import type { Asset, Purchase } from '@inventory/core';
import { FlashList } from '@shopify/flash-list';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  ButtonRow,
  EmptyState,
  NavigationHeader,
  Screen,
  Text,
  useListContentStyle,
} from '../../components';
import { useFormatters } from '../../formatting';
import { useRootNavigation } from '../../navigation';
import { useToday } from '../../session';
import { combineQueries, useAssets, usePurchaseById } from '../../sync';
import { createThemedStyles } from '../../theme';
import { QueryFallbackScreen } from '../sync/QueryFallbackScreen';
import { SyncBanners } from '../sync/SyncBanners';
import { BulkDecisionButton } from './BulkDecisionButton';
import { ReviewCard } from './ReviewCard';
import { isPossibleReturn, listReviewAssets } from './reviewQueue';

const HEADER = <NavigationHeader title="Review" />;

function ReviewListHeader({ assetCount }: { assetCount: number }): ReactElement {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.header}>
      <SyncBanners />
      <Text color="textSecondary" style={styles.introduction}>
        {assetCount === 1
          ? 'We weren’t sure about this one. It doesn’t count toward your total until you accept it.'
          : `We weren’t sure about these ${formatNumber(assetCount)}. They don’t count toward your total until you accept them.`}
      </Text>
    </View>
  );
}

type ReviewContentProps = { assets: readonly Asset[]; purchaseById: ReadonlyMap<string, Purchase> };

function ReviewContent({ assets, purchaseById }: ReviewContentProps): ReactElement {
  const navigation = useRootNavigation();
  const contentStyle = useListContentStyle();
  const today = useToday();
  const reviewAssets = useMemo(() => listReviewAssets(assets), [assets]);

  if (reviewAssets.length === 0) {
    return (
      <Screen header={HEADER}>
        <EmptyState
          icon={CheckCheck}
          title="All done"
          message="Nothing needs a look. Anything we’re unsure about will wait for you here."
        >
          <Button
            label="See your inventory"
            variant="tonal"
            onPress={() => navigation.popTo('Tabs', { screen: 'Inventory' })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const hasBulkActions = reviewAssets.filter((asset) => !isPossibleReturn(asset)).length > 1;
  const footer = hasBulkActions && (
    <ButtonRow>
      <BulkDecisionButton reviewAssets={reviewAssets} decision="discard" />
      <BulkDecisionButton reviewAssets={reviewAssets} decision="accept" />
    </ButtonRow>
  );
  return (
    <Screen header={HEADER} footer={footer} isScrollable={false}>
      <FlashList
        data={reviewAssets}
        keyExtractor={({ id }) => id}
        renderItem={({ item: asset }) => (
          <ReviewCard asset={asset} purchaseById={purchaseById} today={today} />
        )}
        ListHeaderComponent={<ReviewListHeader assetCount={reviewAssets.length} />}
        // The default would leave a card that Undo restores at the top outside the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

export function ReviewScreen(): ReactElement {
  const query = combineQueries({ assets: useAssets(), purchaseById: usePurchaseById() });

  if (query.status === 'success') {
    return <ReviewContent {...query.data} />;
  }
  return <QueryFallbackScreen title="Review" subject="the items to review" query={query} />;
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: spacing.sm },
  introduction: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
}));
