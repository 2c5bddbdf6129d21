import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';

// The Material icon names that the calendar of react-native-paper-dates requests.
const ICON_BY_MATERIAL_NAME: Record<string, LucideIcon> = {
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'menu-down': ChevronDown,
  'menu-up': ChevronUp,
};

type PaperIconProps = { name: string; size: number; color?: string };

/** Draws Paper's built-in icons with Lucide, so that the app ships no icon font. */
export function renderPaperIcon({ name, size, color }: PaperIconProps): ReactElement {
  const Icon = ICON_BY_MATERIAL_NAME[name];
  if (!Icon) {
    throw new Error(`ICON_BY_MATERIAL_NAME has no entry: name=${name}`);
  }
  return <Icon size={size} color={color} />;
}
