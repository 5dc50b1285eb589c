// Faults to plant in clean recordings. Each takes decoded audio and gives a changed copy, never clamped.
import { writeFileSync } from 'node:fs';

import { dbToGain } from 'audio-engine/dsp/level';
import { seededRandom } from 'audio-engine/dsp/random';
import { whiteNoise } from 'audio-engine/testing/signals';

import type { Decoded } from './ffmpeg';

export interface Span {
  startSeconds: number;
  seconds: number;
}

export interface Bell {
  hz: number;
  db: number;
  /** Between the points of half the gain in dB. 1.39 is a Q of 1. */
  octaves: number;
}

/** The usual place and size of each tonal fault. */
export const BELLS = {
  mud: { hz: 300, db: 9, octaves: 1.39 },
  harshness: { hz: 3500, db: 9, octaves: 1.39 },
  sibilance: { hz: 7000, db: 10, octaves: 1 },
} satisfies Record<string, Bell>;

/** The same fault up to a quarter of an octave away, and from 0.7 to 1.25 times as wide. */
export function varied({ hz, db, octaves }: Bell, seed: number): Bell {
  const random = seededRandom(seed * 7919);
  return { hz: hz * 2 ** ((random() - 0.5) / 2), db, octaves: octaves * (0.7 + 0.55 * random()) };
}

function mapChannels(audio: Decoded, change: (samples: Float32Array, channel: number) => Float32Array): Decoded {
  return { sampleRate: audio.sampleRate, channels: audio.channels.map(change) };
}

function biquad(samples: Float32Array, [b0, b1, b2]: number[], [a0, a1, a2]: number[]): Float32Array {
  const output = new Float32Array(samples.length);
  for (let at = 0, s1 = 0, s2 = 0; at < samples.length; at++) {
    const y = (b0 * samples[at] + s1) / a0;
    s1 = b1 * samples[at] - a1 * y + s2;
    s2 = b2 * samples[at] - a2 * y;
    output[at] = y;
  }
  return output;
}

/** Fourth-order Butterworth. */
function passOnly(side: 'below' | 'above', hz: number, samples: Float32Array, sampleRate: number): Float32Array {
  const angle = (2 * Math.PI * hz) / sampleRate;
  const cos = Math.cos(angle);
  const zeros = side === 'below' ? [(1 - cos) / 2, 1 - cos, (1 - cos) / 2] : [(1 + cos) / 2, -1 - cos, (1 + cos) / 2];
  return [0.5412, 1.3066].reduce((signal, q) => {
    const alpha = Math.sin(angle) / (2 * q);
    return biquad(signal, zeros, [1 + alpha, -2 * cos, 1 - alpha]);
  }, samples);
}

function rms(samples: Float32Array): number {
  let energy = 0;
  for (let at = 0; at < samples.length; at++) energy += samples[at] ** 2;
  return Math.sqrt(energy / samples.length);
}

function plus(samples: Float32Array, added: Float32Array, gain: number): Float32Array {
  const output = new Float32Array(samples.length);
  for (let at = 0; at < samples.length; at++) output[at] = samples[at] + gain * added[at];
  return output;
}

export function withGain(audio: Decoded, db: number): Decoded {
  return mapChannels(audio, (samples) => plus(samples, samples, dbToGain(db) - 1));
}

export function excerpt(audio: Decoded, { startSeconds, seconds }: Span): Decoded {
  const start = Math.round(startSeconds * audio.sampleRate);
  return mapChannels(audio, (samples) => samples.subarray(start, start + Math.round(seconds * audio.sampleRate)));
}

/** Up to `seconds` from the middle. */
export function middle(audio: Decoded, seconds: number): Decoded {
  return excerpt(audio, {
    startSeconds: Math.max(0, (audio.channels[0].length / audio.sampleRate - seconds) / 2),
    seconds,
  });
}

/** A seeded place away from both ends. */
export function placeIn(audio: Decoded, seconds: number, seed: number): Span {
  const length = audio.channels[0].length / audio.sampleRate;
  return { startSeconds: (0.1 + 0.8 * seededRandom(seed * 104729)()) * (length - seconds), seconds };
}

/** `clean`, with `span` taken from `fault` applied to it. */
export function onlyDuring(clean: Decoded, span: Span, fault: (audio: Decoded) => Decoded): Decoded {
  const changed = fault(excerpt(clean, span));
  return mapChannels(clean, (samples, channel) => {
    const output = samples.slice();
    output.set(changed.channels[channel], Math.round(span.startSeconds * clean.sampleRate));
    return output;
  });
}

