// Whatever is wrong with a track, its cards, its verdict, Auto Wash and Release Prep tell one story.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { diagnosisOf } from './diagnosis';
import { outcomeOf } from './outcomes';
import { releaseFinding } from './release';
import { FAULTS, issuesFrom, nothingToClean } from './table';
import { issueKey, SEVERITIES } from '../model/analysis';
import { PRESET_IDS, PRESETS } from '../model/presets';
import { REPAIR_IDS, REPAIRS } from '../model/repairs';
import { mix } from '../testing/signals';
import { STAND_IN_ANALYSIS, STAND_IN_SOURCE, standInReport } from '../testing/standInReport';
import { musicLike, reportOn, scaled } from '../testing/synthetic';
import { planAutoWash, recipeFor } from '../wash/plan';
import { describeRepairs } from '../wash/summary';

const TONAL = ['mud', 'presence', 'brittle', 'sibilance'];
const band = { centreHz: 3500, widthOctaves: 0.7 };
const span = { startMs: 4000, endMs: 8000 };
const tenths = (min, max) => fc.integer({ min: 10 * min, max: 10 * max }).map((value) => value / 10);

/** With every fact that any row asks for. */
const detection = fc.record({
  kind: fc.constantFrom(...Object.keys(FAULTS)),
  excess: fc.oneof(tenths(0.1, 1), tenths(1, 40)),
  span: fc.option(
    fc.nat(25).map((second) => ({ startMs: 1000 * second, endMs: 1000 * second + 4000 })),
    { nil: undefined, freq: 2 },
  ),
  band: fc.constant(band),
  severity: fc.constantFrom(...SEVERITIES),
  places: fc.integer({ min: 1, max: 9 }),
  count: fc.integer({ min: 1, max: 9 }),
  levelDb: tenths(-20, 10),
  lufs: tenths(-80, -20),
  correlation: tenths(-1, -0.1),
  weakSide: fc.constantFrom('left', 'right'),
  underHz: fc.constant(110),
  hum: fc.constant({ hz: 50, lines: [{ harmonic: 1 }, { harmonic: 3 }] }),
});

function reportWith(detections, content = 'music') {
  const report = standInReport(STAND_IN_SOURCE, content, STAND_IN_ANALYSIS);
  Object.assign(report.detail.traits, { sideToMidDb: 2, bassOutOfPhaseHz: 110 });
  return { ...report, issues: issuesFrom(detections, content, report.source.durationMs) };
}

/** A result in which each detection fell by its `fallDb`, and which has `created` as well. */
function resultOf(report, detections, recipe, created = []) {
  const left = detections.map((found) => ({ ...found, excess: found.excess - found.fallDb }));
  const keyOf = (found) => issueKey({ ...found, ...found.span, wholeTrack: !found.span });
  const after = {
    ...reportWith([...left.filter(({ excess }) => excess > 0), ...created], report.content),
    remeasured: Object.fromEntries(left.map((found) => [keyOf(found), found.excess])),
  };
  return { recipe, after, limiterMaxDb: 0, limiterShare: 0 };
}

const cases = fc.record({
  content: fc.constantFrom('music', 'speech'),
  detections: fc.uniqueArray(
    fc.tuple(detection, fc.oneof(tenths(-3, 3), tenths(3, 45))).map(([found, fallDb]) => ({ ...found, fallDb })),
    { maxLength: 5, selector: ({ kind, span }) => `${kind} ${span?.startMs}` },
  ),
  presetId: fc.constantFrom(...PRESET_IDS),
  off: fc.subarray(REPAIR_IDS),
});
const check = (holds) => fc.assert(fc.property(cases, holds), { seed: 12, numRuns: 3000 });

/** By what Auto Wash really sets, not by the table. */
function isTreated({ control, repair }, { controls, repairs }) {
  if (repair) return repairs.includes(repair);
  return ['targetLufs', 'ceilingDbtp'].includes(control) || controls[control] !== PRESETS.auto.base[control];
}

