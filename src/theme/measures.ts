export const GUTTER = 16;
export const TOUCH_SIZE = 44;
export const GROUP_RADIUS = 10;
export const CARD_RADIUS = 14;
export const MOTION_MS = 200;

export const TABLET_WIDTH = 768;
export const SIDE_COLUMN_WIDTH = 340;
/** Lists and forms stop growing here on a tablet. */
export const READING_WIDTH = 680;

export const SOFT_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.14)';
/** Fixed bars and headers let their text grow only this much; scrolling text has no limit. */
export const BAR_TEXT_SCALE = 1.3;
