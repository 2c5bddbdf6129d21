import {
  findLatestLossDate,
  getScopeLabel,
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

/** Says so when the date excludes items that the user selected or marked. */
function DateNote({ assets, itemCount, request: { scope } }: ContentOptionsProps): ReactElement {
  const { formatCount } = useFormatters();
  const scopeItemCount = useMemo(() => listScopeAssets(assets, scope).length, [assets, scope]);
  const excludedCount = scopeItemCount - itemCount;
  if (excludedCount > 0 && (scope.type === 'selection' || scope.type === 'losses')) {
    const countText = formatCount(excludedCount, 'item');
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

  function changeScope(newScope: ExportScope): void {
    const defaultDate = newScope.type === 'losses' ? findLatestLossDate(assets) : null;
    onChange({ scope: newScope, lossDate: lossDate ?? defaultDate });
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
      <DateSheet
        {...dateSheet.props}
        title="Date of loss"
        value={lossDate ?? today}
        maxDate={today}
        onChange={(date) => onChange({ lossDate: date })}
      />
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
