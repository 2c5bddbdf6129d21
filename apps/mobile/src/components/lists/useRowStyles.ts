import { createThemedStyles } from '../../theme';

export const DIVIDER_WIDTH = 1;
export const MIN_TALL_ROW_HEIGHT = 66;

/** The layout of every row: a leading element, then a body whose top border is the divider. */
export const useRowStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.lg },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: 56,
    paddingVertical: 10,
    paddingRight: spacing.lg,
    borderTopWidth: DIVIDER_WIDTH,
    borderColor: colors.outline,
  },
  tallBody: { minHeight: MIN_TALL_ROW_HEIGHT },
  texts: { flex: 1 },
}));
