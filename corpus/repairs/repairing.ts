// One repair alone, on audio in memory.
import { recipeFor, repairsFor, type RepairId } from 'audio-engine';
import { repairedTrack } from 'audio-engine/repairs/repairedTrack';
import { analyzed } from 'audio-engine/testing/analyzed';
import { collect } from 'audio-engine/testing/streams';
import { trackOf } from 'audio-engine/wash/testing/bench';

import type { Decoded } from '../support/ffmpeg';

export function callsFor(id: RepairId, audio: Decoded): boolean {
  return repairsFor(analyzed(audio)).includes(id);
}

/** Unchanged where analysis does not call for the repair. */
export async function repairedBy(id: RepairId, audio: Decoded, profile = analyzed(audio)): Promise<Decoded> {
  const track = repairedTrack(trackOf(audio), { profile, ...recipeFor(profile), repairs: [id] });
  return { ...audio, channels: await collect(track.blocks()) };
}

export function mapSamples(audio: Decoded, change: (sample: number, channel: number) => number): Decoded {
  const channels = audio.channels.map((samples, channel) => {
    const changed = new Float32Array(samples.length);
    for (let at = 0; at < samples.length; at++) changed[at] = change(samples[at], channel);
    return changed;
  });
  return { ...audio, channels };
}

/** Signal-to-distortion ratio. */
export function sdrDb(clean: Decoded, spoiled: Decoded): number {
  let [signal, distortion] = [0, 0];
  clean.channels.forEach((samples, channel) => {
    const other = spoiled.channels[channel];
    for (let at = 0; at < samples.length; at++) {
      signal += samples[at] ** 2;
      distortion += (samples[at] - other[at]) ** 2;
    }
  });
  return 10 * Math.log10(signal / distortion);
}

function clippedSdrDb({ channels }: Decoded, level: number): number {
  let [signal, distortion] = [0, 0];
  for (const samples of channels) {
    for (let at = 0; at < samples.length; at++) {
      const over = Math.abs(samples[at]) - level;
      signal += samples[at] * samples[at];
      if (over > 0) distortion += over * over;
    }
  }
  return 10 * Math.log10(signal / distortion);
}

export function clippedToSdr(clean: Decoded, wantedDb: number): Decoded {
  let [low, high, level] = [0, 1, 0];
  for (let round = 0; round < 12; round++) {
    level = (low + high) / 2;
    if (clippedSdrDb(clean, level) < wantedDb) low = level;
    else high = level;
  }
  return mapSamples(clean, (sample) => Math.max(-level, Math.min(level, sample)));
}
