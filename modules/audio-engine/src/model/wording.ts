/** How the app writes numbers, so that a figure reads the same in a card, a meter and a report. */

const MINUS = '−';
export const NO_READING = '–';

/** "−14.0 LUFS", or a dash for what cannot be measured. */
export function formatLevel(value: number | null, unit = '', digits = 1): string {
  if (value === null) return NO_READING;
  const size = Math.abs(value).toFixed(digits);
  const sign = value < 0 && Number(size) !== 0 ? MINUS : '';
  return `${sign}${size} ${unit}`.trimEnd();
}

/** "+2.5 dB": a change always shows its direction. */
export function formatChange(value: number | null, unit = '', digits = 1): string {
  const isRise = value !== null && Number(value.toFixed(digits)) > 0;
  return `${isRise ? '+' : ''}${formatLevel(value, unit, digits)}`;
}

/** "310 Hz" or "3.5 kHz". */
export function formatHz(hz: number): string {
  const rounded = Number(hz.toPrecision(2));
  return rounded < 1000 ? `${rounded} Hz` : `${rounded / 1000} kHz`;
}

/** "3:07", or "1:00:00" from an hour on. */
export function formatTime(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  const minutes = Math.floor(seconds / 60);
  const twoDigits = (part: number): string => String(part % 60).padStart(2, '0');
  return minutes < 60
    ? `${minutes}:${twoDigits(seconds)}`
    : `${Math.floor(minutes / 60)}:${twoDigits(minutes)}:${twoDigits(seconds)}`;
}

/** "84.7 MB", in the decimal units that phones show. */
export function formatBytes(bytes: number): string {
  if (bytes >= 1e9) return `${(bytes / 1e9).toFixed(2)} GB`;
  if (bytes >= 1e6) return `${(bytes / 1e6).toFixed(1)} MB`;
  return `${Math.ceil(bytes / 1e3)} kB`;
}

/** "0.4 s", "12 s" or "2:05". */
export function formatLength(ms: number): string {
  if (ms >= 60_000) return formatTime(ms);
  return `${(ms / 1000).toFixed(ms < 10_000 ? 1 : 0)} s`;
}
