import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import Animated, { FadeIn } from 'react-native-reanimated';
import { ListRow } from '../../components';
import { createThemedStyles } from '../../theme';
import type { AssetFormValues } from './assetFormValues';
import type { FormSectionProps } from './useAssetForm';

const EXPAND_ANIMATION = FadeIn.duration(150);

type CollapsibleSectionProps = FormSectionProps & {
  icon: LucideIcon;
  title: string;
  description: string;
  /** The entered values. Unless empty, it replaces `description` while the section is collapsed. */
  summary?: string;
  /** The fields among `children`. An error in one of them expands the section. */
  fieldNames: readonly (keyof AssetFormValues)[];
  isInitiallyExpanded?: boolean;
  /** The first field sets `autoFocus`, which scrolls the section into view when it expands. */
  children: ReactNode;
};

/** A row of a ListGroup that expands to show optional fields. */
export function CollapsibleSection({
  form,
  icon,
  title,
  description,
  summary = '',
  fieldNames,
  isInitiallyExpanded = false,
  children,
}: CollapsibleSectionProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { errors } = useFormState({ control: form.control, name: fieldNames });

  if (!isExpanded && fieldNames.some((name) => name in errors)) {
    setIsExpanded(true);
  }
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={isExpanded || summary === '' ? description : summary}
        accessory="disclosure"
        isChecked={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Animated.View entering={EXPAND_ANIMATION} style={styles.fields}>
          {children}
        </Animated.View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  fields: {
    gap: spacing.md,
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
}));
