import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Job } from '../job';
import { copyPlayable } from './playableCopy';
import { renderTrack } from './render';
import { isCancellation } from '../model/errors';
import { PRESETS } from '../model/presets';
import { assertNear } from '../testing/assertNear';
import { MemoryFiles } from '../testing/memoryFiles';
import { mix, sine, whiteNoise } from '../testing/signals';
import { reportOf, trackOf, wavIn } from './testing/bench';

function songAt(sampleRate, db) {
  const tone = sine({ hz: 440, db, seconds: 1, sampleRate });
  return { sampleRate, channels: [1, 2].map((seed) => mix(tone, whiteNoise(tone.length, db - 30, seed))) };
}

function requestFor(audio, content?) {
  return {
    profile: reportOf(audio, content),
    presetId: 'auto',
    controls: PRESETS.auto.base,
    repairs: [],
    output: 'out.wav',
  };
}

test('After is measured on its way to the file, as the content that the source was taken for', async () => {
  const audio = songAt(44100, -6);
  const request = requestFor(audio, 'speech');
  const files = new MemoryFiles();
  const progress = [];
  const result = await renderTrack(trackOf(audio), request, files, new Job({ onProgress: (at) => progress.push(at) }));

  assertNear(result.lufs, -14, 0.02);
  assert.equal(result.after.content, 'speech');
  assert.equal(result.matchGainDb, request.profile.analysis.integratedLufs - result.lufs);
  assert.equal(wavIn(files, 'out.wav').channels[1].length, 44100);
  assert.deepEqual([...new Set(progress.map(({ stage }) => stage))], ['tuning', 'rendering']);
  assert.equal(progress.at(-1).rounds.length, result.iterations);
  assert.deepEqual(progress.at(-1).rounds.at(-1), { lufs: result.lufs, truePeakDbtp: result.truePeakDbtp });
});

test('a cancel at any report leaves no file', async () => {
  for (let cancelAt = 1; cancelAt <= 4; cancelAt++) {
    const audio = songAt(44100, -cancelAt);
    const files = new MemoryFiles();
    const controller = new AbortController();
    let reports = 0;
    const job = new Job({ signal: controller.signal, onProgress: () => ++reports === cancelAt && controller.abort() });
    await assert.rejects(renderTrack(trackOf(audio), requestFor(audio), files, job), isCancellation);
    assert.equal(files.contents.size, 0);
  }
});

test('the copy of Before has the rate and length of After', async () => {
  for (const [sourceRate, playedRate] of [
    [5512, 48000],
    [8000, 8000],
    [96000, 96000],
    [176400, 44100],
    [192000, 48000],
  ]) {
    const audio = songAt(sourceRate, -12);
    const [before, after] = [new MemoryFiles(), new MemoryFiles()];
    assert.deepEqual(await copyPlayable(trackOf(audio), requestFor(audio), before, new Job()), { gainDb: 0 });
    await renderTrack(trackOf(audio), requestFor(audio), after, new Job());
    for (const { sampleRate, channels } of [before, after].map((files) => wavIn(files, 'out.wav'))) {
      assert.deepEqual([sampleRate, channels[1].length], [playedRate, playedRate]);
    }
  }
});

test('the copy of a source above full scale is turned down instead of clipped', async () => {
  const audio = songAt(44100, 20);
  const files = new MemoryFiles();
  const { gainDb } = await copyPlayable(trackOf(audio), requestFor(audio), files, new Job());
  assertNear(gainDb, -20.3, 0.15);
  const [left] = wavIn(files, 'out.wav').channels;
  audio.channels[0].forEach((sample, at) => assertNear(left[at], sample * 10 ** (gainDb / 20), 1e-4));
});

test('the copy of a faint source is raised until it can be heard, as far as its peaks allow', async () => {
  const audio = songAt(44100, -55);
  const gainOf = async () =>
    (await copyPlayable(trackOf(audio), requestFor(audio), new MemoryFiles(), new Job())).gainDb;
  assertNear(reportOf(audio).analysis.integratedLufs + (await gainOf()), -20, 0.01);
  audio.channels[0][5000] = 0.1;
  assertNear(await gainOf(), 20, 0.01);
});
