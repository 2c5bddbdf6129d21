import { IMPORT_FIELDS, type ImportField } from '@inventory/core';
import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactElement } from 'react';
import {
  Button,
  Footnote,
  GroupLabel,
  ListGroup,
  ListRow,
  NavigationHeader,
  Screen,
} from '../../../components';
import { ColumnRow } from './ColumnRow';
import { useDraftState, type DraftScreenProps } from './draftContext';
import { TableSelectorRow } from './TableSelectorRow';

const MAIN_FIELDS: ImportField[] = ['name', 'unitPrice', 'purchaseDate', 'quantity'];
const OTHER_FIELDS = IMPORT_FIELDS.filter((field) => !MAIN_FIELDS.includes(field));

export function ColumnsScreen({ navigation }: DraftScreenProps<'ImportColumns'>): ReactElement {
  const { draft, options } = useDraftState();
  const hasNameColumn = options.mapping.name !== undefined;
  return (
    <Screen
      header={<NavigationHeader title="Match columns" />}
      footer={
        <Button
          label={hasNameColumn ? 'Show preview' : 'Choose the name column'}
          isDisabled={!hasNameColumn}
          onPress={() => navigation.popTo('ImportPreview')}
        />
      }
    >
      <ListGroup>
        <ListRow icon={Columns3} title="Which column holds what?" subtitle={draft.fileName} />
        {draft.tables.length > 1 && <TableSelectorRow />}
      </ListGroup>
      <GroupLabel title="The essentials" />
      <ListGroup>
        {MAIN_FIELDS.map((field) => (
          <ColumnRow key={field} field={field} />
        ))}
      </ListGroup>
      <Footnote>Items without a price or a date wait in Review.</Footnote>
      <GroupLabel title="More details" />
      <ListGroup>
        {OTHER_FIELDS.map((field) => (
          <ColumnRow key={field} field={field} />
        ))}
      </ListGroup>
    </Screen>
  );
}
