import assert from 'node:assert/strict';
import { test } from 'node:test';

import { STAND_IN_ANALYSIS, STAND_IN_SOURCE, standInReport } from 'audio-engine/testing/standInReport';

import { findingFor, reminderFor } from './findings';
import { NEW_RELEASE_ITEMS, releaseItemsFor } from './items';

const muddy = standInReport(STAND_IN_SOURCE, 'music', STAND_IN_ANALYSIS);
const OUT_OF_PHASE = { ...muddy.issues[0], type: 'stereo', severity: 'high' };
const LEAD_IN = { ...muddy.issues[0], type: 'silence' };

const recording = (...issues) => ({ ...muddy, issues });
const exported = (faults = [], verification = {}) => ({
  metadata: { title: 'Song', artist: '', aiNote: '' },
  recipe: { repairs: [] },
  verification: {
    checks: [],
    truePeakDbtp: -1.1,
    metadataPresent: true,
    sound: { channels: 2, correlation: 0.7, silenceLeadMs: 0, silenceTailMs: 0, issues: faults },
    ...verification,
  },
});
const project = (report, ...exports) => ({ report, exports, releaseItems: NEW_RELEASE_ITEMS });
const stateOf = (key, ...measured) => findingFor(key, project(...measured)).state;

test('before an export, three items follow the analysis and the rest are to do', () => {
  const items = releaseItemsFor(project(recording()));
  assert.deepEqual(
    items.filter(({ auto }) => auto).map(({ key }) => key),
    ['clipping', 'stereo', 'silence', 'metadata'],
  );
  assert.deepEqual(
    items.map(({ state }) => state),
    ['ok', 'ok', 'ok', ...Array(6).fill('todo')],
  );
});

test('stereo and silence are judged on the exported file once there is one', () => {
  for (const [key, fault] of [
    ['stereo', OUT_OF_PHASE],
    ['silence', LEAD_IN],
  ]) {
    assert.equal(stateOf(key, recording(fault)), 'warn');
    assert.equal(stateOf(key, recording(fault), exported()), 'ok');
    assert.equal(stateOf(key, recording(), exported([fault])), 'warn');
  }
});

test('a dismissed item comes back when it turns to a warning, and not for the warning that was dismissed', () => {
  const next = (item, ...faults) =>
    releaseItemsFor({ ...project(recording(), exported(faults)), releaseItems: [item] })[0];
  const dismissed = { key: 'stereo', auto: true, state: 'dismissed', underlying: 'warn' };
  assert.equal(next(dismissed, OUT_OF_PHASE).state, 'dismissed');
  assert.equal(next(dismissed).state, 'dismissed');
  assert.equal(next(next(dismissed), OUT_OF_PHASE).state, 'warn');
});

test('an export over its ceiling is a warning with the measured value', () => {
  const checks = [{ id: 'truePeak', verdict: 'fail', label: 'True peak', measured: '0.4 dBTP' }];
  assert.deepEqual(findingFor('clipping', project(recording(), exported([], { checks }))), {
    state: 'warn',
    evidence: 'The last export failed a check. True peak: 0.4 dBTP.',
  });
});

test('missing tags are a warning', () => {
  assert.equal(stateOf('metadata', recording(), exported()), 'ok');
  assert.equal(stateOf('metadata', recording(), exported([], { metadataPresent: false })), 'warn');
});

test('the disclosure reminder quotes a generator’s tag, and says when the export has no note', () => {
  const source = { ...STAND_IN_SOURCE, tags: { ...STAND_IN_SOURCE.tags, generatorNote: 'made with suno' } };
  const generated = { ...recording(), source };
  assert.equal(reminderFor('aiDisclosure', project(recording())), null);
  assert.match(reminderFor('aiDisclosure', project(generated)), /“made with suno”\.$/);
  assert.match(reminderFor('aiDisclosure', project(generated, exported())), /The last export has no AI-use note/);
});
