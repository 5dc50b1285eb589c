import { sumOver, TONE_GRID } from './bandGrid';
import { dot } from '../dsp/statistics';

const BASS_BANDS = TONE_GRID.within([44, 88]);
/** Above most hum and rumble. */
const FORMANT_BANDS = TONE_GRID.within([300, 4000]);
/** Where sixths of an octave tell a voice's harmonics apart. */
export const HARMONIC_BANDS = TONE_GRID.within([160, 2000]);
/** A share of the frame's power, under which a band holds no harmonic. */
const HARMONIC_FLOOR = 3e-4;
/** A speaker's pitch has moved on by then, and a singer's has not. */
const SUSTAIN_MS = 70;

/** What tells music from speech, for each frame of the ToneLog. */
export class ContentLog {
  readonly bassPowers: number[] = [];
  readonly formantPowers: number[] = [];
  /** How alike the harmonics are to those a moment before, from -1 to 1. */
  readonly sustains: number[] = [];
  private readonly amplitudes = new Float64Array(HARMONIC_BANDS.length);
  /** The latest frames' peaks and dips against their neighbours, each of length 1, in a ring. */
  private readonly ripples: Float64Array[];

  constructor(hopMs: number) {
    const length = 1 + Math.round(SUSTAIN_MS / hopMs);
    this.ripples = Array.from({ length }, () => new Float64Array(HARMONIC_BANDS.length - 2));
  }

  add(powers: Float32Array, voicePower: number): void {
    const { amplitudes, ripples, sustains } = this;
    for (let at = 0; at < amplitudes.length; at++) {
      amplitudes[at] = Math.sqrt(Math.max(1e-30, powers[HARMONIC_BANDS[at]] + HARMONIC_FLOOR * voicePower));
    }
    const ripple = ripples[sustains.length % ripples.length];
    for (let at = 0; at < ripple.length; at++) {
      const around = Math.sqrt(amplitudes[at] * amplitudes[at + 2]);
      ripple[at] = (amplitudes[at + 1] - around) / (amplitudes[at + 1] + around);
    }
    const size = Math.sqrt(dot(ripple, ripple)) + 1e-9;
    for (let at = 0; at < ripple.length; at++) ripple[at] /= size;
    sustains.push(dot(ripple, ripples[(sustains.length + 1) % ripples.length]));
    this.bassPowers.push(sumOver(powers, BASS_BANDS));
    this.formantPowers.push(sumOver(powers, FORMANT_BANDS));
  }
}
