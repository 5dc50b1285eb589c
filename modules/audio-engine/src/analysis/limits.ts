// The fixed lines that issues, meters and outcomes share.

export const PEAK_LIMIT_DBTP = -1;
export const HEADROOM_LIMIT_DB = 1;
export const LOUDNESS_RANGE_LUFS = { min: -20, max: -8 };
export const SILENCE_DBFS = -60;
export const SILENCE_LIMIT_MS = 2000;
/** How far under a track's loudness its A-weighted noise, and its hum, have to lie. */
export const NOISE_UNDER_DB = 35;
export const HUM_UNDER_DB = 40;
/** A file of nothing but noise that is fainter than this was not meant to be heard. */
export const FAINT_NOISE_LUFS = -40;
