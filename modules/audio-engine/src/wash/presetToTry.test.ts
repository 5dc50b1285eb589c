import assert from 'node:assert/strict';
import { test } from 'node:test';

import { presetToTry } from './presetToTry';
import { STAND_IN_ANALYSIS, STAND_IN_SOURCE, standInReport } from '../testing/standInReport';
import { reportOn, silence } from '../testing/synthetic';

function offered({ content = 'music', loudnessRangeLu = 4, mudCutDb = 0 }) {
  const analysis = { ...STAND_IN_ANALYSIS, lowMidEnergyRatio: 0.25 + mudCutDb / 40 };
  const report = standInReport(STAND_IN_SOURCE, content, analysis);
  return presetToTry({ ...report, detail: { ...report.detail, loudnessRangeLu } });
}

test('a clean track is offered the preset that suits its kind and its range', () => {
  assert.deepEqual(
    [{}, { loudnessRangeLu: 9 }, { loudnessRangeLu: 16 }, { content: 'speech' }].map(
      (track) => offered(track).presetId,
    ),
    ['social-preview', 'natural-master', 'light-polish', 'voice-clean'],
  );
  assert.match(
    offered({ loudnessRangeLu: 9 }).reason,
    /^Auto Wash found little to fix\. Natural Master .* 9 dB apart\.$/,
  );
});

test('none is offered where Auto Wash makes a cut that is heard, or there is no sound', () => {
  assert.notEqual(offered({ mudCutDb: 0.6 }), null);
  assert.equal(offered({ mudCutDb: 1.5 }), null);
  assert.equal(presetToTry(reportOn(silence(2))), null);
});
