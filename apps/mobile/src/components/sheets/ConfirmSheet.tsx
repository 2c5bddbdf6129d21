import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { createThemedStyles } from '../../theme';
import { Button } from '../buttons/Button';
import { ButtonRow } from '../buttons/ButtonRow';
import { Text } from '../text/Text';
import { BottomSheet, type SheetVisibilityProps } from './BottomSheet';

type ConfirmSheetProps = SheetVisibilityProps & {
  icon?: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  /** The sheet stays open, so that it can show progress or an error. The caller closes it. */
  onConfirm: () => void;
  /** Drawn between the message and the buttons. */
  children?: ReactNode;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading,
  isConfirmDisabled,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheet
      {...sheetProps}
      iconTone={isDestructive ? 'negative' : 'positive'}
      footer={
        <ButtonRow>
          <Button label={cancelLabel} variant="neutral" onPress={sheetProps.onClose} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      {children}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  message: { marginTop: -spacing.sm, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
}));
