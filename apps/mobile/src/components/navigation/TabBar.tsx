import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, MIN_TOUCH_SIZE, useAppTheme } from '../../theme';
import { PressableSurface } from '../buttons/PressableSurface';
import { Icon } from '../icons/Icon';
import { TabBarItem, type Tab } from './TabBarItem';

type TabBarProps = { tabs: Tab[]; onAddPress: () => void };

export function TabBar({ tabs, onAddPress }: TabBarProps): ReactElement {
  const { spacing } = useAppTheme();
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  const items = tabs.map((tab) => <TabBarItem key={tab.label} {...tab} />);
  const middleIndex = Math.ceil(items.length / 2);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      {items.slice(0, middleIndex)}
      <View style={styles.addCell}>
        <PressableSurface aria-label="Add" onPress={onAddPress} style={styles.addButton}>
          <Icon icon={Plus} size={24} color="onPrimary" />
        </PressableSurface>
      </View>
      {items.slice(middleIndex)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  addCell: { flex: 1, alignItems: 'center' },
  addButton: {
    width: 52,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: colors.primary,
  },
}));
