import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createEngine } from '../createEngine';
import { dbToGain, powerToDb } from '../dsp/level';
import { writeAudio } from '../formats/write/writeAudio';
import { Job } from '../job';
import { renderExcerpt } from './excerpt';
import { CONTROL_IDS } from '../model/controls';
import { PRESET_IDS, PRESETS } from '../model/presets';
import { assertNear } from '../testing/assertNear';
import { MemoryFiles } from '../testing/memoryFiles';
import { concat, mix, sine, whiteNoise } from '../testing/signals';
import { streamOf } from '../testing/streams';
import { differenceDb, mastered, reportOf, trackOf, wavIn } from './testing/bench';

/** Notes and bursts of noise, twice a second, that differ between the channels. */
function song(seconds, sampleRate = 22050, db = 0) {
  const channels = [1, 2].map((side) => {
    const notes = [60, 320, 3300, 7000].map((hz) =>
      sine({ hz: hz + side, db: db - 14 - 4 * side, seconds, sampleRate }),
    );
    return mix(...notes, whiteNoise(notes[0].length, db - 22, side)).map(
      (sample, at) => sample * (0.1 + Math.exp((-30 * (at % (sampleRate / 2))) / sampleRate)),
    );
  });
  return { sampleRate, channels };
}

async function excerptOf(track, profile, span, controls, more = {}) {
  const files = new MemoryFiles();
  const recipe = controls && { presetId: 'auto', controls, repairs: [] };
  const result = await renderExcerpt(track, { profile, span, recipe, output: 'out.wav', ...more }, files, new Job());
  return { ...result, ...wavIn(files, 'out.wav') };
}

const within = ({ sampleRate, channels }, { startMs, endMs }, gainDb = 0) =>
  channels.map((samples) =>
    samples
      .slice(Math.round((startMs * sampleRate) / 1000), Math.round((endMs * sampleRate) / 1000))
      .map((sample) => sample * dbToGain(gainDb)),
  );

test('any span, under any preset and at any rate, is that span of the whole render', async () => {
  const songs = [song(6), song(5, 176400)].map((audio) => ({ audio, report: reportOf(audio) }));
  await fc.assert(
    fc.asyncProperty(fc.nat(3), fc.constantFrom(...PRESET_IDS), fc.nat(2500), async (pick, id, beforeEndMs) => {
      const { audio, report } = songs[pick === 3 ? 1 : 0];
      const startMs = report.source.durationMs - 100 - beforeEndMs;
      const excerpt = await excerptOf(trackOf(audio), report, { startMs, endMs: startMs + 1000 }, PRESETS[id].base);
      const whole = await mastered(audio, PRESETS[id].base, { report, sampleRate: excerpt.sampleRate });
      assertNear(excerpt.span.endMs, Math.min(startMs + 1000, report.source.durationMs), 0.05);
      assertNear(excerpt.matchGainDb, report.analysis.integratedLufs - whole.figures.lufs, 0.1);
      assertNear(excerpt.gainDb, whole.figures.gainDb, 0.3);

      const last = { ...whole.figures, controls: PRESETS[id].base };
      const again = await excerptOf(trackOf(audio), report, excerpt.span, PRESETS[id].base, { last });
      assert.ok(differenceDb(again.channels, within(whole, excerpt.span, again.gainDb - last.gainDb)) < -50);
    }),
    { seed: 3, numRuns: 8 },
  );
});

test('after a long pause, the compressor stands where it does in the whole render', async () => {
  const [loud, soft] = [song(3), song(1, 22050, -10)];
  const channels = loud.channels.map((first, side) =>
    concat([first, new Float32Array(5 * 22050), soft.channels[side]]),
  );
  const audio = { ...loud, channels };
  const controls = { ...PRESETS.auto.base, compAmount: 1, targetLufs: -23 };
  for (const report of [reportOf(audio, 'music'), reportOf(audio, 'speech')]) {
    const excerpt = await excerptOf(trackOf(audio), report, { startMs: 7900, endMs: 8500 }, controls);
    const whole = await mastered(audio, controls, { report });
    assert.ok(differenceDb(excerpt.channels, within(whole, excerpt.span, excerpt.gainDb - whole.figures.gainDb)) < -50);
  }
});

