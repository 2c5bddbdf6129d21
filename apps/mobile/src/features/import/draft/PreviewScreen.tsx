import { findUnansweredQuestion } from '@inventory/core';
import type { ReactElement, ReactNode } from 'react';
import { getApiErrorMessage, hasApiErrorCode } from '../../../api';
import { ErrorState, NavigationHeader, Screen } from '../../../components';
import { useFormatters } from '../../../formatting';
import { OnlineButton } from '../../online/OnlineButton';
import { RequestErrorBanner } from '../../online/RequestErrorBanner';
import { ImportProgress } from '../ImportProgress';
import { useCommitImport, useImportPreview } from '../importRequests';
import { useDraftState, type DraftScreenProps } from './draftContext';
import { countImportedItems } from './previewGroups';
import { PreviewOptions } from './PreviewOptions';
import { ExpiredDraftState, NoNameColumnState } from './PreviewStates';
import { PreviewSummary } from './PreviewSummary';
import { QuestionPrompt } from './QuestionPrompt';
import { listQuestions } from './questions';

function PreviewLayout(screenProps: { footer?: ReactNode; children: ReactNode }): ReactElement {
  return <Screen header={<NavigationHeader title="Preview" />} {...screenProps} />;
}

export function PreviewScreen({ navigation }: DraftScreenProps<'ImportPreview'>): ReactElement {
  const { draft, options, onImported } = useDraftState();
  const formatters = useFormatters();
  const query = useImportPreview(draft.id, options);
  const commit = useCommitImport(draft.id);
  const openColumns = (): void => navigation.navigate('ImportColumns');

  if (hasApiErrorCode(query.error ?? commit.error, 'not_found')) {
    return (
      <PreviewLayout>
        <ExpiredDraftState />
      </PreviewLayout>
    );
  }
  if (options.mapping.name === undefined) {
    return (
      <PreviewLayout>
        <NoNameColumnState onColumnsPress={openColumns} />
      </PreviewLayout>
    );
  }
  if (query.status === 'pending') {
    return (
      <PreviewLayout>
        <ImportProgress title="Checking each row…" fileName={draft.fileName} />
      </PreviewLayout>
    );
  }
  if (query.status === 'error') {
    return (
      <PreviewLayout>
        <ErrorState
          title="Can’t show the preview"
          message={getApiErrorMessage(query.error)}
          onRetry={query.refetch}
        />
      </PreviewLayout>
    );
  }

  const preview = query.data;
  const questions = listQuestions(preview.ambiguities, formatters);
  const unansweredOptionName = findUnansweredQuestion(preview.ambiguities, options);
  const unansweredQuestion = questions.find(
    ({ optionName }) => optionName === unansweredOptionName,
  );
  const itemCount = countImportedItems(preview);
  const itemCountText = formatters.formatCount(itemCount, 'item');

  if (unansweredQuestion) {
    return (
      <PreviewLayout>
        <QuestionPrompt question={unansweredQuestion} />
      </PreviewLayout>
    );
  }
  if (commit.isPending || commit.isSuccess) {
    return (
      <PreviewLayout>
        <ImportProgress title={`Adding ${itemCountText}…`} fileName={draft.fileName} />
      </PreviewLayout>
    );
  }
  return (
    <PreviewLayout
      footer={
        <>
          {commit.error && <RequestErrorBanner error={commit.error} />}
          <OnlineButton
            label={itemCount > 0 ? `Import ${itemCountText}` : 'Nothing to import'}
            isDisabled={itemCount === 0}
            isLoading={query.isPlaceholderData}
            onPress={() => commit.mutate(options, { onSuccess: onImported })}
          />
        </>
      }
    >
      <PreviewSummary
        preview={preview}
        onGroupPress={(outcome, group) => navigation.navigate('ImportRows', { outcome, group })}
      />
      <PreviewOptions
        questions={questions}
        assumedCurrency={preview.ambiguities.currency}
        onColumnsPress={openColumns}
      />
    </PreviewLayout>
  );
}
