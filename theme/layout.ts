export const SCREEN_MARGIN = 16;
export const GAP = 12;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 20;
export const CONTROL_RADIUS = 16;
export const MIN_TOUCH_SIZE = 44;