test('with no recipe it is the source, turned down only where that would clip', async () => {
  for (const db of [0, 20]) {
    const audio = song(2, 22050, db);
    const excerpt = await excerptOf(trackOf(audio), reportOf(audio), { startMs: 700, endMs: 1500 }, null);
    assert.equal(excerpt.gainDb < 0, db > 0);
    assert.equal(excerpt.gainDb + excerpt.matchGainDb, 0);
    assert.equal(excerpt.passageLufs.values.length, 8);
    assert.ok(differenceDb(excerpt.channels, within(audio, excerpt.span, excerpt.gainDb)) < -65);
  }
});

test('what each control removed, added to its output, is its input', async () => {
  const audio = song(5);
  const [report, track, span] = [reportOf(audio), trackOf(audio), { startMs: 3500, endMs: 4500 }];
  const controls = PRESETS['deep-clean'].base;
  const upToHere = { targetLufs: -23 };
  let input = within(audio, span);
  for (const id of CONTROL_IDS.slice(0, CONTROL_IDS.indexOf('targetLufs'))) {
    const whole = await mastered(audio, Object.assign(upToHere, { [id]: controls[id] }), { report });
    const output = within(whole, span, -whole.figures.gainDb);
    const removed = await excerptOf(track, report, span, controls, { removedBy: id });
    const gain = dbToGain(-removed.gainDb);
    const restored = output.map((samples, side) => samples.map((x, at) => x + gain * removed.channels[side][at]));
    assert.ok(differenceDb(restored, input) < -60, id);
    assert.ok(!removed.isSilent && removed.channels[0].every((sample) => Math.abs(sample) < 0.51), id);
    const power = removed.channels.flatMap((side) => [...side]).reduce((all, x) => all + x * x) / output[0].length;
    assertNear(powerToDb(power), -28, 4.1, id);
    input = output;
  }
});

test('a stage that is off, or has nothing to do, says that it removed nothing', async () => {
  const audio = song(1);
  for (const removedBy of ['mudCutDb', 'ceilingDbtp', 'hum']) {
    const controls = { ...PRESETS.auto.base, targetLufs: -23 };
    const span = { startMs: 0, endMs: 500 };
    assert.ok((await excerptOf(trackOf(audio), reportOf(audio), span, controls, { removedBy })).isSilent, removedBy);
  }
});

test('it reads no more of a long track than of a shorter one', async () => {
  const reads = [];
  for (const seconds of [40, 160]) {
    const audio = song(seconds, 8000);
    const [track, report] = [trackOf(audio), reportOf(audio)];
    let frames = 0;
    async function* blocks(fromFrame) {
      for await (const block of track.blocks(fromFrame)) yield ((frames += block[0].length), block);
    }
    const span = { startMs: 1000 * seconds - 9000, endMs: 1000 * seconds - 6000 };
    await excerptOf({ ...track, blocks }, report, span, PRESETS['deep-clean'].base);
    reads.push(frames);
  }
  assertNear(reads[1] / reads[0], 1, 0.05);
});

test('a whole render waits while an excerpt is made, and then goes on', async () => {
  const audio = song(20);
  const files = new MemoryFiles();
  const spec = { format: 'wav16', sampleRate: audio.sampleRate, channels: 2, metadata: null };
  await writeAudio(files, 'in.wav', spec, streamOf(audio.channels));
  const engine = createEngine({ files });
  const profile = await engine.analyze('in.wav', {});
  const recipe = { presetId: 'auto', controls: PRESETS.auto.base, repairs: [] };

  const create = files.create.bind(files);
  const stages = new Set();
  files.create = async (path) => {
    if (path === 'short.wav') await new Promise((resolve) => setTimeout(resolve, 500));
    return create(path);
  };
  const onProgress = ({ stage }) => stages.add(stage);
  const whole = engine.render('in.wav', { ...recipe, profile, output: 'whole.wav' }, { onProgress });
  await engine.renderExcerpt('in.wav', { profile, recipe, span: { startMs: 0, endMs: 1000 }, output: 'short.wav' });
  assert.deepEqual([...stages], ['tuning']);
  assertNear((await whole).lufs, -14, 0.1);
});
