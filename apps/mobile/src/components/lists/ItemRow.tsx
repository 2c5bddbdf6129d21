import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { createThemedStyles, useHasLargeText, type ColorToken } from '../../theme';
import { Checkbox } from '../controls/Checkbox';
import { CheckIndicator } from '../controls/CheckIndicator';
import { joinLabels } from '../text/joinLabels';
import { Text } from '../text/Text';
import { RowContainer } from './RowContainer';
import { useRowStyles } from './useRowStyles';

// The largest scale at which a nine-digit price fits one line of a 320 pt screen.
const MAX_AMOUNT_FONT_SCALE = 1.5;

type ItemRowProps = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  /** A CategoryTile or a photo. */
  leading: ReactNode;
  name: string;
  subtitle?: string;
  /** Allows a second line, for a subtitle that ends in an amount. */
  isSubtitleWrapped?: boolean;
  amount?: string;
  amountCaption?: string;
  amountCaptionColor?: ColorToken;
  /** Drawn under the texts, for a ProgressBar. */
  footer?: ReactNode;
  /** `isFirst` and `isLast` round the corners of a row that is not in a ListGroup. */
  isFirst?: boolean;
  isLast?: boolean;
  /** Shows a check mark. The whole row is the checkbox, unless `onToggle` is set. */
  isChecked?: boolean;
  onToggle?: () => void;
  onPress?: () => void;
  onLongPress?: () => void;
};

export function ItemRow({
  leading,
  name,
  subtitle,
  isSubtitleWrapped = false,
  amount,
  amountCaption,
  amountCaptionColor = 'textSecondary',
  footer,
  isFirst = false,
  isLast = false,
  isChecked,
  onToggle,
  ...containerProps
}: ItemRowProps): ReactElement {
  const rowStyles = useRowStyles();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const maxLineCount = hasLargeText ? 2 : 1;
  const isRowCheckbox = isChecked !== undefined && !onToggle;

  return (
    <View style={[styles.surface, isFirst && styles.first, isLast && styles.last]}>
      {onToggle && (
        <View style={styles.checkbox}>
          <Checkbox accessibilityLabel={name} isChecked={isChecked ?? false} onPress={onToggle} />
        </View>
      )}
      <RowContainer
        {...containerProps}
        role={isRowCheckbox ? 'checkbox' : 'button'}
        aria-label={joinLabels(name, subtitle, amount, amountCaption)}
        aria-checked={isRowCheckbox ? isChecked : undefined}
        style={styles.container}
      >
        <View style={[rowStyles.row, onToggle && styles.rowAfterCheckbox]}>
          {isRowCheckbox && <CheckIndicator isChecked={isChecked} />}
          {leading}
          <View
            style={[rowStyles.body, rowStyles.tallBody, styles.body, isFirst && styles.firstBody]}
          >
            <View style={!hasLargeText && styles.columns}>
              <View style={!hasLargeText && rowStyles.texts}>
                <Text variant="bodyStrong" numberOfLines={maxLineCount}>
                  {name}
                </Text>
                {subtitle !== undefined && (
                  <Text
                    variant="caption"
                    color="textSecondary"
                    numberOfLines={isSubtitleWrapped ? 2 : maxLineCount}
                  >
                    {subtitle}
                  </Text>
                )}
              </View>
              <View style={!hasLargeText && styles.amounts}>
                {amount !== undefined && (
                  <Text
                    variant="bodyStrong"
                    isTabular
                    maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
                  >
                    {amount}
                  </Text>
                )}
                {amountCaption !== undefined && (
                  <Text variant="caption" color={amountCaptionColor} isTabular>
                    {amountCaption}
                  </Text>
                )}
              </View>
            </View>
            {footer}
          </View>
        </View>
      </RowContainer>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  surface: { flexDirection: 'row', backgroundColor: colors.surface, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  checkbox: { justifyContent: 'center', paddingLeft: 6, paddingRight: 1 },
  container: { flex: 1 },
  rowAfterCheckbox: { paddingLeft: 0 },
  body: { flexDirection: 'column', alignItems: 'stretch', justifyContent: 'center', rowGap: 6 },
  firstBody: { borderColor: colors.transparent },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  amounts: { alignItems: 'flex-end' },
}));
