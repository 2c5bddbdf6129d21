import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { ApiError } from '../../api';
import {
  Button,
  EmptyState,
  ErrorState,
  NavigationHeader,
  Screen,
  showErrorToast,
} from '../../components';
import type { PickedDocument } from '../../device/deviceServices';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import type { RootScreenProps } from '../../navigation';
import { OnlineButton } from '../online/OnlineButton';
import { describeUploadError } from './describeUploadError';
import { ImportProgress } from './ImportProgress';
import { ImportSources } from './ImportSources';
import { RecentImports } from './RecentImports';
import { useDocumentUpload } from './useDocumentUpload';

/** Android providers label a CSV or ZIP file with any of these. The server checks the content. */
const IMPORT_MIME_TYPES = [
  'text/*',
  'text/csv',
  'text/tab-separated-values',
  'application/csv',
  'application/zip',
  'application/x-zip-compressed',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/octet-stream',
];

export function ImportScreen({ navigation }: RootScreenProps<'Import'>): ReactElement {
  const { documentPicker } = useDeviceServices();
  const { upload, cancelUpload } = useDocumentUpload();
  const header = <NavigationHeader title="Import a file" />;

  function uploadDocument(document: PickedDocument): void {
    upload.mutate(document, {
      onSuccess: (draft) => navigation.navigate('ImportDraft', { draft }),
    });
  }

  function chooseFile(): void {
    documentPicker.pickDocument(IMPORT_MIME_TYPES).then(
      (document) => document && uploadDocument(document),
      () => showErrorToast('We couldn’t open that file. Try again.'),
    );
  }

  if (upload.isPending) {
    return (
      <Screen
        header={header}
        footer={<Button label="Cancel" variant="neutral" onPress={cancelUpload} />}
      >
        <ImportProgress title="Reading your file…" fileName={upload.variables.name} />
      </Screen>
    );
  }
  if (upload.isError) {
    const { error, variables: document } = upload;
    const message = describeUploadError(error);
    return (
      <Screen
        header={header}
        footer={<OnlineButton label="Choose another file" icon={FileUp} onPress={chooseFile} />}
      >
        {error instanceof ApiError && error.isRetryable ? (
          <ErrorState
            title="Can’t send your file"
            message={message}
            onRetry={() => uploadDocument(document)}
          />
        ) : (
          <EmptyState
            icon={FileX}
            tone="negative"
            title={`Can’t import ${document.name}`}
            message={message}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<OnlineButton label="Choose a file" icon={FileUp} onPress={chooseFile} />}
    >
      <ImportSources />
      <RecentImports />
    </Screen>
  );
}
