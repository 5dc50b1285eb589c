import assert from 'node:assert/strict';
import { test } from 'node:test';

import { recipeFor } from './plan';
import { createEngine } from '../createEngine';
import { nodeAac } from '../formats/aac/nodeAac';
import { writeAudio } from '../formats/write/writeAudio';
import { profileOf } from '../model/analysis';
import { MemoryFiles } from '../testing/memoryFiles';
import { streamOf } from '../testing/streams';
import { musicLike, RATE } from '../testing/synthetic';

const files = new MemoryFiles();
const engine = createEngine({ files, aac: nodeAac });

async function wash(name, expectsWash) {
  await writeAudio(
    files,
    name,
    { format: 'wav16', sampleRate: RATE, channels: 1, metadata: null },
    streamOf([musicLike(20)]),
  );
  const profile = profileOf(await engine.analyze(name, { content: 'music', expectsWash }));
  let measuresEnvelope = false;
  const onProgress = ({ stage, fraction }) => (measuresEnvelope ||= stage === 'tuning' && fraction < 1);
  await engine.render(name, { profile, ...recipeFor(profile), output: `${name} after` }, { onProgress });
  return { measuresEnvelope, bytes: files.contents.get(`${name} after`) };
}

test('a wash that was expected measures no envelope of its own, and gives the same bytes', async () => {
  const [plain, expected] = [await wash('plain', false), await wash('expected', true)];
  assert.deepEqual([plain.measuresEnvelope, expected.measuresEnvelope], [true, false]);
  assert.deepEqual(expected.bytes, plain.bytes);
});
