export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { field: 14, panel: 24, round: 999 } as const;

export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 640;
export const TAB_BAR_HEIGHT = 64;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
