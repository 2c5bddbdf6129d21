import {
  IMPORT_OUTCOMES,
  type ImportFormat,
  type ImportOutcome,
  type ImportPreview,
  type ImportRowGroup,
} from '@inventory/core';
import type { ReactElement } from 'react';
import { AmountHeading, Badge, Card, GroupLabel, ListGroup, ListRow } from '../../../components';
import { useFormatters } from '../../../formatting';
import { useDraftState } from './draftContext';
import { DESCRIPTION_BY_OUTCOME } from './outcomeDescriptions';
import { countImportedItems, getListedGroup, IMPORTED_OUTCOMES } from './previewGroups';

const SKIPPED_OUTCOMES = IMPORT_OUTCOMES.filter((outcome) => !IMPORTED_OUTCOMES.includes(outcome));

const FORMAT_LABELS: Record<ImportFormat, string> = {
  amazon: 'Amazon',
  homebox: 'Homebox',
  inventory: 'Your export',
  generic: 'Spreadsheet',
};

type PreviewSummaryProps = {
  preview: ImportPreview;
  onGroupPress: (outcome: ImportOutcome, group: ImportRowGroup) => void;
};

type OutcomeListProps = PreviewSummaryProps & {
  title?: string;
  outcomes: readonly ImportOutcome[];
};

function OutcomeList({
  title,
  outcomes,
  preview,
  onGroupPress,
}: OutcomeListProps): ReactElement | null {
  const { formatNumber } = useFormatters();
  const entries = outcomes
    .map((outcome) => ({ outcome, group: getListedGroup(preview, outcome) }))
    .filter(({ group }) => group.rowCount > 0);
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      {title !== undefined && <GroupLabel title={title} />}
      <ListGroup>
        {entries.map(({ outcome, group }) => (
          <ListRow
            key={outcome}
            icon={DESCRIPTION_BY_OUTCOME[outcome].icon}
            iconTone={DESCRIPTION_BY_OUTCOME[outcome].tone}
            title={DESCRIPTION_BY_OUTCOME[outcome].title}
            value={formatNumber(preview.groups[outcome].rowCount)}
            onPress={() => onGroupPress(outcome, group)}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function PreviewSummary(props: PreviewSummaryProps): ReactElement {
  const { draft, table } = useDraftState();
  const { formatCount } = useFormatters();
  const { currency } = props.preview.ambiguities;
  const currencyNote = currency === undefined ? '' : `\nPrices read as ${currency}`;
  return (
    <>
      <Card>
        <AmountHeading
          label="To import"
          badge={<Badge label={FORMAT_LABELS[table.format]} tone="positive" />}
          amount={formatCount(countImportedItems(props.preview), 'item')}
          caption={`From ${formatCount(table.rowCount, 'row')} in ${draft.fileName}${currencyNote}`}
        />
      </Card>
      <OutcomeList {...props} outcomes={IMPORTED_OUTCOMES} />
      <OutcomeList {...props} title="Skipped" outcomes={SKIPPED_OUTCOMES} />
    </>
  );
}
