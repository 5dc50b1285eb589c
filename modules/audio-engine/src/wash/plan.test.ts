import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { planAutoWash } from './plan';
import { issuesFrom } from '../faults/table';
import { CONTROL_IDS, snapControl } from '../model/controls';
import { PRESETS } from '../model/presets';
import { STAND_IN_ANALYSIS, STAND_IN_SOURCE, standInReport } from '../testing/standInReport';

const CLEAN = { ...STAND_IN_ANALYSIS, integratedLufs: -18, lowMidEnergyRatio: 0.2 };

function planFor({ content = 'music', analysis = {}, traits = {}, channels = 2, found = [] } = {}) {
  const report = standInReport({ ...STAND_IN_SOURCE, channels }, content, { ...CLEAN, ...analysis });
  Object.assign(report.detail.traits, traits);
  report.issues.push(...issuesFrom(found, content, report.source.durationMs));
  return planAutoWash(report);
}

test('a clean track gets only its loudness, and a reason for each control in order', () => {
  const { controls, steps } = planFor();
  assert.deepEqual(controls, PRESETS.auto.base);
  assert.deepEqual(
    steps.map(({ control }) => control),
    CONTROL_IDS,
  );
  assert.deepEqual(
    steps.filter(({ changed }) => changed).map(({ control }) => control),
    ['targetLufs'],
  );
  assert.equal(planFor({ content: 'speech' }).controls.targetLufs, -16);
});

const tonal = (kind, excess, centreHz) => ({ found: [{ kind, excess, band: { centreHz, widthOctaves: 1 } }] });

const FAULTS = [
  ['lowCutHz', 34, { traits: { rumbleDb: -8, lowestContentHz: 40 } }, /^Cut below 34 Hz: there was rumble/],
  ['mudCutDb', 2.5, { analysis: { lowMidEnergyRatio: 0.3125 } }, /^Cut 2.5 dB at 320 Hz: the low mids were thick$/],
  ['mudCutDb', 8, { analysis: { lowMidEnergyRatio: 0.9 } }, /^Cut 8.0 dB/],
  ['harshCutDb', 4, tonal('presence', 3.2, 3500), /4.0 dB at 3.5 kHz: .* piercing/],
  ['harshCutDb', 6, tonal('brittle', 4.8, 12000), /brittle/],
  ['deEssDb', 4.2, tonal('sibilance', 3.36, 7000), /4.2 dB at 7 kHz: S and T/],
  [
    'stereoWidth',
    0.56,
    { traits: { sideToMidDb: 3 }, found: [{ kind: 'out-of-phase', excess: 1.8, correlation: -0.33 }] },
    /^Narrowed to 56%/,
  ],
  [
    'monoBassHz',
    125,
    { traits: { bassOutOfPhaseHz: 125 }, found: [{ kind: 'bass-in-mono', excess: 6, underHz: 125 }] },
    /below 125 Hz: it was out of phase/,
  ],
  ['ceilingDbtp', -2, { analysis: { integratedLufs: -7, truePeakDbtp: 1 } }, /dense and hot/],
];

for (const [control, value, fault, reason] of FAULTS) {
  test(`${control} alone goes to ${value} for its fault, and says why`, () => {
    const { controls, steps } = planFor(fault);
    assert.deepEqual(controls, { ...PRESETS.auto.base, [control]: value });
    const step = steps.find((candidate) => candidate.control === control);
    assert.ok(step.changed);
    assert.match(step.reason, reason);
  });
}

test('uneven level is evened out in speech, and kept in music', () => {
  const traits = { phraseSpreadLu: 10 };
  assert.equal(planFor({ content: 'speech', traits }).controls.compAmount, 0.22);
  assert.equal(planFor({ content: 'music', traits }).controls.compAmount, 0);
});

test('a steady voice is compressed only as far as its peaks and the noise of its pauses need', () => {
  const amountFor = (limitingLu, pauseLufs) =>
    planFor({ content: 'speech', traits: { phraseSpreadLu: 3, limitingLu, pauseLufs } }).controls.compAmount;
  assert.deepEqual([amountFor(0, -45), amountFor(0.8, -75), amountFor(0.8, -45), amountFor(2, -75)], [0, 0, 0.05, 1]);
});

test('a cut too slight for a card holds the pauses down too', () => {
  const tone = {
    ...standInReport(STAND_IN_SOURCE, 'speech', CLEAN).detail.traits.tone,
    mud: { centreHz: 300, excessDb: 1 },
  };
  const { controls } = planFor({
    content: 'speech',
    traits: { phraseSpreadLu: 3, limitingLu: 0, pauseLufs: -45, tone },
  });
  assert.deepEqual([controls.mudCutDb > 0, controls.compAmount], [true, 0.05]);
});

test('silence changes nothing', () => {
  const { steps } = planFor({ analysis: { lowMidEnergyRatio: 0.9 }, found: [{ kind: 'silent', excess: 0 }] });
  assert.ok(steps.every(({ changed, reason }) => !changed && reason.includes('nothing to master')));
});

test('any readings give values that the controls can hold, and whole sentences', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const profiles = fc.record({
    content: fc.constantFrom('music', 'speech'),
    channels: fc.constantFrom(1, 2),
    analysis: fc.record({
      integratedLufs: between(-70, 20),
      lowMidEnergyRatio: between(0, 1),
      harshnessIndex: between(0, 1),
      sibilanceIndex: between(0, 1),
      correlation: fc.option(between(-1, 1)),
    }),
    traits: fc.record({
      rumbleDb: fc.option(between(-40, 0)),
      lowestContentHz: between(20, 2000),
      phraseSpreadLu: between(0, 40),
      limitingLu: between(0, 40),
      sideToMidDb: fc.option(between(-60, 60)),
      bassOutOfPhaseHz: between(0, 400),
    }),
  });
  fc.assert(
    fc.property(profiles, (profile) => {
      for (const { control, value, reason } of planFor(profile).steps) {
        assert.equal(value, snapControl(control, value));
        assert.doesNotMatch(reason, /NaN|undefined|null|Infinity/);
      }
    }),
    { seed: 6 },
  );
});