test('a card and the verdict promise just what Auto Wash then does', () => {
  check(({ content, detections }) => {
    const report = reportWith(detections, content);
    const recipe = recipeFor(report);
    const { verdict, cards } = diagnosisOf(report, null);
    const { steps } = planAutoWash(report);
    assert.deepEqual(new Set(cards.flatMap(({ issues }) => issues)), new Set(report.issues));
    for (const issue of report.issues) {
      assert.equal(/Auto Wash(?! leaves)/.test(issue.fix), isTreated(issue, recipe), issue.fix);
      const reason = steps.find(({ control }) => control === issue.control)?.reason ?? '';
      assert.doesNotMatch(reason, /already|^No |^Nothing|needs no/);
    }
    for (const control of ['mudCutDb', 'harshCutDb', 'deEssDb', 'stereoWidth', 'monoBassHz']) {
      if (isTreated({ control }, recipe)) assert.ok(report.issues.some((issue) => issue.control === control));
    }
    const serious = report.issues.filter(({ severity }) => severity !== 'low');
    assert.equal(
      verdict.includes('can treat'),
      serious.some((issue) => isTreated(issue, recipe)),
    );
    assert.equal(verdict.includes('is clean'), serious.length === 0);
    assert.doesNotMatch(JSON.stringify([verdict, cards, steps]), /NaN|undefined|Infinity/);
  });
});

test('on a result, the cards, the verdict, the repairs and Release Prep agree', () => {
  check(({ content, detections, presetId, off }) => {
    const report = reportWith(detections, content);
    fc.pre(!nothingToClean(report));
    const usual = recipeFor(report, presetId);
    const repairs = usual.repairs.filter((id) => !off.includes(id));
    const result = resultOf(report, detections, { ...usual, repairs });
    const { verdict, cards } = diagnosisOf(report, result);
    const fixed = cards.filter(({ outcome }) => outcome === 'fixed');
    if (!verdict.startsWith('Only the level'))
      assert.equal(Number(/(\d+) (issues? )?fixed/.exec(verdict)?.[1] ?? 0), fixed.length);
    for (const { outcome, advice, issues, repair } of cards) {
      assert.equal(advice === null, outcome === 'fixed');
      if (outcome === 'fixed') assert.ok(issues.every((issue) => outcomeOf(issue, result) === 'fixed'));
      else if (repair) assert.equal(advice.includes(`Switch on ${REPAIRS[repair].label}`), !repairs.includes(repair));
    }
    const described = describeRepairs(report, result);
    assert.deepEqual(
      described.map(({ id }) => id),
      repairs,
    );
    assert.doesNotMatch(JSON.stringify([verdict, cards, described]), /NaN|undefined|Infinity/);

    for (const type of ['clipping', 'stereo']) {
      const own = cards.filter(({ issues }) => issues.some((issue) => issue.type === type));
      const audible = (issues) => issues.some((issue) => issue.type === type && issue.severity !== 'low');
      assert.equal(releaseFinding(type, report, null).state, audible(report.issues) ? 'warn' : 'ok');
      const { state } = releaseFinding(type, report, { ...result.after, channels: 2, repairs });
      if (own.every(({ outcome }) => outcome === 'fixed')) assert.equal(state, 'ok');
      if (audible(result.after.issues)) assert.equal(state, 'warn');
    }
  });
});

function cardAfter(found, controls = {}) {
  const report = reportWith([found]);
  const usual = recipeFor(report);
  return diagnosisOf(report, resultOf(report, [found], { ...usual, controls: { ...usual.controls, ...controls } }))
    .cards[0];
}

