import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { REGIONS, toneFilter } from './regions';
import { filtered } from '../../dsp/filtered';
import { bell } from '../../dsp/filterShape';
import { analyzed } from '../../testing/analyzed';
import { assertNear } from '../../testing/assertNear';
import { concat, mix } from '../../testing/signals';
import { issuesOf, musicLike, RATE, reportOn, scaled, silence, tone } from '../../testing/synthetic';

const MUSIC = musicLike(3);
const boosted = (kind, db, signal = MUSIC) =>
  filtered(signal.slice(), [toneFilter(kind, REGIONS[kind].usualHz, db, RATE)]);
const excessOf = (kind, signal) => reportOn(signal).detail.traits.tone[kind].excessDb;

test('a boost adds its own gain, to within a tenth, to how far a track is past normal', () => {
  const boosts = fc.tuple(fc.constantFrom('mud', 'presence'), fc.integer({ min: 1, max: 10 }));
  const addsItsGain = ([kind, db]) =>
    assertNear((excessOf(kind, boosted(kind, db)) - excessOf(kind, MUSIC)) / db, 1, 0.1);
  fc.assert(fc.property(boosts, addsItsGain), { seed: 1, numRuns: 8 });
});

test('a harsh passage is marked where it is, with its frequency', () => {
  const ring = mix(...[2700, 3000, 3300, 3600, 4000, 4400].map((hz) => tone(-24, 4, hz)));
  const [issue, ...others] = issuesOf(reportOn(mix(musicLike(40), concat([silence(20), ring]))), 'harshness');
  assert.deepEqual(others, []);
  assert.deepEqual([issue.startMs, issue.endMs], [20_000, 24_000]);
  assert.ok(Math.abs(Math.log2(issue.band.centreHz / 3500)) < 0.2);
});

test('one loud second is no passage', () => {
  const music = musicLike(30);
  music.set(boosted('presence', 14, music.subarray(10 * RATE, 11 * RATE)), 10 * RATE);
  assert.deepEqual(issuesOf(reportOn(music), 'harshness'), []);
});

test('a fault falls by what is taken from its band, and not by a change of level or of its surroundings', () => {
  const muddy = boosted('mud', 12);
  const before = reportOn(muddy);
  const [{ excess, band }] = issuesOf(before, 'mud');
  const fallIn = (signal) => excess - analyzed({ sampleRate: RATE, channels: [signal] }, { before }).remeasured.mud;
  assertNear(fallIn(filtered(muddy.slice(), [toneFilter('mud', band.centreHz, -5, RATE)])), 4.3, 0.3);
  assertNear(fallIn(scaled(muddy, 0.1)), 0, 0.02);
  assert.ok(fallIn(filtered(muddy.slice(), [bell({ centreHz: 90, widthOctaves: 0.7 }, 12, RATE)])) <= 0);
});
