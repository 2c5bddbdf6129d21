import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components';
import { createThemedStyles } from '../../theme';
import { CopyableText } from './CopyableText';
import type { ForwardingStep } from './forwardingSteps';

const NUMBER_SIZE = 34;
const MAX_NUMBER_FONT_SCALE = 1.4;

type ForwardingStepRowProps = ForwardingStep & { stepNumber: number };

export function ForwardingStepRow({
  stepNumber,
  title,
  text,
  searchQuery,
}: ForwardingStepRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.number}>
        <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}>
          {stepNumber}
        </Text>
      </View>
      <View style={styles.body}>
        <View>
          <Text variant="bodyStrong">{title}</Text>
          <Text color="textSecondary">{text}</Text>
        </View>
        {searchQuery !== undefined && <CopyableText name="search" text={searchQuery} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  body: { flex: 1, gap: spacing.sm },
}));
