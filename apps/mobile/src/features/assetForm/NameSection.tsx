import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { TextField } from '../../components';
import { ControlledField } from '../../forms';
import { createThemedStyles } from '../../theme';
import { PhotosField } from '../attachments/PhotosField';
import type { FormSectionProps } from './useAssetForm';

type NameSectionProps = FormSectionProps & { autoFocus: boolean };

export function NameSection({ form, autoFocus }: NameSectionProps): ReactElement {
  const styles = useStyles();
  const { value: photos, onChange } = useController({
    control: form.control,
    name: 'photos',
  }).field;
  return (
    <View style={styles.row}>
      <PhotosField
        photos={photos}
        // Several picked photos arrive through one callback, in which `photos` would be stale.
        onAdd={(photo) => onChange([...form.getValues('photos'), photo])}
        onRemove={(removedIndex) =>
          onChange(photos.filter((_photo, index) => index !== removedIndex))
        }
      />
      <View style={styles.name}>
        <ControlledField
          form={form}
          name="name"
          render={(field) => (
            <TextField
              {...field}
              label="Name"
              placeholder="What is it?"
              autoFocus={autoFocus}
              onNext={() => form.setFocus('unitPrice')}
            />
          )}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
}));
