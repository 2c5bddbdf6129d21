import type { ExportFormat } from '@inventory/core';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import {
  Button,
  IconTile,
  NavigationHeader,
  ProgressBar,
  Screen,
  Text,
  type Tone,
} from '../../components';
import { useFormatters } from '../../formatting';
import { useHardwareBack, useRootNavigation } from '../../navigation';
import { createThemedStyles, useAppTheme } from '../../theme';
import { describeExportState } from './describeExportState';
import { DESCRIPTION_BY_FORMAT } from './exportFormats';
import type { ExportState } from './useExport';

const TILE_BY_STATUS: Partial<Record<ExportState['status'], { icon: LucideIcon; tone: Tone }>> = {
  done: { icon: CircleCheck, tone: 'positive' },
  unsent: { icon: CloudOff, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'negative' },
};

type ExportStatusProps = {
  format: ExportFormat;
  state: ExportState;
  onRetry: () => void;
  onSkipSync: () => void;
  /** Cancels the export if it is running, and returns to its options. */
  onReset: () => void;
};

function StatusActions({ state, onRetry, onSkipSync, onReset }: ExportStatusProps): ReactElement {
  const navigation = useRootNavigation();
  switch (state.status) {
    case 'done':
      return (
        <>
          <Button label="Share" icon={Share} onPress={state.shareFile} />
          <Button label="Done" variant="neutral" onPress={() => navigation.goBack()} />
        </>
      );
    case 'unsent':
      return (
        <>
          <Button label="Try again" onPress={onRetry} />
          <Button label="Export anyway" variant="neutral" onPress={onSkipSync} />
        </>
      );
    case 'failed':
      return <Button label="Try again" onPress={onRetry} />;
    case 'syncing':
    case 'rendering':
    case 'downloading':
      return <Button label="Cancel" variant="neutral" onPress={onReset} />;
  }
}

export function ExportStatusScreen(props: ExportStatusProps): ReactElement {
  const { format, state, onReset } = props;
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { icon, noun } = DESCRIPTION_BY_FORMAT[format];
  const { title, message, fraction } = describeExportState(state, noun, useFormatters());
  useHardwareBack(onReset);

  return (
    <Screen
      header={<NavigationHeader title="Export inventory" onBack={onReset} />}
      footer={<StatusActions {...props} />}
    >
      <View style={styles.content}>
        <IconTile icon={icon} size="huge" {...TILE_BY_STATUS[state.status]} />
        <Text variant="title" align="center" role="heading" aria-live="polite" style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
        {fraction !== undefined && (
          <View style={styles.progress}>
            <ProgressBar fraction={fraction} accessibilityLabel="Export progress" />
            <ActivityIndicator aria-hidden color={colors.primary} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  title: { marginTop: spacing.md },
  progress: { alignSelf: 'stretch', gap: spacing.xl, marginTop: spacing.lg },
}));
