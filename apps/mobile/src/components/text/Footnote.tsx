import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Icon } from '../icons/Icon';
import { Text } from './Text';

type FootnoteProps = { icon?: LucideIcon; align?: 'left' | 'center'; children: ReactNode };

/** A line of secondary text under a card. */
export function Footnote({ icon, align, children }: FootnoteProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.footnote, align === 'center' && styles.centered]}>
      {icon && <Icon icon={icon} size={14} color="textSecondary" />}
      <Text variant="caption" color="textSecondary" align={align} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  footnote: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
}));
