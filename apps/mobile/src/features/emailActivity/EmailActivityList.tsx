import {
  EMAIL_ACTIVITY_RETENTION_DAYS,
  MAX_EMAIL_ACTIVITY_ENTRIES,
  type EmailActivityEntry,
} from '@inventory/core';
import { FlashList } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Banner,
  Footnote,
  GroupLabel,
  IconTile,
  ItemRow,
  useListContentStyle,
  useRefreshControl,
  useSheet,
} from '../../components';
import { useFormatters } from '../../formatting';
import { createThemedStyles } from '../../theme';
import { createActivityListItems, type ActivityListItem } from './activityListItems';
import { describeOutcome, getSenderName } from './describeOutcome';
import { EmailActivitySheet } from './EmailActivitySheet';
import { ICON_BY_OUTCOME } from './outcomeIcons';

type EmailActivityListProps = {
  entries: readonly EmailActivityEntry[];
  /** Says why `entries` can be out of date. */
  notice: string | null;
  onRefresh: () => Promise<unknown>;
};

export function EmailActivityList({
  entries,
  notice,
  onRefresh,
}: EmailActivityListProps): ReactElement {
  const styles = useStyles();
  const formatters = useFormatters();
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  const listItems = useMemo(() => createActivityListItems(entries, 'system'), [entries]);
  const sheet = useSheet();
  const [selectedEntryId, setSelectedEntryId] = useState<string>();
  const selectedEntry = entries.find(({ id }) => id === selectedEntryId);

  function renderItem({ item }: { item: ActivityListItem }): ReactElement {
    if (item.type === 'day') {
      return <GroupLabel title={formatters.formatRelativeDate(item.date)} isInList />;
    }
    const { entry, isFirst, isLast } = item;
    return (
      <ItemRow
        leading={<IconTile {...ICON_BY_OUTCOME[entry.outcome]} size="small" />}
        name={getSenderName(entry)}
        subtitle={describeOutcome(entry, formatters).summary}
        amountCaption={formatters.formatTime(entry.receivedAt)}
        isFirst={isFirst}
        isLast={isLast}
        onPress={() => {
          setSelectedEntryId(entry.id);
          sheet.open();
        }}
      />
    );
  }

  return (
    <>
      <FlashList
        data={listItems}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        // By default a new email would be inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        ListHeaderComponent={notice === null ? null : <Banner icon={CloudOff} message={notice} />}
        ListFooterComponent={
          <View style={styles.footer}>
            <Footnote>
              Up to {MAX_EMAIL_ACTIVITY_ENTRIES} emails read in the last{' '}
              {EMAIL_ACTIVITY_RETENTION_DAYS} days. We don’t keep their subjects or text.
            </Footnote>
          </View>
        }
      />
      {selectedEntry && <EmailActivitySheet {...sheet.props} entry={selectedEntry} />}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ footer: { paddingTop: spacing.md } }));
