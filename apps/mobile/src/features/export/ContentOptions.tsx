import {
  getScopeLabel,
  listLossDates,
  listScopeAssets,
  type Asset,
  type CalendarDate,
  type ExportGrouping,
  type ExportRequest,
  type ExportScope,
} from '@inventory/core';
import { useMemo, type ReactElement } from 'react';
import {
  DateSheet,
  DetailRow,
  Footnote,
  GroupLabel,
  ListGroup,
  ListRow,
  OptionSheet,
  useSheet,
} from '../../components';
import { joinDetails, useFormatters } from '../../formatting';
import { LossDateSheet } from './LossDateSheet';
import { ScopeSheet } from './ScopeSheet';

const GROUPING_OPTIONS: { value: ExportGrouping; label: string }[] = [
  { value: 'room', label: 'Room' },
  { value: 'category', label: 'Category' },
];

type ContentOptionsProps = {
  assets: readonly Asset[];
  /** The number of assets that `request` selects. */
  itemCount: number;
  today: CalendarDate;
  request: ExportRequest;
  onChange: (changes: Partial<ExportRequest>) => void;
};

/** Returns `preferredDate` if an asset was lost on it, and otherwise the date of the latest loss. */
function selectLossDate(
  assets: readonly Asset[],
  preferredDate: CalendarDate | null,
): CalendarDate | null {
  const lossDates = listLossDates(assets);
  return lossDates.find((date) => date === preferredDate) ?? lossDates[0] ?? null;
}

/** Says so when the date excludes items that the user selected or marked. */
function DateNote({ assets, itemCount, request: { scope } }: ContentOptionsProps): ReactElement {
  const { formatCount } = useFormatters();
  const scopeItemCount = useMemo(() => listScopeAssets(assets, scope).length, [assets, scope]);
  const excludedCount = scopeItemCount - itemCount;
  const countText = formatCount(excludedCount, 'item');
  if (excludedCount > 0 && scope.type === 'losses') {
    return (
      <Footnote>{`Leaves out ${countText} stolen, lost or damaged on another date.`}</Footnote>
    );
  }
  if (excludedCount > 0 && scope.type === 'selection') {
    return <Footnote>{`Leaves out ${countText} that you didn’t own on that date.`}</Footnote>;
  }
  return <Footnote>For a claim, pick the date of the loss.</Footnote>;
}

export function ContentOptions(props: ContentOptionsProps): ReactElement {
  const { assets, itemCount, today, request, onChange } = props;
  const { format, scope, lossDate, grouping, hasEstimates } = request;
  const { formatDate, formatNumber } = useFormatters();
  const scopeSheet = useSheet();
  const dateSheet = useSheet();
  const groupingSheet = useSheet();
  const countText = formatNumber(itemCount);
  const dateSheetProps = {
    ...dateSheet.props,
    title: 'Date of loss',
    value: lossDate ?? today,
    onChange: (date: CalendarDate) => onChange({ lossDate: date }),
  };

  function changeScope(newScope: ExportScope): void {
    const newLossDate = newScope.type === 'losses' ? selectLossDate(assets, lossDate) : lossDate;
    onChange({ scope: newScope, lossDate: newLossDate });
  }

  return (
    <>
      <GroupLabel title="What to include" />
      <ListGroup>
        <DetailRow
          label="Items"
          value={
            scope.type === 'all' ? `All ${countText}` : joinDetails(getScopeLabel(scope), countText)
          }
          onPress={scopeSheet.open}
        />
        <DetailRow
          label={lossDate === null ? 'Values as of' : 'Date of loss'}
          value={lossDate === null ? 'Today' : formatDate(lossDate)}
          onPress={dateSheet.open}
        />
        {format !== 'csv' && (
          <DetailRow
            label="Group by"
            value={GROUPING_OPTIONS.find(({ value }) => value === grouping)?.label}
            onPress={groupingSheet.open}
          />
        )}
      </ListGroup>
      <DateNote {...props} />
      {format === 'pdf' && (
        <ListGroup>
          <ListRow
            title="Add resale estimates"
            subtitle="They’re often less than an insurer owes"
            accessory="switch"
            isChecked={hasEstimates}
            onPress={() => onChange({ hasEstimates: !hasEstimates })}
          />
        </ListGroup>
      )}
      <ScopeSheet {...scopeSheet.props} assets={assets} value={scope} onChange={changeScope} />
      {scope.type === 'losses' ? (
        <LossDateSheet {...dateSheetProps} assets={assets} />
      ) : (
        <DateSheet {...dateSheetProps} maxDate={today} />
      )}
      <OptionSheet
        {...groupingSheet.props}
        title="Group by"
        options={GROUPING_OPTIONS}
        value={grouping}
        onChange={(value) => onChange({ grouping: value })}
      />
    </>
  );
}
