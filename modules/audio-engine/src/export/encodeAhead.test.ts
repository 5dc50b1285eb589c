import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { createEngine } from '../createEngine';
import { nodeAac } from '../formats/aac/nodeAac';
import { writeAudio } from '../formats/write/writeAudio';
import { profileOf } from '../model/analysis';
import { noSpace } from '../model/errors';
import { MemoryFiles } from '../testing/memoryFiles';
import { streamOf } from '../testing/streams';
import { musicLike, RATE } from '../testing/synthetic';
import { exportAndVerify } from '../verify/verifyExport';
import { recipeFor } from '../wash/plan';

const metadata = { title: 'Take', artist: '', explicit: false, aiNote: '' };
const song = [musicLike(16, 1), musicLike(16, 2)];

/** As a phone's: slow to write, and with a checksum of their own. */
class FarFiles extends MemoryFiles {
  opened = [];
  drafts = 0;
  onWrite = (bytes) => bytes;

  open(path) {
    this.opened.push(path);
    return super.open(path);
  }

  async create(path) {
    const sink = await super.create(path);
    this.drafts++;
    return {
      write: (bytes, at) => sleep(30).then(() => sink.write(this.onWrite(bytes), at)),
      commit: () => sink.commit().then(() => void this.drafts--),
      discard: async () => void this.drafts--,
    };
  }

  async md5Of(path) {
    return createHash('md5').update(this.contents.get(path)).digest('hex');
  }
}

async function exporter(files) {
  const engine = createEngine({ files, aac: nodeAac });
  await writeAudio(files, 'in', { format: 'wav16', sampleRate: RATE, channels: 2, metadata }, streamOf(song));
  const profile = profileOf(await engine.analyze('in', {}));
  const request = { profile, ...recipeFor(profile), metadata, rate: 'keep', stereo: false, output: 'out' };
  return (options = {}, format = 'wav24') => exportAndVerify(engine, 'in', { ...request, format }, options);
}

for (const format of ['wav24', 'm4a'])
  test(`${format} gets the same bytes and verdict as on a near disk, and is not read back`, async () => {
    const [near, far] = [new MemoryFiles(), new FarFiles()];
    const [expected, actual] = [await (await exporter(near))({}, format), await (await exporter(far))({}, format)];
    assert.deepEqual(actual, expected);
    assert.deepEqual(far.contents.get('out'), near.contents.get('out'));
    assert.ok(!far.opened.includes('out'));
  });

test('bytes that are spoiled on their way are read back from the disk, and fail', async () => {
  const files = new FarFiles();
  const run = await exporter(files);
  let writes = 0;
  files.onWrite = (bytes) => (++writes === 2 ? new Uint8Array(bytes.length) : bytes);
  assert.equal((await run()).verification.overall, 'fail');
  assert.ok(files.opened.includes('out'));
});

test('progress never goes back, and verifying is shown only once every byte is written', async () => {
  const files = new FarFiles();
  const run = await exporter(files);
  const events = [];
  files.onWrite = (bytes) => (events.push({ stage: 'write' }), bytes);
  await run({ onProgress: (progress) => events.push(progress) });
  const fractions = events.filter(({ stage }) => stage === 'encoding').map(({ fraction }) => fraction);
  assert.deepEqual(
    fractions,
    fractions.toSorted((a, b) => a - b),
  );
  const stages = events.map(({ stage }) => stage);
  assert.ok(stages.indexOf('verifying') > stages.lastIndexOf('write'));
});

test('a cancel or a full disk at any write leaves neither a file nor a draft', async () => {
  const files = new FarFiles();
  const run = await exporter(files);
  let writes = 0;
  files.onWrite = (bytes) => (writes++, bytes);
  await run();
  await files.remove('out');
  for (const failing of [1, writes - 2, writes]) {
    for (const code of ['cancelled', 'no-space']) {
      const controller = new AbortController();
      let left = failing;
      files.onWrite = (bytes) => {
        if (--left === 0 && code === 'no-space') throw noSpace();
        if (left === 0) controller.abort();
        return bytes;
      };
      await assert.rejects(run({ signal: controller.signal }), { code });
      assert.deepEqual([files.contents.has('out'), files.drafts], [false, 0]);
    }
  }
});
