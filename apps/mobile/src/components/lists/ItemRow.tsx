import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import { joinDetails } from '../../formatting/joinDetails';
import { createThemedStyles, useHasLargeText, type ColorToken } from '../../theme';
import { Checkbox } from '../controls/Checkbox';
import { CheckIndicator } from '../controls/CheckIndicator';
import { joinLabels } from '../text/joinLabels';
import { Text } from '../text/Text';
import { ItemSubtitle } from './ItemSubtitle';
import { RowContainer } from './RowContainer';
import { useRowStyles } from './useRowStyles';

// The largest scale at which a nine-digit price fits one line of a 320 pt screen.
const MAX_AMOUNT_FONT_SCALE = 1.5;
// With less window width for each of its characters, the amount moves under the name.
const MIN_WINDOW_WIDTH_PER_AMOUNT_CHARACTER = 30;
// In a narrower window, a check mark replaces `leading`.
const MIN_WINDOW_WIDTH_FOR_CHECK_AND_LEADING = 360;

type ItemRowProps = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  /** A CategoryTile or a photo. */
  leading: ReactNode;
  name: string;
  subtitle?: string;
  /** Follows `subtitle`, and stays visible when that is truncated. */
  subtitleSuffix?: string;
  /** Wraps instead of truncating, for a subtitle that contains an amount. */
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
  subtitleSuffix,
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
  const { width } = useWindowDimensions();
  const hasLongAmount = (amount?.length ?? 0) * MIN_WINDOW_WIDTH_PER_AMOUNT_CHARACTER > width;
  const isStacked = hasLargeText || hasLongAmount;
  const hasLeading = isChecked === undefined || width >= MIN_WINDOW_WIDTH_FOR_CHECK_AND_LEADING;
  const fullSubtitle = joinDetails(subtitle, subtitleSuffix);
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
        aria-label={joinLabels(name, fullSubtitle, amount, amountCaption)}
        aria-checked={isRowCheckbox ? isChecked : undefined}
        style={styles.container}
      >
        <View style={[rowStyles.row, onToggle && styles.rowAfterCheckbox]}>
          {isRowCheckbox && <CheckIndicator isChecked={isChecked} />}
          {hasLeading && leading}
          <View
            style={[rowStyles.body, rowStyles.tallBody, styles.body, isFirst && styles.firstBody]}
          >
            <View style={!isStacked && styles.columns}>
              <View style={!isStacked && rowStyles.texts}>
                <Text variant="bodyStrong" numberOfLines={isStacked ? 2 : 1}>
                  {name}
                </Text>
                {fullSubtitle !== '' && (
                  <ItemSubtitle
                    text={subtitle}
                    suffix={subtitleSuffix}
                    isWrapped={isSubtitleWrapped || hasLargeText}
                  />
                )}
              </View>
              <View style={!isStacked && styles.amounts}>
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