test('a tonal fault is Improved by 1 dB, and Fixed once within normal, by 2 dB if it was plain to hear', () => {
  for (const [found, outcome] of [
    [{ kind: 'mud', excess: 1.2, fallDb: 0.3 }, 'unchanged'],
    [{ kind: 'presence', span, excess: 0.6, fallDb: 0.7 }, 'unchanged'],
    [{ kind: 'sibilance', span, excess: 0.5, fallDb: 0.9 }, 'unchanged'],
    [{ kind: 'presence', span, excess: 0.6, fallDb: 1.1 }, 'fixed'],
    [{ kind: 'presence', excess: 1.5, fallDb: 1.9 }, 'improved'],
    [{ kind: 'presence', excess: 1.5, fallDb: 2 }, 'fixed'],
    [{ kind: 'brittle', excess: 6, fallDb: 5.9 }, 'improved'],
  ]) {
    assert.equal(cardAfter({ ...found, band }).outcome, outcome, JSON.stringify(found));
  }
});

test('one figure has one severity on every tonal card', () => {
  for (const excess of [1.2, 2, 9]) {
    const found = TONAL.flatMap((kind) => [
      { kind, excess, band },
      { kind, excess, band, span },
    ]);
    const { issues } = reportWith(found);
    assert.deepEqual([issues.length, new Set(issues.map(({ severity }) => severity)).size], [8, 1]);
  }
});

test('a fault too slight for its cut to be heard has no card, and Auto Wash still names that cut', () => {
  const report = standInReport(STAND_IN_SOURCE, 'music', { ...STAND_IN_ANALYSIS, lowMidEnergyRatio: 0.27 });
  assert.deepEqual(report.issues, []);
  assert.match(diagnosisOf(report, null).verdict, /clean, and needs only a light touch/);
  const { reason } = planAutoWash(report).steps.find(({ control }) => control === 'mudCutDb');
  assert.equal(reason, 'Cut 0.8 dB at 320 Hz: the low mids were slightly thick');
});

test('a wave that was only too big is Fixed on its card, and passes Release Prep', () => {
  const found = { kind: 'overs', severity: 'high', span, excess: 50, fallDb: 50, places: 1, levelDb: 18 };
  assert.equal(cardAfter(found).outcome, 'fixed');
  assert.equal(
    releaseFinding('clipping', reportWith([found]), { ...reportWith([]), channels: 2, repairs: [] }).state,
    'ok',
  );
});

test('at any correlation under 0, Auto Wash treats what the verdict says that it can', () => {
  const left = musicLike(4);
  for (const correlation of [-0.2, -0.55, -0.65, -0.78, -0.95]) {
    const report = reportOn(
      left,
      mix(scaled(left, correlation), scaled(musicLike(4, 2), Math.sqrt(1 - correlation ** 2))),
    );
    const stereo = report.issues.filter(({ type }) => type === 'stereo');
    assert.ok(stereo.length > 0 && stereo.every((issue) => isTreated(issue, recipeFor(report))), `${correlation}`);
  }
});

test('a fault that grew says so, and one that the settings made gets a card', () => {
  assert.equal(cardAfter({ kind: 'brittle', band, excess: 2, fallDb: -1.5 }).isWorse, true);
  const report = reportWith([]);
  const result = resultOf(report, [], recipeFor(report, 'deep-clean'), [{ kind: 'brittle', band, excess: 3 }]);
  const { verdict, cards } = diagnosisOf(report, result);
  assert.match(verdict, /These settings add brittle highs\.$/);
  assert.deepEqual(
    cards.map(({ isCreated, before, after }) => [isCreated, before, after]),
    [[true, null, '3.0 dB past normal']],
  );
});

test('where only the level changed the verdict says just that, unless the limiter is heard', () => {
  const found = [{ kind: 'quiet', excess: 8, fallDb: 14 }];
  const report = reportWith(found);
  const result = resultOf(report, found, recipeFor(report));
  assert.equal(diagnosisOf(report, result).verdict, 'Only the level changed.');
  assert.match(
    diagnosisOf(report, { ...result, limiterMaxDb: 12, limiterShare: 0.5 }).verdict,
    /held down by up to 12 dB/,
  );
});
