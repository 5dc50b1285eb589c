export const STRIP_HEIGHT = 16;
export const TOUCHED_STRIP_HEIGHT = 28;
export const RULER_HEIGHT = 24;
/** With a band that is two buttons high. */
export const LEAST_TIMELINE_HEIGHT = STRIP_HEIGHT + 88 + RULER_HEIGHT;
/** Room at each end. It keeps a drag from 0:00 out of the system's Back swipe, which takes up to 30 pt by default. */
export const END_ROOM = 36;
export const BAR_STROKE = 2;
export const BAR_PITCH = 3;

/**
 * For a button that lies on the waveform. Android's Gesture Handler looks through a view that has no background, and
 * the tap would also seek. React Native sets none for a fully transparent colour, hence this faintest one.
 */
export const TOUCH_STOP = { backgroundColor: '#00000001' };
