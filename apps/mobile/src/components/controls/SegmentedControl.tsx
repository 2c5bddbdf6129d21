import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, getMaxFontScale, useAppTheme, type ColorToken } from '../../theme';
import { PressableOpacity } from '../buttons/PressableOpacity';
import { Text } from '../text/Text';

type Palette = Record<'track' | 'thumb' | 'label' | 'selectedLabel', ColorToken>;

const DEFAULT_PALETTE: Palette = {
  track: 'surfaceMuted',
  thumb: 'surface',
  label: 'textSecondary',
  selectedLabel: 'text',
};
const HERO_PALETTE: Palette = {
  track: 'heroContainer',
  thumb: 'onHero',
  label: 'onHero',
  selectedLabel: 'heroStart',
};
const THUMB_INSET = 3;

type SegmentedControlProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isOnHero?: boolean;
};

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  isOnHero = false,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const palette = isOnHero ? HERO_PALETTE : DEFAULT_PALETTE;

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors[palette.track] }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableOpacity
            key={option.label}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors[palette.thumb] }]}>
              <Text
                variant="control"
                align="center"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? palette.selectedLabel : palette.label}
                maxFontSizeMultiplier={getMaxFontScale('title')}
              >
                {option.label}
              </Text>
            </View>
          </PressableOpacity>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, radius }) => ({
  track: { flexDirection: 'row', borderRadius: radius.control },
  segment: { flex: 1, padding: THUMB_INSET },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control - THUMB_INSET,
  },
}));
