export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { tile: 12, control: 14, card: 20, sheet: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
