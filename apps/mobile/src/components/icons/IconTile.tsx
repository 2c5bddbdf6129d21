import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useAppTheme } from '../../theme';
import { TONE_COLORS, type Tone } from '../feedback/tone';
import type { TileSize } from './tileShapes';
import { TintedTile } from './TintedTile';

type IconTileProps = { icon: LucideIcon; tone?: Tone; size?: TileSize };

export function IconTile({ icon, tone = 'positive', size }: IconTileProps): ReactElement {
  const { colors } = useAppTheme();
  return <TintedTile icon={icon} hexColor={colors[TONE_COLORS[tone].foreground]} size={size} />;
}
