import assert from 'node:assert/strict';

import { nodeAac } from 'audio-engine/formats/aac/nodeAac';
import { TrackStore } from 'audio-engine/formats/trackStore';
import { nodeFiles } from 'audio-engine/node/nodeFiles';
import { collect } from 'audio-engine/testing/streams';

import { decode } from '../support/ffmpeg';

const LOSSY_ERRORS: Record<string, number> = { mp3: 2e-5, opus: 1e-3 };

export function readWhole(file: string) {
  return new TrackStore(nodeFiles, nodeAac).useFresh(file, async (track) => {
    return { channels: await collect(track.blocks()), info: track.info };
  });
}

/** Lossless and ADPCM files must give ffmpeg's very samples, MP3 and Opus nearly so. AAC's noise bands differ by design. */
export async function assertReadsLikeFfmpeg(file: string) {
  const [ours, theirs] = await Promise.all([readWhole(file), decode(file)]);
  const { codec, sampleRate, frames, notices } = ours.info;
  assert.deepEqual([sampleRate, ours.channels.length, notices], [theirs.sampleRate, theirs.channels.length, []]);
  const extraFrames = frames - theirs.channels[0].length;
  // ffmpeg 5.1 plays the last packet of AAC, or of any lossy codec in MP4, whole.
  const isPadded = codec === 'aac' || (ours.info.format === 'm4a' && codec in LOSSY_ERRORS);
  assert.ok(
    Math.abs(extraFrames) <= (isPadded ? (codec === 'mp3' ? 1152 : 1024) : 0),
    `${extraFrames} frames more than ffmpeg`,
  );
  if (codec === 'aac') return ours;
  ours.channels.forEach((samples, channel) => {
    const error = samples.reduce(
      (most, sample, at) => Math.max(most, Math.abs(sample - theirs.channels[channel][at])),
      0,
    );
    assert.ok(error <= (LOSSY_ERRORS[codec] ?? 0), `a sample differs by ${error}`);
  });
  return ours;
}
