/** The style of each tile size. A photo that replaces a tile uses the same shape. */
export const TILE_SHAPES = {
  tiny: { width: 30, height: 30, borderRadius: 9 },
  small: { width: 34, height: 34, borderRadius: 10 },
  medium: { width: 44, height: 44, borderRadius: 12 },
  large: { width: 60, height: 60, borderRadius: 17 },
  huge: { width: 82, height: 82, borderRadius: 22 },
};

export type TileSize = keyof typeof TILE_SHAPES;
