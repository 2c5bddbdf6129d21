import { formatValueChange, type Recap } from '@inventory/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  HeadlineAmount,
  Hero,
  IconButton,
  MoneyTotalNote,
  NavigationHeader,
  Text,
} from '../../components';
import { useFormatters } from '../../formatting';
import { createThemedStyles } from '../../theme';

/** Wide enough for any week, so that the buttons stay under the finger while paging. */
const WEEK_LABEL_WIDTH = 132;

type RecapHeroProps = {
  recap: Recap;
  isCurrentWeek: boolean;
  hasEarlierWeek: boolean;
  onEarlierPress: () => void;
  onLaterPress: () => void;
};

export function RecapHero({
  recap: { weekStart, weekEnd, change },
  isCurrentWeek,
  hasEarlierWeek,
  onEarlierPress,
  onLaterPress,
}: RecapHeroProps): ReactElement {
  const styles = useStyles();
  const { formatDate, locale } = useFormatters();
  const { totalChange, endValue } = formatValueChange(change, locale);
  const dateRange = `${formatDate(weekStart, 'monthDay')} – ${formatDate(weekEnd, 'monthDay')}`;

  return (
    <Hero header={<NavigationHeader title="Weekly recap" isOnHero />}>
      <View style={styles.weekPicker}>
        <IconButton
          icon={ChevronLeft}
          variant="plainOnHero"
          accessibilityLabel="Earlier week"
          isDisabled={!hasEarlierWeek}
          onPress={onEarlierPress}
        />
        <Text
          weight="medium"
          color="onHeroSecondary"
          align="center"
          aria-live="polite"
          style={styles.weekLabel}
        >
          {isCurrentWeek ? 'This week so far' : dateRange}
        </Text>
        <IconButton
          icon={ChevronRight}
          variant="plainOnHero"
          accessibilityLabel="Later week"
          isDisabled={isCurrentWeek}
          onPress={onLaterPress}
        />
      </View>
      <HeadlineAmount
        variant="display"
        align="center"
        color={change.totalChangeMinor > 0 ? 'heroAccent' : 'onHero'}
        accessibilityLabel={`Total change, ${totalChange}`}
      >
        {totalChange}
      </HeadlineAmount>
      <Text color="onHeroSecondary" align="center">
        Your things {isCurrentWeek ? 'are now worth' : 'ended the week at'} {endValue}
      </Text>
      <MoneyTotalNote
        total={change.endValue}
        isEstimate
        color="onHeroSecondary"
        align="center"
        style={styles.note}
      />
    </Hero>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  weekPicker: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -spacing.md,
    marginBottom: -spacing.xs,
  },
  weekLabel: { flexShrink: 1, minWidth: WEEK_LABEL_WIDTH },
  note: { marginTop: spacing.xs },
}));
