import { dbToGain } from './level';
import type { Band } from '../model/analysis';

/**
 * A second-order state-variable filter: (high·s² + band·s + low) / (s² + damping·s + 1).
 * Unlike a direct-form biquad, it stays accurate in 32-bit floats at a corner of a few hertz.
 */
export interface FilterShape {
  /** The corner as tan(π · hz / sampleRate). */
  corner: number;
  /** 1 / Q. */
  damping: number;
  high: number;
  band: number;
  low: number;
}

/** No filter is tuned above this share of the sample rate. */
export const HIGHEST_CORNER = 0.45;

/** The two sections of a fourth-order Butterworth filter. */
const STEEP_DAMPINGS = [2 * Math.cos(Math.PI / 8), 2 * Math.sin(Math.PI / 8)];

function cornerAt(hz: number, sampleRate: number): number {
  return Math.tan(Math.PI * Math.min(hz / sampleRate, HIGHEST_CORNER));
}

function dampingOf({ widthOctaves }: Band): number {
  return 2 ** (widthOctaves / 2) - 2 ** (-widthOctaves / 2);
}

/** 12 dB an octave. */
export function lowPass(hz: number, sampleRate: number): FilterShape {
  return { corner: cornerAt(hz, sampleRate), damping: Math.SQRT2, high: 0, band: 0, low: 1 };
}

/** 12 dB an octave. */
export function highPass(hz: number, sampleRate: number, damping = Math.SQRT2): FilterShape {
  return { corner: cornerAt(hz, sampleRate), damping, high: 1, band: 0, low: 0 };
}

/** 24 dB an octave, and 3 dB down at `hz`. */
export function steepHighPass(hz: number, sampleRate: number): FilterShape[] {
  return STEEP_DAMPINGS.map((damping) => highPass(hz, sampleRate, damping));
}

/** 24 dB an octave, and 3 dB down at `hz`. */
export function steepLowPass(hz: number, sampleRate: number): FilterShape[] {
  return STEEP_DAMPINGS.map((damping) => ({ ...lowPass(hz, sampleRate), damping }));
}

/** 6 dB an octave, which shifts the phase above it least. */
export function gentleHighPass(hz: number, sampleRate: number): FilterShape {
  return { ...highPass(hz, sampleRate, 2), band: 1 };
}

/** Unity gain at the centre. */
export function bandPass(band: Band, sampleRate: number): FilterShape {
  const damping = dampingOf(band);
  return { corner: cornerAt(band.centreHz, sampleRate), damping, high: 0, band: damping, low: 0 };
}

/** The band's width is measured at half of `db`. */
export function bell(band: Band, db: number, sampleRate: number): FilterShape {
  const halfGain = dbToGain(db / 2);
  const damping = dampingOf(band);
  const corner = cornerAt(band.centreHz, sampleRate);
  return { corner, damping: damping / halfGain, high: 1, band: damping * halfGain, low: 1 };
}

/** Reaches half of `db` at `hz`. */
export function highShelf(hz: number, db: number, sampleRate: number): FilterShape {
  const halfGain = dbToGain(db / 2);
  const corner = cornerAt(hz, sampleRate) * Math.sqrt(halfGain);
  return { corner, damping: Math.SQRT2, high: halfGain ** 2, band: Math.SQRT2 * halfGain, low: 1 };
}

/** Gives what `shape` takes away from a signal. */
export function removedBy(shape: FilterShape): FilterShape {
  return { ...shape, high: 1 - shape.high, band: shape.damping - shape.band, low: 1 - shape.low };
}

/** The power gain of filters in series. */
export function powerResponse(shapes: readonly FilterShape[], hz: number, sampleRate: number): number {
  return shapes.reduce((gain, { corner, damping, high, band, low }) => {
    const ratio = cornerAt(hz, sampleRate) / corner;
    const passed = (low - high * ratio ** 2) ** 2 + (band * ratio) ** 2;
    return (gain * passed) / ((1 - ratio ** 2) ** 2 + (damping * ratio) ** 2);
  }, 1);
}

/** The same filter as the biquad (b0 + b1/z + b2/z²) / (1 + a1/z + a2/z²). */
export function fromBiquad([b0, b1, b2, a1, a2]: readonly number[]): FilterShape {
  const atDc = 1 + a1 + a2;
  const atNyquist = 1 - a1 + a2;
  const between = Math.sqrt(atDc * atNyquist) / 2;
  return {
    corner: Math.sqrt(atDc / atNyquist),
    damping: (1 - a2) / between,
    high: (b0 - b1 + b2) / atNyquist,
    band: (b0 - b2) / between,
    low: (b0 + b1 + b2) / atDc,
  };
}
