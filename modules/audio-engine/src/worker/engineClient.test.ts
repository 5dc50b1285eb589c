import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';

import { createEndpoint } from './endpoint';
import { createEngineClient } from './engineClient';
import { EngineError } from '../model/errors';

/** A client whose workers do only what the test tells them. */
function rig() {
  const files = new Set<string>();
  const workers = [];
  const engine = createEngineClient({
    explain: { stopped: 'keeps stopping', outdated: 'too old', 'no-webassembly': 'locked down' },
    files: { exists: async (path) => files.has(path), remove: async (path) => void files.delete(path) },
    launch: ({ onFrame, onFault }) => {
      const worker = { jobs: [], cancelled: [], paused: false, isHung: false, kill: () => onFault('stopped') };
      const functions = {
        run: (id, call) => new Promise((resolve, reject) => worker.jobs.push({ id, call, resolve, reject })),
        cancel: (id) => worker.cancelled.push(id),
        setPaused: (paused) => (worker.paused = paused),
        ping: () => {},
      };
      const { remote, receive } = createEndpoint(functions, onFrame);
      workers.push(Object.assign(worker, { app: remote }));
      queueMicrotask(() => remote.ready.asEvent());
      return { send: (frame) => worker.isHung || receive(frame), stop: () => {} };
    },
  });
  const latest = async () => {
    await settle();
    return workers.at(-1);
  };
  return { engine, files, workers, latest };
}

test('progress and named errors cross to the app', async () => {
  const { engine, latest } = rig();
  const seen = [];
  const call = engine.analyze('a', {}, { onProgress: (progress) => seen.push(progress) });
  const { app, jobs } = await latest();
  await app.progress(jobs[0].id, { stage: 'analyzing', fraction: 0.5 });
  jobs[0].reject(new EngineError('damaged', 'It is damaged.'));
  await assert.rejects(call, (error) => error instanceof EngineError && error.code === 'damaged');
  assert.deepEqual(seen, [{ stage: 'analyzing', fraction: 0.5 }]);
});

test('only a new worker rehearses, and it stops for the first real job', async () => {
  const { engine, latest } = rig();
  engine.warmUp();
  engine.warmUp();
  const calls = [engine.probe('a', {})];
  const { jobs, cancelled } = await latest();
  assert.deepEqual([jobs.map(({ call }) => call), cancelled], [['rehearse', 'probe'], []]);
  calls.push(engine.analyze('a', {}));
  await latest();
  assert.deepEqual(cancelled, [jobs[0].id]);
  for (const { resolve } of jobs) resolve();
  await Promise.all(calls);
});

test('an output that a lost worker had committed is removed before the job runs again, and no other', async () => {
  const { engine, files, latest } = rig();
  files.add('earlier');
  const calls = ['fresh', 'earlier'].map((output) => engine.render('a', { output }));
  const first = await latest();
  files.add('fresh');
  first.kill();
  const { jobs } = await latest();
  assert.deepEqual([...files], ['earlier']);
  jobs.forEach((job) => job.resolve('done'));
  assert.deepEqual(await Promise.all(calls), ['done', 'done']);
});

test('a cancel that comes too late for the worker still leaves no file', async () => {
  const { engine, files, latest } = rig();
  const controller = new AbortController();
  const call = engine.render('a', { output: 'out' }, { signal: controller.signal });
  const { jobs } = await latest();
  files.add('out');
  controller.abort();
  jobs[0].resolve('done');
  await assert.rejects(call, { code: 'cancelled' });
  assert.equal(files.size, 0);
});

test('a job gives up after three lost workers, not counting those lost in the background', async () => {
  const { engine, workers, latest } = rig();
  const failed = assert.rejects(engine.analyze('a', {}), { code: 'engine-unavailable', message: 'keeps stopping' });
  for (let round = 1; round <= 4; round++) {
    const worker = await latest();
    engine.setPaused(true);
    await settle();
    assert.equal(worker.paused, true);
    worker.kill();
    await settle();
    assert.equal(workers.length, round, 'no page is loaded in the background');
    engine.setPaused(false);
  }
  for (let round = 0; round < 3; round++) (await latest()).kill();
  await failed;
  assert.equal(workers.length, 7);
});

test('a worker that dies without a word is replaced, and a busy one is not', async (context) => {
  context.mock.timers.enable({ apis: ['setInterval'] });
  const { engine, workers, latest } = rig();
  const call = engine.analyze('a', {});
  async function passMinute() {
    for (let second = 0; second < 60; second++) {
      context.mock.timers.tick(1000);
      await settle();
    }
  }
  const first = await latest();
  await passMinute();
  assert.equal(workers.length, 1);
  first.isHung = true;
  await passMinute();
  workers[1].jobs[0].resolve('done');
  assert.equal(await call, 'done');
});
