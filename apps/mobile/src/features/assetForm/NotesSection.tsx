import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { TextField } from '../../components';
import { ControlledField } from '../../forms';
import { CollapsibleSection } from './CollapsibleSection';
import type { FormSectionProps } from './useAssetForm';

const FIELD_NAMES = ['notes'] as const;

export function NotesSection({ form }: FormSectionProps): ReactElement {
  const notes = useWatch({ control: form.control, name: 'notes' });
  return (
    <CollapsibleSection
      form={form}
      fieldNames={FIELD_NAMES}
      icon={NotebookPen}
      title="Notes"
      description="Anything else worth remembering"
      summary={notes.trim()}
    >
      <ControlledField
        form={form}
        name="notes"
        render={(field) => <TextField {...field} label="Your notes" type="multiline" autoFocus />}
      />
    </CollapsibleSection>
  );
}
