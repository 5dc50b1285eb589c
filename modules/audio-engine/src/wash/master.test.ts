import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { dbToGain, gainToDb } from '../dsp/level';
import { resampledLength } from '../dsp/resampledLength';
import { Job } from '../job';
import { goalOf } from './loudness/solve';
import { solveMaster } from './master';
import { Premaster } from './premaster';
import { CONTROL_IDS, CONTROLS, snapControl } from '../model/controls';
import { PRESETS } from '../model/presets';
import { assertNear } from '../testing/assertNear';
import { concat, mix, sine, whiteNoise } from '../testing/signals';
import { collect } from '../testing/streams';
import { mastered, reportOf, toneIn, trackOf } from './testing/bench';

const RATE = 44100;
const mono = (samples, sampleRate = RATE) => ({ sampleRate, channels: [samples] });
const tone = (hz, db, seconds) => sine({ hz, db, seconds, sampleRate: RATE });

/** Noise with a drum-like hit every quarter second, `hitDb` above it. */
function beats(seconds, hitDb, seed = 1, sampleRate = RATE) {
  const period = sampleRate / 4;
  return whiteNoise(Math.round(seconds * sampleRate), -30, seed).map(
    (sample, at) => sample * (1 + dbToGain(hitDb) * Math.exp(-(at % period) / (0.002 * sampleRate))),
  );
}

function countedTrackOf(audio) {
  const { key, info, blocks } = trackOf(audio);
  const track = { key, info, passes: 0, blocks: () => (track.passes++, blocks()) };
  return track;
}

const anyControls = fc.record(
  Object.fromEntries(
    CONTROL_IDS.map((id) => [
      id,
      fc.double({ min: CONTROLS[id].min, max: CONTROLS[id].max, noNaN: true }).map((value) => snapControl(id, value)),
    ]),
  ),
);

test('any controls keep the ceiling and the length, and measure as predicted', async () => {
  const rates = fc.constantFrom(8000, 16000, 44100, 96000);
  const lengths = fc.oneof(fc.integer({ min: 1000, max: 40000 }), fc.integer({ min: 7800, max: 8300 }));
  await fc.assert(
    fc.asyncProperty(anyControls, rates, lengths, fc.nat(), async (controls, sampleRate, frames, seed) => {
      const channels = [seed, seed + 1].slice(seed % 2).map((at) => beats(frames / sampleRate, 20, at, sampleRate));
      const output = await mastered({ sampleRate, channels }, controls);
      const { analysis } = reportOf(output);
      assert.equal(output.channels[0].length, frames);
      assert.ok(analysis.truePeakDbtp <= controls.ceilingDbtp - 0.05, `${analysis.truePeakDbtp} dBTP`);
      assert.equal(analysis.clippedSamples, 0);
      assertNear(analysis.integratedLufs, output.figures.lufs, 0.1);
      if (!output.figures.stoppedShort) assertNear(analysis.integratedLufs, controls.targetLufs, 0.2);
    }),
    { seed: 4, numRuns: 60 },
  );
});

