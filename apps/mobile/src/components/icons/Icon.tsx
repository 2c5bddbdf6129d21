import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme, type ColorToken } from '../../theme';

type IconProps = { icon: LucideIcon; size?: number; color?: ColorToken; strokeWidth?: number };

function UnmemoizedIcon({
  icon: Glyph,
  size = 20,
  color = 'text',
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}

/** A decorative icon. The control or text beside it carries the accessibility label. */
export const Icon = memo(UnmemoizedIcon);
