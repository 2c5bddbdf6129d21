import type { ExportRequest } from '@inventory/core';
import { useState, type ReactElement } from 'react';
import { useFormatters } from '../../formatting';
import type { RootScreenProps } from '../../navigation';
import { ExportDataLoader } from './ExportDataLoader';
import { ExportForm } from './ExportForm';
import { ExportStatusScreen } from './ExportStatusScreen';
import { useExport } from './useExport';

export function ExportScreen({ route }: RootScreenProps<'Export'>): ReactElement {
  const { locale } = useFormatters();
  const { state, startExport, resetExport } = useExport();
  const [request, setRequest] = useState<ExportRequest>({
    format: 'pdf',
    scope: { type: 'all' },
    lossDate: null,
    grouping: 'room',
    hasEstimates: false,
    locale,
    ...route.params,
  });
  const handleSubmit = (): void => startExport(request, { shouldSync: true });

  if (state) {
    return (
      <ExportStatusScreen
        format={request.format}
        state={state}
        onRetry={handleSubmit}
        onSkipSync={() => startExport(request, { shouldSync: false })}
        onReset={resetExport}
      />
    );
  }
  return (
    <ExportDataLoader title="Export inventory">
      {(data) => (
        <ExportForm
          {...data}
          request={request}
          onChange={(changes) => setRequest({ ...request, ...changes })}
          onSubmit={handleSubmit}
        />
      )}
    </ExportDataLoader>
  );
}
