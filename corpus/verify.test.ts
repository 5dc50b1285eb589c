// Real exports, spoiled by ffmpeg as other tools would spoil them.
import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { before, describe, test } from 'node:test';

import { verifyExport } from 'audio-engine/verify/verifyExport';

import { engine, exportOf } from './support/exporting';
import { ffmpeg } from './support/ffmpeg';
import { recordings, sampleOf, scratchFolder } from './support/recordings';

const folder = scratchFolder();
let files = 0;
const newFile = (extension = 'wav') => join(folder, `${files++}.${extension}`);

for (const shelf of ['music', 'speech']) {
  const all = recordings(shelf);
  for (const recording of sampleOf(all, 1, 11)) {
    describe(basename(recording), () => {
      let exported;
      let loudSecond;
      before(async () => {
        const source = newFile();
        await ffmpeg('-t', '20', '-i', recording, '-vn', '-c:a', 'pcm_f32le', source);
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
        const [other, file] = [all[(all.indexOf(recording) + 3) % all.length], newFile()];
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

test('the report names the artwork and tags that stay behind', async () => {
  const source = newFile('flac');
  const inputs = ['-t', '3', '-i', recordings('speech')[0], '-f', 'lavfi', '-i', 'color=s=16x16:d=0.04'];
  const cover = ['-map', '0:a', '-map', '1', '-c:v', 'png', '-disposition:v', 'attached_pic'];
  await ffmpeg(...inputs, ...cover, '-map_metadata', '-1', '-metadata', 'album=Tapes', source);
  const { verification } = await exportOf(source);
  assert.deepEqual([verification.overall, verification.leftOut], ['pass', ['artwork', 'album']]);
});
