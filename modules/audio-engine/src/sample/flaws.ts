// What a hurried mix does to a song, so that there is something to find and to wash.
import type { Stereo } from './band';
import { framesIn, SAMPLE_RATE } from './instruments';
import { BEAT_SECONDS, CLIMAX_BEAT } from './score';
import { filtered } from '../dsp/filtered';
import { bell } from '../dsp/filterShape';
import { clamp, dbToGain } from '../dsp/level';

const MUD = bell({ centreHz: 300, widthOctaves: 1.2 }, 9, SAMPLE_RATE);
const HARSHNESS = bell({ centreHz: 3500, widthOctaves: 1.2 }, 9, SAMPLE_RATE);
const DRIVE = dbToGain(2);
/** Under the level that counts as clipping, so that only the climax does. */
const CEILING = dbToGain(-0.4);
const OVERLOAD = { gain: dbToGain(8), seconds: 0.3 };
const FADE_SECONDS = 1;

/** Turns the whole mix up, and rides the peaks down smoothly. */
function squash([left, right]: Stereo): void {
  const gains = left.map((sample, at) => Math.min(DRIVE, CEILING / Math.max(Math.abs(sample), Math.abs(right[at]))));
  const attack = 1 + 1 / framesIn(0.004);
  const release = 1 + 1 / framesIn(0.08);
  for (let at = gains.length - 2; at >= 0; at--) gains[at] = Math.min(gains[at], gains[at + 1] * attack);
  for (let at = 1; at < gains.length; at++) gains[at] = Math.min(gains[at], gains[at - 1] * release);
  gains.forEach((gain, at) => {
    left[at] *= gain;
    right[at] *= gain;
  });
}

function overload(channel: Float32Array): void {
  const start = framesIn(CLIMAX_BEAT * BEAT_SECONDS);
  const frames = framesIn(OVERLOAD.seconds);
  for (let at = 0; at < frames; at++) {
    const gain = 1 + (OVERLOAD.gain - 1) * Math.sqrt(Math.sin((Math.PI * at) / frames));
    channel[start + at] = clamp(channel[start + at] * gain, -1, 1);
  }
}

function fadeOut(channel: Float32Array): void {
  const frames = framesIn(FADE_SECONDS);
  for (let at = 0; at < frames; at++) channel[channel.length - 1 - at] *= at / frames;
}

/** Makes a mix muddy, harsh and too loud, and clips it at one moment. */
export function spoil(mix: Stereo): Stereo {
  for (const channel of mix) filtered(channel, [MUD, HARSHNESS]);
  squash(mix);
  for (const channel of mix) {
    overload(channel);
    fadeOut(channel);
  }
  return mix;
}
