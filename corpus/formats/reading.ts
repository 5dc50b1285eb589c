import assert from 'node:assert/strict';

import { nodeAac } from 'audio-engine/formats/aac/nodeAac';
import { TrackStore } from 'audio-engine/formats/trackStore';
import { nodeFiles } from 'audio-engine/node/nodeFiles';
import { concat } from 'audio-engine/testing/signals';

import { decode } from '../support/ffmpeg';

export function readWhole(file: string) {
  return new TrackStore(nodeFiles, nodeAac).useFresh(file, async (track) => {
    const blocks: Float32Array[][] = [];
    for await (const block of track.blocks()) blocks.push(block.map((samples) => samples.slice()));
    return { info: track.info, channels: blocks[0].map((_, channel) => concat(blocks.map((block) => block[channel]))) };
  });
}

/** Lossless and ADPCM files must give ffmpeg's very samples, and MP3 nearly so. AAC's noise bands differ by design. */
export async function assertReadsLikeFfmpeg(file: string) {
  const [ours, theirs] = await Promise.all([readWhole(file), decode(file)]);
  const { codec, sampleRate, frames, notices } = ours.info;
  assert.deepEqual([sampleRate, ours.channels.length, notices], [theirs.sampleRate, theirs.channels.length, []]);
  const extraFrames = frames - theirs.channels[0].length;
  assert.ok(
    Math.abs(extraFrames) <= (['aac', 'opus'].includes(codec) || file.endsWith('mp3.mp4') ? 1152 : 0),
    `${extraFrames} frames more than ffmpeg`,
  );
  if (codec === 'aac' || codec === 'opus') return ours;
  ours.channels.forEach((samples, channel) => {
    const error = samples.reduce(
      (most, sample, at) => Math.max(most, Math.abs(sample - theirs.channels[channel][at])),
      0,
    );
    assert.ok(error <= (codec === 'mp3' ? 2e-5 : 0), `a sample differs by ${error}`);
  });
  return ours;
}
