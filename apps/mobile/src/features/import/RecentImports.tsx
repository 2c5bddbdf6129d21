import type { FileImport } from '@inventory/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileCheck from 'lucide-react-native/icons/file-check';
import { useState, type ReactElement } from 'react';
import { Banner, GroupLabel, ListGroup, ListRow, useSheet } from '../../components';
import { joinDetails, useFormatters } from '../../formatting';
import { useIsOffline } from '../../sync';
import { useRecentImports } from './importRequests';
import { UndoImportSheet } from './UndoImportSheet';

export function RecentImports(): ReactElement {
  const { formatCount, formatRelativeTime } = useFormatters();
  const query = useRecentImports();
  const isOffline = useIsOffline();
  const sheet = useSheet();
  const [selectedImport, setSelectedImport] = useState<FileImport>();
  const imports = query.data?.imports ?? [];

  return (
    <>
      {query.isError && !isOffline && (
        <Banner
          icon={CircleAlert}
          message="Can’t show your earlier imports"
          action={{ label: 'Try again', onPress: () => void query.refetch() }}
        />
      )}
      {imports.length > 0 && (
        <>
          <GroupLabel title="Earlier imports" />
          <ListGroup>
            {imports.map((fileImport) => (
              <ListRow
                key={fileImport.id}
                icon={FileCheck}
                title={fileImport.fileName}
                subtitle={joinDetails(
                  formatCount(fileImport.itemCount, 'item'),
                  formatRelativeTime(fileImport.createdAt),
                )}
                value="Undo"
                onPress={() => {
                  setSelectedImport(fileImport);
                  sheet.open();
                }}
              />
            ))}
          </ListGroup>
        </>
      )}
      {selectedImport && <UndoImportSheet {...sheet.props} fileImport={selectedImport} />}
    </>
  );
}
