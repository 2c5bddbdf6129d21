import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Card, CardHeader, IconTile, LoadingState } from '../../components';
import { useAppTheme } from '../../theme';

type ImportProgressProps = { title: string; fileName: string };

export function ImportProgress({ title, fileName }: ImportProgressProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <>
      <Card>
        <CardHeader
          leading={<IconTile icon={FileSpreadsheet} size="small" />}
          title={title}
          subtitle={fileName}
          trailing={<ActivityIndicator color={colors.primary} aria-hidden />}
        />
      </Card>
      <LoadingState accessibilityLabel={title} />
    </>
  );
}
