import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createEngine } from '../createEngine';
import { nodeAac } from '../formats/aac/nodeAac';
import { writeAudio } from '../formats/write/writeAudio';
import { profileOf } from '../model/analysis';
import { noSpace } from '../model/errors';
import { PRESETS } from '../model/presets';
import { MemoryFiles } from '../testing/memoryFiles';
import { mix, sine, whiteNoise } from '../testing/signals';
import { streamOf } from '../testing/streams';
import { verifyExport } from '../verify/verifyExport';

const metadata = { title: 'Take', artist: '', explicit: false, aiNote: '' };

/** A tone with a tick of noise four times a second, which gives the limiter work. */
function ticking(seconds, sampleRate) {
  const tone = sine({ hz: 440, db: -24, seconds, sampleRate });
  return mix(
    tone,
    whiteNoise(tone.length, -3, 1).map((sample, at) => (at % (sampleRate / 4) < 200 ? sample : 0)),
  );
}

async function setUp(audio, sampleRate, aac = nodeAac) {
  const files = new MemoryFiles();
  const engine = createEngine({ files, aac });
  await writeAudio(files, 'in', { format: 'wav24', sampleRate, channels: audio.length, metadata }, streamOf(audio));
  const profile = profileOf(await engine.analyze('in', {}));
  const controls = PRESETS.auto.base;
  const request = {
    profile,
    presetId: 'auto',
    controls,
    repairs: [],
    metadata,
    format: 'm4a',
    rate: 'keep',
    stereo: false,
    output: 'out',
  };
  const encode = (changes = {}, options = {}) => engine.encode('in', { ...request, ...changes }, options);
  const verify = ({ plan }) =>
    verifyExport(createEngine({ files, aac: nodeAac }), 'out', {
      ...controls,
      ...{ sourceFile: 'in', source: profile.source, plan, metadata },
    });
  return { files, encode, verify };
}

test('mono made stereo at another rate lands on its target', async () => {
  const { encode, verify } = await setUp([ticking(2, 16_000)], 16_000);
  const verification = await verify(await encode({ format: 'wav16', rate: 48_000, stereo: true }));
  assert.equal(verification.overall, 'pass', verification.summary);
  assert.ok(Math.abs(verification.integratedLufs + 14) < 0.1);
});

test('an M4A that overshoots is encoded again at the same loudness, and only the good one is written', async () => {
  let decodes = 0;
  async function* overshootsOnce(config, batches) {
    const gain = decodes++ === 0 ? 1.3 : 1;
    for await (const block of nodeAac(config, batches)) yield block.map((lane) => lane.map((sample) => sample * gain));
  }
  const { files, encode, verify } = await setUp([ticking(2, 44_100)], 44_100, overshootsOnce);
  let bytesWritten = 0;
  const create = files.create.bind(files);
  files.create = async (path) => {
    const sink = await create(path);
    const write = (bytes, at) => {
      bytesWritten += bytes.length;
      return sink.write(bytes, at);
    };
    return { ...sink, write };
  };
  const result = await encode();
  assert.equal(result.encodes, 2);
  assert.equal(bytesWritten, files.contents.get('out').length);
  const verification = await verify(result);
  assert.equal(verification.overall, 'pass', verification.summary);
});

test('the same export is the same bytes', async () => {
  const { files, encode } = await setUp([ticking(1, 48_000)], 48_000);
  for (const format of ['wav16', 'm4a']) {
    for (const copy of [1, 2]) await encode({ format, output: `${format}${copy}` });
    assert.deepEqual(files.contents.get(`${format}1`), files.contents.get(`${format}2`));
  }
});

test('cancelling leaves no file, and no encoder running', async () => {
  const { files, encode } = await setUp([ticking(30, 44_100)], 44_100);
  for (const [format, fraction] of [
    ['wav24', 0],
    ['m4a', 0.5],
  ]) {
    const stop = new AbortController();
    const onProgress = (progress) => progress.stage === 'encoding' && progress.fraction >= fraction && stop.abort();
    await assert.rejects(encode({ format }, { signal: stop.signal, onProgress }), { code: 'cancelled' });
    assert.deepEqual([...files.contents.keys()], ['in']);
  }
  // A worker that was left behind would keep this test's process from ending.
});

test('a full disk, a failed decoder and a taken name each reject with their cause', async () => {
  const broken = await setUp([ticking(1, 44_100)], 44_100, () => assert.fail('no decoder'));
  await assert.rejects(broken.encode(), { code: 'write-failed', message: /choose WAV/ });
  assert.ok(!broken.files.contents.has('out'));

  const { files, encode } = await setUp([ticking(1, 44_100)], 44_100);
  await assert.rejects(encode({ output: 'in' }), /exists already/);
  files.create = async () => ({ write: () => Promise.reject(noSpace()), discard: async () => {} });
  await assert.rejects(encode(), { code: 'no-space' });
});
