import assert from 'node:assert/strict';
import { test } from 'node:test';

import { describeMastering } from './summary';
import { PRESETS } from '../model/presets';
import { STAND_IN_ANALYSIS, STAND_IN_SOURCE, standInReport } from '../testing/standInReport';

function reportWith(integratedLufs, noiseFloorDbfs) {
  const report = standInReport(STAND_IN_SOURCE, 'speech', { ...STAND_IN_ANALYSIS, integratedLufs });
  return { ...report, detail: { ...report.detail, noiseFloorDbfs } };
}

function summaryOf({ beforeLufs = -24, noise = [null, null], targetLufs = -14, ...figures } = {}) {
  const result = { lufs: -14, limiterMaxDb: 0, limiterShare: 0, stoppedShort: false, ...figures };
  const after = reportWith(result.lufs, noise[1]);
  return describeMastering(
    reportWith(beforeLufs, noise[0]),
    { presetId: 'auto', content: 'speech', repairs: [], controls: { ...PRESETS.auto.base, targetLufs } },
    { ...result, after },
  );
}

test('the level says which way it went', () => {
  assert.equal(summaryOf().level, 'Turned up 10.0 dB, from −24.0 to −14.0 LUFS.');
  assert.equal(summaryOf({ beforeLufs: -8 }).level, 'Turned down 6.0 dB, from −8.0 to −14.0 LUFS.');
  assert.match(summaryOf({ beforeLufs: -14.1 }).level, /already right/);
  assert.match(summaryOf({ beforeLufs: null, lufs: null }).level, /no sound/);
});

test('the limiter is described by how deep and how often it worked', () => {
  assert.match(summaryOf().limiter, /did nothing/);
  assert.match(summaryOf({ limiterMaxDb: 2, limiterShare: 0.001 }).limiter, /a few peaks, by at most 2.0 dB/);
  assert.match(summaryOf({ limiterMaxDb: 5, limiterShare: 0.1 }).limiter, /loudest moments.*10%/);
  assert.match(summaryOf({ limiterMaxDb: 9, limiterShare: 0.6 }).limiter, /worked hard/);
});

test('noise is mentioned only where it rose, and warned of only where it can be heard', () => {
  assert.equal(summaryOf().noise, null);
  assert.equal(summaryOf({ noise: [-50, -56] }).noise, null);
  assert.match(summaryOf({ noise: [-80, -70] }).noise, /too quiet to notice/);
  assert.match(summaryOf({ noise: [-58, -48] }).noise, /^You may hear.*up 10 dB, to −48 dBFS/);
});

test('a shortfall says how far it got, and why', () => {
  assert.equal(summaryOf().shortfall, null);
  const { shortfall } = summaryOf({ targetLufs: -9, lufs: -11.2, limiterMaxDb: 12, stoppedShort: true });
  assert.match(shortfall, /crush.*−11.2 LUFS, short of −9.0.*12 dB/);
});
