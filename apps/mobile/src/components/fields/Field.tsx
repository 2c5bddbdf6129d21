import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Text } from '../text/Text';

type FieldTexts = {
  label: string;
  error?: string;
  /** Shown under the field while it has no error. */
  hint?: string;
};

/** The props that every field has. */
export type FieldProps<Value> = FieldTexts & { value: Value; onChange: (value: Value) => void };

/** Draws the label above a control, and the error or hint under it. */
export function Field({
  label,
  error,
  hint,
  children,
}: Partial<FieldTexts> & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <Text variant="captionStrong" color="textSecondary" style={styles.text}>
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text variant="caption" color="negative" role="alert" style={styles.text}>
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  field: { gap: 6, paddingBottom: 2 },
  text: { paddingHorizontal: spacing.xs },
}));
