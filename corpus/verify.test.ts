// Real exports, spoiled by ffmpeg as other tools would spoil them.
import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { before, describe, test } from 'node:test';

import { EXPORT_FORMAT_IDS, verifyExport } from 'audio-engine';

import { saved } from './formats/generated';
import { engine, exportOf } from './support/exporting';
import { ffmpeg } from './support/ffmpeg';
import { recording, recordings, sampleOf, scratchFolder } from './support/recordings';

const folder = scratchFolder();
let files = 0;
const newFile = (extension = 'wav') => join(folder, `${files++}.${extension}`);

for (const shelf of ['music', 'speech']) {
  const all = recordings(shelf);
  for (const original of sampleOf(all, 1, 11)) {
    describe(basename(original), () => {
      let exported;
      let loudSecond;
      before(async () => {
        const source = newFile();
        await ffmpeg('-t', '20', '-i', original, '-vn', '-c:a', 'pcm_f32le', source);
        exported = await exportOf(source);
        const { stepMs, values } = (await engine.analyze(source, {})).detail.passageLufs;
        loudSecond = (values.indexOf(Math.max(...values.map((lufs) => lufs ?? -99))) * stepMs) / 1000;
      });

      async function assertFinds(file, overall, id, reason) {
        const verification = await verifyExport(engine, file, exported.request);
        const check = verification.checks.find((candidate) => candidate.id === id);
        assert.deepEqual([verification.overall, check.verdict], [overall, overall], verification.summary);
        assert.match(verification.summary, reason);
      }

      async function spoiled(...args) {
        const file = newFile();
        await ffmpeg('-i', exported.output, '-c:a', 'pcm_s24le', ...args, file);
        return file;
      }

      test('truncated', async () => {
        const [file, bytes] = [newFile(), readFileSync(exported.output)];
        writeFileSync(file, bytes.subarray(0, Math.floor(bytes.length * 0.7)));
        await assertFinds(file, 'fail', 'duration', /shorter/);
      });

      test('clipping added', async () => {
        await assertFinds(await spoiled('-af', 'volume=20dB'), 'fail', 'clipping', /clipped/);
      });

      test('over the ceiling', async () => {
        const gainDb = exported.request.ceilingDbtp + 0.3 - exported.verification.truePeakDbtp;
        await assertFinds(await spoiled('-af', `volume=${gainDb}dB`), 'fail', 'truePeak', /over the ceiling/);
      });

      test('the wrong rate', async () => {
        const file = await spoiled('-af', 'volume=-0.3dB', '-ar', '88200');
        await assertFinds(file, 'fail', 'sampleRate', /rate is 88.2 kHz, not [\d.]+ kHz\.$/);
      });

      test('the wrong channel count', async () => {
        const file = await spoiled('-ac', String(3 - exported.request.plan.channels));
        await assertFinds(file, 'fail', 'channels', /wrong channel count \([^)]+\)\.$/);
      });

      test('the wrong format under the right name', async () => {
        const file = await spoiled('-c:a', 'flac', '-f', 'flac');
        await assertFinds(file, 'fail', 'format', /FLAC inside, not WAV 24-bit\.$/);
      });

      test('a silenced stretch', async () => {
        const silence = `volume=0:enable='between(t,${loudSecond},${loudSecond + 0.3})'`;
        const file = await spoiled('-af', `asetnsamples=256:p=0,${silence}`);
        await assertFinds(file, 'fail', 'content', /drops out/);
      });

      test('late by one AAC packet', async () => {
        await assertFinds(await spoiled('-af', 'adelay=23:all=1'), 'fail', 'content', /23 ms late/);
      });

      test('another recording of the same length', async () => {
        const { sampleRate, channels, frames } = exported.request.plan;
        const [other, file] = [all[(all.indexOf(original) + 3) % all.length], newFile()];
        const fitted = `aresample=${sampleRate},alimiter=limit=0.5:level=0,apad,atrim=end_sample=${frames}`;
        await ffmpeg('-i', other, '-vn', '-af', fitted, '-ac', String(channels), '-c:a', 'pcm_s24le', file);
        await assertFinds(file, 'fail', 'content', /does not line up/);
      });

      test('stripped tags', async () => {
        await assertFinds(await spoiled('-map_metadata', '-1'), 'warn', 'metadata', /did not read back/);
      });
    });
  }
}

describe('cover art', () => {
  const coverOf = (file) => ffmpeg('-i', file, '-an', '-c:v', 'copy', '-f', 'image2pipe', '-');
  for (const [index, format] of EXPORT_FORMAT_IDS.entries()) {
    test(`is kept in ${format} and verified, and the report names the tags that stay behind`, async () => {
      const source = newFile('flac');
      const inputs = ['-t', '3', '-i', recordings('music')[0], '-f', 'lavfi', '-i', 'color=s=16x16:d=0.04'];
      const attached = [
        '-map',
        '0:a',
        '-map',
        '1',
        '-c:v',
        index % 2 ? 'png' : 'mjpeg',
        '-disposition:v',
        'attached_pic',
      ];
      await ffmpeg(...inputs, ...attached, '-map_metadata', '-1', '-metadata', 'album=Tapes', source);
      const { output, request, verification } = await exportOf(source, { format });
      assert.deepEqual([verification.overall, verification.leftOut], ['pass', ['album']], verification.summary);
      const cover = await coverOf(source);
      assert.deepEqual([await coverOf(output), verification.tags.artwork.sizeBytes], [cover, cover.length]);

      const bytes = readFileSync(output);
      bytes[bytes.indexOf(cover) + 50] ^= 1;
      const { summary } = await verifyExport(engine, saved(`changed.${format}`, bytes), request);
      assert.match(summary, /but its artwork did not read back/);
    });
  }
});

test('an export of a recording that was not read whole warns, and gives the place', async () => {
  const { overall, summary, checks } = (await exportOf(recording('faults/one-bad.m4a'))).verification;
  assert.deepEqual([overall, checks[0].verdict], ['warn', 'warn']);
  assert.match(`${summary} ${checks[0].meaning}`, /that you imported was damaged.*at 0:0[34]/);
});
