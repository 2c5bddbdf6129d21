import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity } from '../../theme';
import { TILE_SHAPES, type TileSize } from './tileShapes';

const TINT_OPACITY = 0.15;
const ICON_SIZE_FRACTION = 0.5;

type TintedTileProps = { icon: LucideIcon; hexColor: string; size?: TileSize };

function UnmemoizedTintedTile({
  icon: Glyph,
  hexColor,
  size = 'medium',
}: TintedTileProps): ReactElement {
  const shape = TILE_SHAPES[size];
  const backgroundColor = applyOpacity(hexColor, TINT_OPACITY);
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor }]}>
      <Glyph size={shape.width * ICON_SIZE_FRACTION} color={hexColor} strokeWidth={1.9} />
    </View>
  );
}

export const TintedTile = memo(UnmemoizedTintedTile);

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
