import assert from 'node:assert/strict';
import { resolve, sep } from 'node:path';
import { test } from 'node:test';

import { parseOptions } from './options';
import { REPAIR_IDS } from '../model/repairs';

const parse = (line) => parseOptions(line.split(' ').filter(Boolean), '/music');

test('the defaults are Auto Wash to WAV 24-bit at the source’s rate, with paths from the user’s folder', () => {
  const { input, preset, choices, overrides, tags } = parse('a.mp3');
  assert.deepEqual([input, preset, overrides, tags], [resolve('/music/a.mp3'), 'auto', {}, {}]);
  assert.deepEqual(choices, { format: 'wav24', rate: 'keep', stereo: false });
});

test('an .m4a export’s name gives its format, unless --format does', () => {
  const formats = ['a.m4a', 'a.wav --out b.M4A', 'a.wav --out b.m4a --format wav16', 'b.m4a --verify-against a.wav'];
  assert.deepEqual(
    formats.map((line) => parse(line).choices.format),
    ['wav24', 'm4a', 'wav16', 'm4a'],
  );
});

test('--set takes both ends of a range, and the last value wins', () => {
  const { overrides } = parse('a --set ceilingDbtp=-0.1 --set lowCutHz=20 --set=lowCutHz=150');
  assert.deepEqual(overrides, { ceilingDbtp: -0.1, lowCutHz: 150 });
});

test('--repair switches one or all, and the last word wins', () => {
  assert.deepEqual(parse('a').repairsOff, []);
  assert.deepEqual(parse('a --repair noise=off --repair hum=off').repairsOff, ['hum', 'noise']);
  assert.deepEqual(parse('a --repair all=off').repairsOff, REPAIR_IDS);
  assert.deepEqual(
    parse('a --repair all=off --repair hum=on').repairsOff,
    REPAIR_IDS.filter((id) => id !== 'hum'),
  );
});

test('a tag may start with a dash', () => {
  assert.deepEqual(parse('a --title -1- --artist=--x').tags, { title: '-1-', artist: '--x' });
});

test('a wrong use names its cause', () => {
  for (const [line, cause] of [
    ['', /one input file, not 0/],
    ['a b', /one input file, not 2/],
    ['a --loud', /--loud/],
    ['a --out', /--out/],
    ['a --title --json', /--title/],
    ['a --out=', /name is empty/],
    [`a --out new${sep}`, /not of a folder/],
    ['a --preset loud', /"loud" is not one of auto/],
    ['a --format mp3', /"mp3" is not one of wav16/],
    ['a --rate 96000', /"96000" is not one of keep/],
    ['a --set gain=1', /"gain" is not a control/],
    ['a --set targetLufs', /-23 to -9/],
    ['a --set mudCutDb=', /0 to 8/],
    ['a --set mudCutDb=much', /0 to 8/],
    ['a --set ceilingDbtp=0', /-2 to -0.1/],
    ['a --repair echo=off', /"echo" is not one of clipping/],
    ['a --repair hum', /hum "" is not one of on, off/],
    ['a --verify-against b --out c', /cannot be combined/],
  ]) {
    assert.throws(() => parse(line), cause, line);
  }
});
