import { EXPORT_FORMATS, selectExportAssets, type ExportRequest } from '@inventory/core';
import Share from 'lucide-react-native/icons/share';
import { useMemo, type ReactElement } from 'react';
import {
  EmptyState,
  Footnote,
  GroupLabel,
  ListGroup,
  ListRow,
  NavigationHeader,
  Screen,
} from '../../components';
import { useToday } from '../../session';
import { OnlineButton } from '../online/OnlineButton';
import { ContentOptions } from './ContentOptions';
import type { ExportData } from './ExportDataLoader';
import { DESCRIPTION_BY_FORMAT } from './exportFormats';
import { ProofCard } from './ProofCard';

type ExportFormProps = ExportData & {
  request: ExportRequest;
  onChange: (changes: Partial<ExportRequest>) => void;
  onSubmit: () => void;
};

export function ExportForm({
  assets,
  request,
  onChange,
  onSubmit,
  ...proofSources
}: ExportFormProps): ReactElement {
  const today = useToday();
  const { scope } = request;
  const date = request.lossDate ?? today;
  const exportAssets = useMemo(
    () => selectExportAssets(assets, scope, date),
    [assets, scope, date],
  );
  const isArchive = request.format === 'zip';
  const isEmpty = !isArchive && exportAssets.length === 0;
  const header = <NavigationHeader title="Export inventory" />;

  if (assets.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Share}
          title="Nothing to export yet"
          message="Once you’ve added items, you can create a claim report or a spreadsheet here."
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <OnlineButton
          label={isEmpty ? 'No items to export' : 'Create and share'}
          icon={Share}
          isDisabled={isEmpty}
          onPress={onSubmit}
        />
      }
    >
      {exportAssets.length > 0 && (
        <ProofCard {...proofSources} assets={exportAssets} scope={scope} date={date} />
      )}
      <GroupLabel title="Format" />
      <ListGroup>
        {EXPORT_FORMATS.map((format) => (
          <ListRow
            key={format}
            icon={DESCRIPTION_BY_FORMAT[format].icon}
            title={DESCRIPTION_BY_FORMAT[format].title}
            subtitle={DESCRIPTION_BY_FORMAT[format].subtitle}
            accessory="radio"
            isChecked={format === request.format}
            onPress={() => onChange({ format })}
          />
        ))}
      </ListGroup>
      {isArchive ? (
        <Footnote>
          One ZIP file with a spreadsheet of all your items, including sold and removed ones, and
          every photo and receipt at full size.
        </Footnote>
      ) : (
        <ContentOptions
          assets={assets}
          itemCount={exportAssets.length}
          today={today}
          request={request}
          onChange={onChange}
        />
      )}
    </Screen>
  );
}
