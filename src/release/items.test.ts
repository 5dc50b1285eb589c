import assert from 'node:assert/strict';
import { test } from 'node:test';

import { STAND_IN_ANALYSIS, STAND_IN_SOURCE, standInReport } from 'audio-engine/testing/standInReport';

import { findingFor } from './findings';
import { releaseItemsFor } from './items';

const clean = { ...standInReport(STAND_IN_SOURCE, 'music', STAND_IN_ANALYSIS), issues: [] };
const issue = (type, severity) => ({ type, severity, title: 'Fault', evidence: 'Measured.' });
const having = (...issues) => ({ ...clean, issues });
const exported = (verification = {}, masterIssues = []) => ({
  metadata: { title: 'Song', artist: '' },
  masterIssues,
  verification: { checks: [], truePeakDbtp: -1.1, metadataPresent: true, ...verification },
});
const states = (items) => Object.fromEntries(items.map(({ key, state }) => [key, state]));

test('before an export, three items follow the analysis and the rest are to do', () => {
  const items = releaseItemsFor(clean, null, []);
  assert.deepEqual(
    items.filter(({ auto }) => auto).map(({ key }) => key),
    ['clipping', 'stereo', 'silence', 'metadata'],
  );
  assert.deepEqual(
    items.map(({ state }) => state),
    ['ok', 'ok', 'ok', ...Array(6).fill('todo')],
  );
});

test('an export updates the automatic items, and keeps ticks and dismissals', () => {
  const previous = [
    { key: 'rights', state: 'ok' },
    { key: 'silence', state: 'dismissed' },
    { key: 'metadata', state: 'warn' },
  ];
  const now = states(releaseItemsFor(having(issue('silence', 'low')), exported(), previous));
  assert.deepEqual([now.rights, now.silence, now.metadata, now.credits], ['ok', 'dismissed', 'ok', 'todo']);
});

test('clipping in the recording stays a warning when the export passes', () => {
  assert.equal(findingFor('clipping', having(issue('clipping', 'high')), exported()).state, 'warn');
  assert.equal(findingFor('clipping', having(issue('clipping', 'low')), exported()).state, 'ok');
});

test('an export over its ceiling is a warning with the measured value', () => {
  const checks = [{ id: 'truePeak', verdict: 'fail', label: 'True peak', measured: '0.4 dBTP' }];
  assert.deepEqual(findingFor('clipping', clean, exported({ checks })), {
    state: 'warn',
    evidence: 'The last export failed a check. True peak: 0.4 dBTP.',
  });
});

test('stereo is judged on the export once there is one', () => {
  const fault = issue('stereo', 'high');
  assert.equal(findingFor('stereo', having(fault), null).state, 'warn');
  assert.equal(findingFor('stereo', having(fault), exported()).state, 'ok');
  assert.equal(findingFor('stereo', clean, exported({}, [fault])).state, 'warn');
});

test('long silence and missing tags are warnings', () => {
  assert.equal(findingFor('silence', having(issue('silence', 'low')), null).state, 'warn');
  assert.equal(findingFor('metadata', clean, exported({ metadataPresent: false })).state, 'warn');
});
