import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Lock from 'lucide-react-native/icons/lock';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { Card, CardHeader, Footnote, IconTile, Text } from '../../components';

const SOURCES = [
  {
    icon: Package,
    title: 'Every Amazon order at once',
    subtitle: 'The ZIP or CSV that Amazon sends you',
    text: 'In your Amazon account, open “Request your data” and choose “Your Orders”. Amazon emails you a download link when it’s ready.',
  },
  {
    icon: FileSpreadsheet,
    title: 'Any spreadsheet',
    subtitle: 'Excel, CSV or TSV',
    text: 'Your own list, or an export from Homebox, Sortly or this app. We match the columns, and you can correct them.',
  },
];

export function ImportSources(): ReactElement {
  return (
    <>
      {SOURCES.map(({ icon, title, subtitle, text }) => (
        <Card key={title}>
          <CardHeader
            leading={<IconTile icon={icon} size="medium" />}
            title={title}
            subtitle={subtitle}
          />
          <Text color="textSecondary">{text}</Text>
        </Card>
      ))}
      <Footnote icon={Lock}>
        You’ll see a preview first. We never keep address or card columns.
      </Footnote>
    </>
  );
}
