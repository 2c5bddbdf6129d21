import type { ValueChange } from '@inventory/core';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Icon, PressableOpacity, Text, useSheet } from '../../components';
import { useFormatters } from '../../formatting';
import { createThemedStyles } from '../../theme';
import { WeeklyChangeSheet } from './WeeklyChangeSheet';

export function WeeklyChange({ change }: { change: ValueChange }): ReactElement {
  const styles = useStyles();
  const { formatSignedEstimate } = useFormatters();
  const sheet = useSheet();
  const { totalChangeMinor, endValue } = change;
  const hasChanged = totalChangeMinor !== 0;
  const arrowIcon = totalChangeMinor > 0 ? ArrowUpRight : ArrowDownRight;
  const changeText = hasChanged
    ? formatSignedEstimate({ amountMinor: totalChangeMinor, currency: endValue.currency })
    : 'No change';

  return (
    <>
      <PressableOpacity
        aria-label={`${changeText} since last week`}
        accessibilityHint="Shows what changed"
        onPress={sheet.open}
        style={styles.button}
      >
        <View>
          <Badge tone="onHero" label={changeText} icon={hasChanged ? arrowIcon : undefined} />
        </View>
        <Text variant="caption" color="onHeroSecondary">
          since last week
        </Text>
        <Icon icon={Info} size={14} color="onHeroSecondary" />
      </PressableOpacity>
      <WeeklyChangeSheet {...sheet.props} change={change} />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  button: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: 6,
    // Cancels the part of the touch target that is not drawn.
    marginVertical: -spacing.xs,
  },
}));
