// Takes out the pops and clicks that analysis marked. Nothing outside them changes.
import type { Repair } from './repair';
import { windowed, type Window } from './windowed';
import type { Click } from '../analysis/voice/schema';
import { filtered } from '../dsp/filtered';
import { lowPass, steepLowPass, type FilterShape } from '../dsp/filterShape';
import { Inpainter, type Gap } from '../dsp/inpainter';
import { clamp } from '../dsp/level';
import type { Track } from '../formats/track';
import { highestOf, type Span } from '../model/span';

/** All that lies under the first goes. Up to the second a voice has its pitch, so that goes only while the pop leads. */
const POP_HZ = { under: 75, upTo: 220 };
/** How much of a pop's power can lie in the upper band, against the lower. */
const UPPER_SHARE = 3;
const ENVELOPE_HZ = 20;
const FADE_MS = 20;
/** The filters have forgotten their start by then. */
const SETTLE_MS = 80;
const WINDOW_MS = 1000;

const CLICK_FRAME_MS = 22;
/** A click starts before it passes the sound around it, and rings on after. */
const CLICK_EDGE_MS = { before: 0.2, after: 0.8 };
/** The sound under a click may be a little louder than that around it. */
const CLICK_FROM = 1.3;

/** Forwards and then backwards, so that what is left can be taken from the sound without shifting it. */
function zeroPhase(samples: Float32Array, shapes: FilterShape[]): Float32Array {
  return filtered(filtered(samples.slice(), shapes).reverse(), shapes).reverse();
}

function popIn(samples: Float32Array, sampleRate: number): Float32Array {
  const lower = zeroPhase(samples, steepLowPass(POP_HZ.under, sampleRate));
  const upper = zeroPhase(samples, steepLowPass(POP_HZ.upTo, sampleRate)).map((sample, at) => sample - lower[at]);
  const [lowerPower, upperPower] = [lower, upper].map((band) =>
    zeroPhase(
      band.map((sample) => sample * sample),
      [lowPass(ENVELOPE_HZ, sampleRate)],
    ),
  );
  return lower.map(
    (sample, at) => sample + upper[at] * clamp((UPPER_SHARE * lowerPower[at]) / Math.abs(upperPower[at]) || 0, 0, 1),
  );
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

function withoutClicks(input: Track, clicks: readonly Click[]): Track {
  const { sampleRate } = input.info;
  const framesIn = (ms: number): number => Math.round((ms * sampleRate) / 1000);
  const inpainter = new Inpainter(sampleRate, CLICK_FRAME_MS);
  const { windowFrames, marginFrames: margin } = inpainter;

  function gapsOf({ startMs, endMs, ceiling }: Click, { around, start }: Window): Gap[] {
    const [from, to] = [startMs, endMs].map((ms) => clamp(framesIn(ms) - start + margin, 0, windowFrames));
    const highest = CLICK_FROM * ceiling;
    const isOver = (sample: number): boolean => Math.abs(sample) > highest;
    return around.flatMap((samples, channel) => {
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
