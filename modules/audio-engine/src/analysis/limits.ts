// The fixed lines that issues, meters and outcomes share.

export const PEAK_LIMIT_DBTP = -1;
export const HEADROOM_LIMIT_DB = 1;
export const LOUDNESS_RANGE_LUFS = { min: -20, max: -8 };
export const SILENCE_DBFS = -60;
export const SILENCE_LIMIT_MS = 2000;