test('the output does not depend on block size', async () => {
  const audio = { sampleRate: RATE, channels: [beats(0.6, 20, 1), beats(0.6, 20, 2)] };
  const report = reportOf(audio);
  const sizes = fc.array(fc.integer({ min: 1, max: 8192 }), { minLength: 1, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(anyControls, sizes, async (controls, blockSizes) => {
      const whole = await mastered(audio, controls, { report });
      assert.deepEqual(await mastered(audio, controls, { report, blockSizes }), whole);
    }),
    { seed: 5, numRuns: 15 },
  );
});

test('limiting shifts nothing: every sample keeps its place under a smooth gain', async () => {
  const input = beats(1, 24);
  const { channels, figures } = await mastered(mono(input));
  assert.ok(figures.limiterMaxDb > 6);
  const gainsDb = channels[0].map((sample, at) => gainToDb(sample / input[at]));
  assert.ok(gainsDb.every((db, at) => at === 0 || Math.abs(db - gainsDb[at - 1]) < 0.2));
});

for (const hz of [40, 100, 1000]) {
  test(`a ${hz} Hz sine limited by 6 dB stays under 0.1% distortion`, async () => {
    // The burst is too short to set the loudness, so the gain drives it into the limiter.
    const audio = mono(concat([tone(3000, -29, 40), tone(hz, -6, 1)]));
    const output = await mastered(audio, { targetLufs: -12, ceilingDbtp: -2 });
    const { db, restDb } = toneIn(output, hz, [40.2, 40.8]);
    assert.ok(output.figures.gainDb - 6 - db > 6);
    assertNear(db, -2.1, 0.05);
    assert.ok(restDb - db < -60, `${restDb - db} dB`);
  });
}

test('clips of 2 s and 0.3 s reach the target', async () => {
  for (const seconds of [2, 0.3]) {
    assertNear(reportOf(await mastered(mono(beats(seconds, 18)))).analysis.integratedLufs, -14, 0.05);
  }
});

test('a file of a few samples keeps its length and the ceiling', async () => {
  for (const frames of [1, 4, 31, 33]) {
    const output = await mastered(mono(whiteNoise(frames, 6, frames)), {
      ...PRESETS['voice-clean'].base,
      targetLufs: -9,
    });
    assert.equal(output.channels[0].length, frames);
    assert.ok(reportOf(output).analysis.truePeakDbtp <= -1.5);
  }
});

test('silence stays silence under every preset', async () => {
  const audio = { sampleRate: RATE, channels: [new Float32Array(RATE), new Float32Array(RATE)] };
  for (const { base } of Object.values(PRESETS)) {
    const { channels, figures } = await mastered(audio, base);
    assert.ok(channels.every((channel) => channel.length === RATE && channel.every((sample) => sample === 0)));
    assert.deepEqual(
      [figures.lufs, figures.truePeakDbtp, figures.gainDb, figures.stoppedShort],
      [null, null, 0, false],
    );
  }
});

test('input far above full scale is turned down, and comes out as it would from a normal level', async () => {
  const [hot, normal] = [50, 0].map((db) => mono(beats(1, 6).map((sample) => sample * dbToGain(db))));
  assert.ok(reportOf(hot).analysis.integratedLufs > 0);
  const [fromHot, fromNormal] = [
    await mastered(hot, PRESETS['deep-clean'].base),
    await mastered(normal, PRESETS['deep-clean'].base),
  ];
  fromHot.channels[0].forEach((sample, at) => assertNear(sample, fromNormal.channels[0][at], 1e-3));
});

test('a long silent lead does not change the gain, and stays silent', async () => {
  const music = beats(20, 12);
  const [plain, late] = [
    await mastered(mono(music)),
    await mastered(mono(concat([new Float32Array(30 * RATE), music]))),
  ];
  assertNear(late.figures.gainDb, plain.figures.gainDb, 0.05);
  assert.ok(late.channels[0].subarray(0, 30 * RATE).every((sample) => sample === 0));
});

test('mono stays mono, and made stereo or resampled it still lands on target under the ceiling', async () => {
  const audio = mono(beats(2, 24));
  for (const shape of [{}, { channels: 2 }, { sampleRate: 48000 }]) {
    const output = await mastered(audio, { targetLufs: -16 }, shape);
    const { analysis } = reportOf(output);
    assert.equal(output.channels.length, shape.channels ?? 1);
    assert.equal(output.channels[0].length, resampledLength(2 * RATE, RATE, output.sampleRate));
    assertNear(analysis.integratedLufs, -16, 0.05);
    assert.ok(analysis.truePeakDbtp <= -1);
  }
});

test('a loud target stops short where more limiting would crush the sound, and says so', async () => {
  const audio = mono(beats(2, 22));
  const { figures } = await mastered(audio, { targetLufs: -9 }, { report: reportOf(audio, 'music') });
  assert.ok(figures.stoppedShort && figures.lufs > -14 && figures.lufs < -10, `${figures.lufs}`);
  assertNear(figures.limiterMaxDb, 24 - 3 * (figures.lufs + 14), 0.3);
});

test('a stray click, however high, decides nothing about the loudness', async () => {
  for (const db of [-35, -55]) {
    const audio = mono(mix(tone(300, db, 5), concat([new Float32Array(RATE), Float32Array.of(0.9)])));
    for (const targetLufs of [-16, -10]) {
      const output = await mastered(audio, { targetLufs });
      assertNear(reportOf(output).analysis.integratedLufs, targetLufs, 0.05);
      assert.ok(!output.figures.stoppedShort);
    }
  }
});

test('asking for more never gives less', async () => {
  const audio = mono(beats(2, 28));
  const report = reportOf(audio, 'music');
  let lastLufs = -14;
  for (const targetLufs of [-14, -13.5, -12, -9]) {
    const { lufs } = (await mastered(audio, { targetLufs }, { report })).figures;
    assert.ok(lufs > lastLufs - 0.02, `${lufs} for ${targetLufs}`);
    lastLufs = lufs;
  }
});

test('extra headroom lowers the peaks and keeps the loudness, also where it stopped short', async () => {
  const audio = mono(beats(2, 18));
  for (const targetLufs of [-14, -9]) {
    const usual = await mastered(audio, { targetLufs });
    const { analysis } = reportOf(await mastered(audio, { targetLufs }, { extraHeadroomDb: 0.8 }));
    assertNear(analysis.integratedLufs, usual.figures.lufs, 0.05);
    assertNear(analysis.truePeakDbtp, -1.88, 0.03);
  }
});

test("the limiter does the same from the envelope's peaks as from its own", async () => {
  const audio = mono(beats(6, 20));
  const profile = reportOf(audio);
  for (const targetLufs of [-20, -14, -9]) {
    const request = { profile, presetId: 'auto', controls: { ...PRESETS.auto.base, targetLufs }, repairs: [] };
    const master = await solveMaster(trackOf(audio), request, { sampleRate: RATE, channels: 1 }, new Job());
    const own = new Premaster(trackOf(audio), request, RATE).limited(master.figures.gainDb, goalOf(request).limitDb);
    assert.ok(master.figures.limiterMaxDb > 0);
    assert.deepEqual(await collect(master.blocks()), await collect(own));
  }
});

test('a new loudness reuses the envelope, and a new tone does not', async () => {
  const audio = mono(beats(1, 6, 77));
  const profile = reportOf(audio);
  const track = countedTrackOf(audio);
  const solved = (controls) =>
    solveMaster(
      track,
      { profile, presetId: 'auto', repairs: [], controls: { ...PRESETS.auto.base, ...controls } },
      track.info,
      new Job(),
    );
  const first = await solved({});
  await solved({ targetLufs: -18, ceilingDbtp: -2 });
  assert.deepEqual((await solved({})).figures, first.figures);
  assert.equal(track.passes, 1);
  await solved({ mudCutDb: 1 });
  assert.equal(track.passes, 2);
});

test('hard limiting is checked by a check render, with the same result when that is remembered', async () => {
  // Limited sub-bass is what the prediction tells least well.
  const kicks = tone(45, -3, 4).map((sample, at) => sample * Math.exp(-(at % (RATE / 2)) / (0.08 * RATE)));
  const audio = mono(mix(kicks, whiteNoise(kicks.length, -35, 1)));
  const request = { profile: reportOf(audio), controls: PRESETS.auto.base, repairs: [] };
  const track = countedTrackOf(audio);
  const first = await solveMaster(track, request, track.info, new Job());
  assert.equal(first.figures.iterations, 3);
  assert.deepEqual((await solveMaster(track, request, track.info, new Job())).figures, first.figures);
  assert.equal(track.passes, 2);
  assertNear(reportOf({ ...audio, channels: await collect(first.blocks()) }).analysis.integratedLufs, -14, 0.05);
});

test('the prediction holds when the chain takes most of the level away', async () => {
  const thuds = tone(55, -3, 3).map((sample, at) => (at % (RATE / 2) < RATE / 10 ? sample : 0));
  const output = await mastered(mono(thuds), { lowCutHz: 150, compAmount: 1, targetLufs: -9, ceilingDbtp: -2 });
  const { analysis } = reportOf(output);
  assertNear(analysis.integratedLufs, output.figures.lufs, 0.2);
  assertNear(analysis.truePeakDbtp, output.figures.truePeakDbtp, 0.05);
  assert.ok(output.figures.stoppedShort);
});

test('a long chain reads its source once, and gives the same output from a remembered envelope', async () => {
  const audio = { sampleRate: RATE, channels: [beats(1, 6, 8), beats(1, 6, 9)] };
  const request = {
    profile: reportOf(audio),
    presetId: 'deep-clean',
    controls: PRESETS['deep-clean'].base,
    repairs: [],
  };
  const track = countedTrackOf(audio);
  const rendered = async () => collect((await solveMaster(track, request, track.info, new Job())).blocks());
  const first = await rendered();
  assert.equal(track.passes, 1);
  assert.deepEqual(await rendered(), first);
  assert.equal(track.passes, 2);
});
