// Mixes left and right anew, as analysis asks: one side onto both, an inverted side back, or two voices to the middle.
import type { Repair } from './repair';
import { windowed, type Window } from './windowed';
import type { ChannelMix } from '../analysis/stereo/schema';
import { MAX_BLOCK_FRAMES } from '../ports';

const FADE_MS = 20;

export const remixed: Repair = (input, { profile: { source, detail } }) => {
  const { channelMixes } = detail.traits;
  const framesIn = (ms: number): number => Math.round((ms * source.sampleRate) / 1000);
  const fade = framesIn(FADE_MS);

  function mix(
    { body: [left, right], start }: Window,
    { startMs, endMs, matrix: [[ll, lr], [rl, rr]] }: ChannelMix,
  ): void {
    // At either end of the track there is nothing to fade from.
    const from = startMs > 0 ? framesIn(startMs) - start : -Infinity;
    const to = endMs < source.durationMs ? framesIn(endMs) - start : Infinity;
    for (let at = Math.max(0, from), end = Math.min(left.length, to); at < end; at++) {
      const inside = Math.min(at - from, to - at);
      const wet = inside < fade ? inside / fade : 1;
      const l = left[at];
      const r = right[at];
      left[at] = (1 - wet) * l + wet * (ll * l + lr * r);
      right[at] = (1 - wet) * r + wet * (rl * l + rr * r);
    }
  }

  return windowed(input, {
    key: `channels ${JSON.stringify(channelMixes)}`,
    frames: MAX_BLOCK_FRAMES,
    margin: 0,
    mend: (window) => channelMixes.forEach((channelMix) => mix(window, channelMix)),
  });
};
