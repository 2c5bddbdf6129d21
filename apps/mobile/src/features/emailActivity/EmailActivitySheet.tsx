import type { EmailActivityEntry } from '@inventory/core';
import type { ReactElement } from 'react';
import {
  BottomSheet,
  Button,
  Text,
  useCloseAndRun,
  type SheetVisibilityProps,
} from '../../components';
import { joinDetails, useFormatters } from '../../formatting';
import { createThemedStyles } from '../../theme';
import { describeOutcome, getSenderName } from './describeOutcome';
import { ICON_BY_OUTCOME } from './outcomeIcons';
import { useEntryActions } from './useEntryActions';

type EmailActivitySheetProps = SheetVisibilityProps & { entry: EmailActivityEntry };

export function EmailActivitySheet({
  entry,
  isOpen,
  onClose,
}: EmailActivitySheetProps): ReactElement {
  const styles = useStyles();
  const formatters = useFormatters();
  const closeAndRun = useCloseAndRun(onClose);
  const actions = useEntryActions(entry);
  const { summary, explanation } = describeOutcome(entry, formatters);
  const { icon, tone } = ICON_BY_OUTCOME[entry.outcome];

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      icon={icon}
      iconTone={tone}
      title={summary}
      subtitle={joinDetails(getSenderName(entry), formatters.formatRelativeTime(entry.receivedAt))}
    >
      <Text style={styles.explanation}>{explanation}</Text>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          {...action}
          variant={index === 0 ? 'primary' : 'tonal'}
          onPress={() => closeAndRun(action.onPress)}
        />
      ))}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  explanation: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
}));
