export const STRIP_HEIGHT = 16;
export const TOUCHED_STRIP_HEIGHT = 28;
export const RULER_HEIGHT = 24;
/** Room at each end, so that a playhead or a marker on the first or last sample shows whole. */
export const END_ROOM = 22;
export const BAR_STROKE = 2;
export const BAR_PITCH = 3;
