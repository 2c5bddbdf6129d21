import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { RowTitle } from '../text/RowTitle';

const MIN_TEXTS_WIDTH = 104;

type CardHeaderProps = {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  /** Wraps under the texts when it would leave them too little width. */
  trailing?: ReactNode;
};

export function CardHeader({ leading, title, subtitle, trailing }: CardHeaderProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: MIN_TEXTS_WIDTH * fontScale }]}>
          <RowTitle title={title} subtitle={subtitle} />
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, minWidth: '52%' },
  trailing: { maxWidth: '100%' },
}));
