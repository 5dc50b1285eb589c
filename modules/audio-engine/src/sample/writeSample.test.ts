import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createEngine } from '../createEngine';
import { writeSample } from './writeSample';
import { nodeAac } from '../formats/aac/nodeAac';
import { MemoryFiles } from '../testing/memoryFiles';
import { planAutoWash } from '../wash/plan';

test('the sample is music that is muddy, harsh, too loud and clipped once, and Auto Wash cleans it', async () => {
  const files = new MemoryFiles();
  const engine = createEngine({ files, aac: nodeAac });
  await writeSample(files, 'sample');
  const report = await engine.analyze('sample', {});
  const found = (type) => report.issues.filter((issue) => issue.type === type);

  assert.equal(report.content, 'music');
  assert.equal(report.source.durationMs, 23_000);
  for (const type of ['mud', 'harshness']) assert.notEqual(found(type)[0].severity, 'low');
  assert.equal(found('loudness').length, 1);
  assert.deepEqual(
    found('clipping').map(({ severity, startMs }) => [severity, Math.round(startMs / 1000)]),
    [['high', 10]],
  );

  const { controls } = planAutoWash(report);
  const { after } = await engine.render('sample', {
    profile: report,
    presetId: 'auto',
    controls,
    repairs: [],
    output: 'after',
  });
  assert.deepEqual(
    after.issues.filter(({ type, severity }) => type !== 'clipping' && severity !== 'low'),
    [],
  );
});
