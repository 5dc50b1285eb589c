export const GUTTER = 16;
export const TOUCH_SIZE = 44;
export const GROUP_RADIUS = 10;
export const CARD_RADIUS = 14;
export const MOTION_MS = 200;
/** A second tap within this time belongs to the first. */
export const DOUBLE_TAP_MS = 400;

export const TABLET_WIDTH = 768;
/** A window lower than this cannot stack the waveform, the diagnosis and the transport. */
export const SHORT_HEIGHT = 520;
/** From this width, a short window has room for two panes. */
export const TWO_PANE_WIDTH = 560;
/** The least that the compare switch and the transport fit in. */
export const PLAYER_WIDTH = 320;
export const SIDE_COLUMN_WIDTH = 340;
/** Lists and forms stop growing here on a tablet. */
export const READING_WIDTH = 680;

export const SOFT_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.14)';