/** A peaking equalizer, as ffmpeg's `equalizer` makes it from a Q. */
export function withBell(audio: Decoded, { hz, db, octaves }: Bell): Decoded {
  const angle = (2 * Math.PI * hz) / audio.sampleRate;
  const alpha = Math.sin(angle) * Math.sinh((Math.LN2 / 2) * octaves);
  const side = (gain: number): number[] => [1 + alpha * gain, -2 * Math.cos(angle), 1 - alpha * gain];
  return mapChannels(audio, (samples) => biquad(samples, side(dbToGain(db / 2)), side(dbToGain(-db / 2))));
}

/** Fizz at 8 to 16 kHz that follows the music's level, `db` against the music, as generated songs have it. */
export function withShimmer(audio: Decoded, db = -14, seed = 1): Decoded {
  const { sampleRate } = audio;
  return mapChannels(audio, (samples, channel) => {
    const highs = passOnly('above', 8000, whiteNoise(samples.length, 0, seed + channel), sampleRate);
    const fizz = passOnly('below', Math.min(16000, 0.48 * sampleRate), highs, sampleRate);
    for (let at = 0, level = 0; at < samples.length; at++) {
      level += (Math.abs(samples[at]) - level) / (0.03 * sampleRate);
      fizz[at] *= level;
    }
    return plus(samples, fizz, (dbToGain(db) * rms(samples)) / rms(fizz));
  });
}

/** `noise`, repeated as needed, `db` against the recording. */
export function withNoise(audio: Decoded, noise: Float32Array, db: number): Decoded {
  const gain = (dbToGain(db) * rms(audio.channels[0])) / rms(noise);
  const looped = audio.channels[0].map((_, at) => noise[at % noise.length]);
  return mapChannels(audio, (samples) => plus(samples, looped, gain));
}

/** Steady noise under `belowHz`, `db` against the recording. */
export function withRumble(audio: Decoded, db = -6, belowHz = 30, seed = 1): Decoded {
  const noise = whiteNoise(audio.channels[0].length, 0, seed);
  return withNoise(audio, passOnly('below', belowHz, noise, audio.sampleRate), db);
}

/** White noise, `db` against the recording. */
export function withHiss(audio: Decoded, db: number): Decoded {
  return withNoise(audio, whiteNoise(audio.channels[0].length, 0, 1), db);
}

/** Driven until `share` of the samples pass `level`, and cut off there. */
export function withClipping(audio: Decoded, share = 0.1, level = 1): Decoded {
  const sizes = audio.channels[0].map(Math.abs).sort();
  const drive = 1 / sizes[Math.floor((1 - share) * sizes.length)];
  return mapChannels(audio, (samples) => samples.map((sample) => level * Math.max(-1, Math.min(1, drive * sample))));
}

/** Stereo with its side raised to `sideToMidDb`. */
export function withWideImage(audio: Decoded, sideToMidDb = 3): Decoded {
  const [left, right] = audio.channels;
  const [mid, side] = [plus(left, right, 1), plus(left, right, -1)];
  const gain = (dbToGain(sideToMidDb) * rms(mid)) / rms(side);
  return withGain(
    mapChannels(audio, (_, channel) => plus(mid, side, channel === 0 ? gain : -gain)),
    -6,
  );
}

/** Stereo whose right channel is inverted under `belowHz`, by a Linkwitz-Riley split that both channels share. */
export function withBassOutOfPhase(audio: Decoded, belowHz = 120): Decoded {
  return mapChannels(audio, (samples, channel) => {
    const twice = (side: 'below' | 'above'): Float32Array =>
      passOnly(side, belowHz, passOnly(side, belowHz, samples, audio.sampleRate), audio.sampleRate);
    return plus(twice('above'), twice('below'), channel === 0 ? 1 : -1);
  });
}

/** Saves 32-bit float WAV, which keeps samples above full scale. */
export function saveFloatWav(file: string, { sampleRate, channels }: Decoded): void {
  const samples = new Float32Array(channels[0].length * channels.length);
  channels.forEach((channel, index) => {
    for (let at = 0; at < channel.length; at++) samples[at * channels.length + index] = channel[at];
  });
  const header = Buffer.from('RIFF____WAVEfmt \x10\0\0\0\x03\0____________\x20\0data____', 'latin1');
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.writeUInt16LE(channels.length, 22);
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * channels.length * 4, 28);
  header.writeUInt16LE(channels.length * 4, 32);
  header.writeUInt32LE(samples.byteLength, 40);
  writeFileSync(file, Buffer.concat([header, Buffer.from(samples.buffer)]));
}
