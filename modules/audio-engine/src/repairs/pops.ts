// Takes out the pops and clicks that analysis marked. Nothing outside them changes.
import type { Repair } from './repair';
import { windowed, type Window } from './windowed';
import { filtered } from '../dsp/filtered';
import { lowPass, steepLowPass, type FilterShape } from '../dsp/filterShape';
import { Inpainter, type Gap } from '../dsp/inpainter';
import { clamp } from '../dsp/level';
import type { Track } from '../formats/track';
import { highestOf, type Span } from '../model/span';

/** All that lies under this goes. */
const POP_HZ = 75;
/**
 * Higher up a voice has its pitch. A pop puts at most `share` times as much power into each band as into the one below,
 * and what a band has beyond that is the voice's.
 */
const PITCH_BANDS = [
  { upToHz: 110, share: 2 },
  { upToHz: 220, share: 0.3 },
];
const ENVELOPE_HZ = 20;
const FADE_MS = 20;
/** The filters have forgotten their start by then. */
const SETTLE_MS = 80;
const WINDOW_MS = 1000;

const CLICK_FRAME_MS = 45;
/** A click starts before it passes the sound around it, and rings on after. */
const CLICK_EDGE_MS = { before: 0.2, after: 0.8 };
/** The sound under a click may be a little louder than that around it. */
const CLICK_FROM = 1.3;
/** Stands for digital silence. */
const LEAST_LEVEL = 1e-6;

/** Forwards and then backwards, so that what is left can be taken from the sound without shifting it. */
function zeroPhase(samples: Float32Array, shapes: FilterShape[]): Float32Array {
  return filtered(filtered(samples.slice(), shapes).reverse(), shapes).reverse();
}

function popIn(samples: Float32Array, sampleRate: number): Float32Array {
  const under = (hz: number): Float32Array => zeroPhase(samples, steepLowPass(hz, sampleRate));
  const powersOf = (band: Float32Array): Float32Array =>
    zeroPhase(
      band.map((sample) => sample * sample),
      [lowPass(ENVELOPE_HZ, sampleRate)],
    );
  let below = under(POP_HZ);
  const [pop, popPowers] = [below.slice(), powersOf(below)];
  for (const { upToHz, share } of PITCH_BANDS) {
    const upTo = under(upToHz);
    const band = upTo.map((sample, at) => sample - below[at]);
    powersOf(band).forEach((power, at) => {
      popPowers[at] = clamp(share * popPowers[at], 0, Math.abs(power));
      pop[at] += band[at] * (popPowers[at] / Math.abs(power) || 0);
    });
    below = upTo;
  }
  return pop;
}

function withoutPops(input: Track, pops: readonly Span[]): Track {
  const { sampleRate } = input.info;
  const framesIn = (ms: number): number => Math.round((ms * sampleRate) / 1000);
  const [fade, margin, frames] = [FADE_MS, SETTLE_MS, WINDOW_MS].map(framesIn);

  function mend({ around, body, start }: Window): void {
    for (const { startMs, endMs } of pops) {
      const [from, to] = [framesIn(startMs) - fade - start, framesIn(endMs) + fade - start];
      const [first, end] = [Math.max(0, from), Math.min(frames, to)];
      if (first >= end) continue;
      body.forEach((samples, channel) => {
        const pop = popIn(around[channel].subarray(first, end + 2 * margin), sampleRate).subarray(margin);
        for (let at = first; at < end; at++)
          samples[at] -= pop[at - first] * Math.min(1, (at - from) / fade, (to - at) / fade);
      });
    }
  }

  return windowed(input, { key: `pops ${JSON.stringify(pops)}`, frames, margin, mend });
}

function withoutClicks(input: Track, clicks: readonly Span[]): Track {
  const { sampleRate } = input.info;
  const framesIn = (ms: number): number => Math.round((ms * sampleRate) / 1000);
  const inpainter = new Inpainter(sampleRate, CLICK_FRAME_MS);
  const { windowFrames, marginFrames: margin } = inpainter;

  function gapsOf({ startMs, endMs }: Span, { around, start }: Window): Gap[] {
    const [from, to] = [startMs, endMs].map((ms) => framesIn(ms) - start + margin);
    if (from < 0 || to > windowFrames) return [];
    return around.flatMap((samples, channel) => {
      // Read here and not in analysis, since the channel repair may have changed the level.
      const beside = [...samples.subarray(Math.max(0, 2 * from - to), from), ...samples.subarray(to, 2 * to - from)];
      const highest = CLICK_FROM * Math.max(LEAST_LEVEL, highestOf(beside, Math.abs));
      const isOver = (sample: number): boolean => Math.abs(sample) > highest;
      const part = samples.subarray(from, to);
      if (!part.some(isOver)) return [];
      const first = Math.max(0, from + part.findIndex(isOver) - framesIn(CLICK_EDGE_MS.before));
      const end = from + part.findLastIndex(isOver) + 1 + framesIn(CLICK_EDGE_MS.after);
      return { channel, start: first, end, lowest: -highest, highest };
    });
  }

  function mend(window: Window): void {
    const gaps = clicks.flatMap((click) => gapsOf(click, window));
    if (gaps.length === 0) return;
    const filled = inpainter.fill(
      window.around,
      gaps,
      highestOf(gaps, ({ highest }) => highest),
    );
    window.body.forEach((samples, channel) => samples.set(filled[channel].subarray(margin, -margin)));
  }

  return windowed(input, { key: `clicks ${JSON.stringify(clicks)}`, frames: windowFrames - 2 * margin, margin, mend });
}

export const depopped: Repair = (input, { profile }) => {
  const { pops, clicks } = profile.detail.traits;
  const declicked = clicks.length > 0 ? withoutClicks(input, clicks) : input;
  return pops.length > 0 ? withoutPops(declicked, pops) : declicked;
};
