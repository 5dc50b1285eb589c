import { sumOver, TONE_GRID } from './bandGrid';

const BASS_BANDS = TONE_GRID.within([44, 88]);
/** Above most hum and rumble. */
const FORMANT_BANDS = TONE_GRID.within([300, 4000]);
/** Where sixths of an octave tell a voice's harmonics apart. */
const HARMONIC_BANDS = TONE_GRID.within([160, 2000]);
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
  /** The latest frames' peaks and dips against their neighbours, in a ring. */
  private readonly ripples: Float64Array[];
  private readonly energies: Float64Array;

  constructor(hopMs: number) {
    const length = 1 + Math.round(SUSTAIN_MS / hopMs);
    this.ripples = Array.from({ length }, () => new Float64Array(HARMONIC_BANDS.length - 2));
    this.energies = new Float64Array(length);
  }

  add(powers: Float32Array, voicePower: number): void {
    const { amplitudes, ripples, energies, sustains } = this;
    for (let at = 0; at < amplitudes.length; at++) {
      amplitudes[at] = Math.sqrt(Math.max(1e-30, powers[HARMONIC_BANDS[at]] + HARMONIC_FLOOR * voicePower));
    }
    const now = sustains.length % ripples.length;
    const then = (now + 1) % ripples.length;
    const ripple = ripples[now];
    const earlier = ripples[then];
    let energy = 0;
    let match = 0;
    for (let at = 0; at < ripple.length; at++) {
      const around = Math.sqrt(amplitudes[at] * amplitudes[at + 2]);
      ripple[at] = (amplitudes[at + 1] - around) / (amplitudes[at + 1] + around);
      energy += ripple[at] * ripple[at];
      match += ripple[at] * earlier[at];
    }
    energies[now] = energy;
    sustains.push(match / Math.sqrt(energy * energies[then] + 1e-18));
    this.bassPowers.push(sumOver(powers, BASS_BANDS));
    this.formantPowers.push(sumOver(powers, FORMANT_BANDS));
  }
}
