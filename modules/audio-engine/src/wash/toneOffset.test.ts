import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertNear } from '../testing/assertNear';
import { mix, sine } from '../testing/signals';
import { mastered, reportOf, toneIn } from './testing/bench';

const RATE = 44100;
const SECONDS = 8;

/** A steady hum, and a short high note twice a second that alone reaches the limiter. */
function humAndNotes(noteDb) {
  const tone = (hz, db) => sine({ hz, db, seconds: SECONDS, sampleRate: RATE });
  const swell = (at) => Math.sin(Math.PI * Math.min(1, (at % (RATE / 2)) / (0.03 * RATE))) ** 2;
  const notes = tone(2000, noteDb).map((sample, at) => sample * swell(at));
  return { sampleRate: RATE, channels: [mix(tone(200, -26), notes)] };
}

/** How far the notes stand above the hum, by their energy over the whole track. */
function balanceDb(audio) {
  const { db, restDb } = toneIn(audio, 200, [0, SECONDS]);
  return restDb - db;
}

test('the tone that limiting takes is given back, on target and under the ceiling', async () => {
  const audio = humAndNotes(-12);
  const offset = await mastered(audio, { targetLufs: -15 });
  // A cut far from both notes switches the offset off, and does nothing else.
  const traits = { mud: { centreHz: 15000, widthOctaves: 0.2 } };
  const plain = await mastered(audio, { targetLufs: -15, mudCutDb: 0.5 }, { traits });
  const [plainLossDb, lossDb] = [plain, offset].map((output) => balanceDb(audio) - balanceDb(output));
  assert.ok(plainLossDb > 1, `${plainLossDb} dB`);
  assert.ok(lossDb < plainLossDb - 0.2, `${lossDb} against ${plainLossDb} dB`);
  const { analysis } = reportOf(offset);
  assertNear(analysis.integratedLufs, -15, 0.05);
  assert.ok(analysis.truePeakDbtp <= -1);
  assert.equal(offset.figures.iterations, 3);
  assert.deepEqual([offset.figures.toneOffset, plain.figures.toneOffset], [true, false]);
});

test('a remembered trial gives the same output', async () => {
  const audio = humAndNotes(-11);
  assert.deepEqual(await mastered(audio, { targetLufs: -15 }), await mastered(audio, { targetLufs: -15 }));
});
