export const SCREEN_MARGIN = 16;
export const SECTION_GAP = 14;
export const CARD_RADIUS = 20;
export const CONTROL_RADIUS = 18;
export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 52;

/** From this Dynamic Type scale on, side-by-side content stacks vertically. */
export const LARGE_FONT_SCALE = 1.3;
