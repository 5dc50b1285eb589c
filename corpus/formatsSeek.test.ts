import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { drain } from 'audio-engine/drain';
import { seededRandom } from 'audio-engine/dsp/random';
import { dot, mean } from 'audio-engine/dsp/statistics';
import { nodeAac } from 'audio-engine/formats/aac/nodeAac';
import { keepRanges } from 'audio-engine/formats/pieces';
import { TrackStore } from 'audio-engine/formats/trackStore';
import { nodeFiles } from 'audio-engine/node/nodeFiles';
import { collect } from 'audio-engine/testing/streams';

import { generate, PACKINGS, saved } from './formats/generated';
import { ffmpeg } from './support/ffmpeg';
import { recording, sampleOf } from './support/recordings';

const EXCERPT_FRAMES = 12_000;
const excerpt = (track, from: number) => collect(keepRanges(track.blocks(from), [{ start: 0, end: EXCERPT_FRAMES }]));

/** Reads excerpts side by side, before and after a whole run, and holds each to that run. */
function assertSeeks(file: string) {
  return new TrackStore(nodeFiles, nodeAac).use(file, async (track) => {
    const random = seededRandom(file.length);
    const { frames } = track.info;
    const starts = [1, frames - 3000, 2 * frames, ...Array.from({ length: 5 }, () => Math.floor(random() * frames))];
    const excerpts = () => Promise.all(starts.map(async (from) => ({ from, part: await excerpt(track, from) })));
    const early = await excerpts();
    const [whole] = await collect(track.blocks());
    for (const { from, part } of [...early, ...(await excerpts())]) {
      const expected = whole.subarray(from, from + EXCERPT_FRAMES);
      assert.equal(part[0]?.length ?? 0, expected.length, `from ${from}`);
      const error = expected.map((sample, at) => sample - part[0][at]);
      // An IMA4 block states only the top bits of its first sample, which leaves a small DC offset.
      const offset = track.info.codec.includes('ima') ? error.length * (mean(error) || 0) ** 2 : 0;
      assert.ok(dot(error, error) - offset <= 1e-5 * dot(expected, expected), `from ${from}`);
    }
  });
}

const isPlainPcm = (packing: string) => /\.(wav|aiff) -c:a pcm/.test(packing);
for (const packing of [
  ...sampleOf(PACKINGS.filter(isPlainPcm), 2, 1),
  ...PACKINGS.filter((each) => !isPlainPcm(each)),
]) {
  // Each decoder invents its own noise for AAC's substituted bands.
  test(`a read from any frame is within -50 dB of a whole one: ${packing}`, async () =>
    assertSeeks(await generate(packing, /flac|opus|aac|mp3/.test(packing) ? 7 : 1.5, '-aac_pns', '0')));
}

test('so is one across gaps, edits, joins and mixed tracks', async () => {
  for (const name of ['gap.m4a', 'reordered.m4a', 'joined.mp3', 'two-tracks.mp4']) {
    await assertSeeks(recording(`faults/${name}`));
  }
  await assertSeeks(await generate('drift.m4a -aac_pns 0', 10, '-bsf:a', 'setts=ts=TS*1.1'));
});

test('so is one far into an MP3 of constant bit rate, with or without its info frame', async () => {
  for (const packing of ['cbr.mp3', 'cbr48.mp3 -ar 48000 -write_xing 0']) {
    await assertSeeks(await generate(`${packing} -ac 1 -compression_level 9`, 40));
  }
});

test('so is one past damage', async () => {
  for (const packing of ['hurt.flac', 'hurt.mp3', 'hurt.m4a -aac_pns 0']) {
    const bytes = readFileSync(await generate(packing, 10));
    await assertSeeks(saved('hurt', bytes.fill(0, bytes.length >> 2, (bytes.length >> 2) + 3000)));
  }
});

for (const extension of ['wav', 'flac', 'mp3', 'm4a', 'opus']) {
  test(`a seek in a long ${extension} reads little of it`, async () => {
    const file = saved(`long.${extension}`);
    const part = await generate(`part.${extension === 'm4a' ? 'aac' : extension} -b:a 256k -ar 48000`, 5);
    const copied = ['wav', 'flac'].includes(extension) ? ['-compression_level', '0'] : ['-c', 'copy'];
    const evenly = extension === 'm4a' ? ['-bsf:a', 'setts=ts=N*1024/SR/TB'] : [];
    await ffmpeg('-stream_loop', '49', '-i', part, ...copied, ...evenly, file);
    let readBytes = 0;
    const open = async (path: string) => {
      const source = await nodeFiles.open(path);
      const read = (offset: number, length: number) => ((readBytes += length), source.read(offset, length));
      return { size: source.size, read, close: () => source.close() };
    };
    await new TrackStore({ ...nodeFiles, open }, nodeAac).useFresh(file, async (track) => {
      // Ogg has no index, so the first seek walks its pages.
      if (extension === 'opus') await drain(track.blocks(track.info.frames));
      for (const share of [0.3, 0.9, 0.1]) {
        readBytes = 0;
        await excerpt(track, Math.floor(share * track.info.frames));
        assert.ok(readBytes < 1e6, `${readBytes} of ${track.info.sizeBytes} bytes`);
      }
    });
  });
}
