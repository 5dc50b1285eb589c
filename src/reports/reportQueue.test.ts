import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';

import { MAX_QUEUED, ReportQueue } from './reportQueue';
import { StandInEndpoint } from './testing/standInEndpoint';

beforeEach(() => mock.timers.enable({ apis: ['setTimeout'] }));
afterEach(() => mock.timers.reset());

function setUp(rows = new Map()) {
  const endpoint = new StandInEndpoint();
  const device = { online: true, crashReports: true, includeAudioInSupport: true };
  const queue = new ReportQueue({
    store: {
      list: async () => [...rows.values()],
      save: async (report) => void rows.set(report.id, report),
      remove: async (id) => void rows.delete(id),
    },
    courier: endpoint.courier,
    isOnline: async () => device.online,
    consent: async () => device,
    hasAudio: () => true,
  });
  return { queue, endpoint, device, rows };
}

const report = (id, kind = 'support', audioUri = null) => ({
  id,
  kind,
  createdAt: '',
  body: '{}',
  audioUri,
  failure: null,
});
const ids = (reports) => reports.map(({ id }) => id);

async function wait(ms) {
  mock.timers.tick(ms);
  await settle();
}

test('a report waits while offline, outlasts a restart, and is sent once', async () => {
  const first = setUp();
  first.device.online = false;
  await first.queue.add(report('a'));
  await first.queue.send('a');
  assert.deepEqual(first.endpoint.received, []);

  const { queue, endpoint, rows } = setUp(first.rows);
  await Promise.all([queue.flush(), queue.flush(), queue.send('a')]);
  assert.deepEqual(ids(endpoint.received), ['a']);
  assert.equal(rows.size, 0);
});

test('an unreachable endpoint is tried again after 30 s, then after twice as long', async () => {
  const { queue, endpoint, rows } = setUp();
  endpoint.mode = 'unreachable';
  await queue.add(report('a'));
  await queue.flush();
  assert.equal(rows.get('a').failure, 'unreachable');

  await wait(30_000);
  endpoint.mode = 'accepting';
  await wait(59_999);
  assert.deepEqual(endpoint.received, []);
  await wait(1);
  assert.deepEqual(ids(endpoint.received), ['a']);
});

test('a refused support report is kept, and goes only on Retry', async () => {
  const { queue, endpoint, rows } = setUp();
  endpoint.mode = 'refusing';
  await queue.add(report('a'));
  await queue.add(report('b', 'crash'));
  await queue.flush();
  assert.equal(rows.get('a').failure, 'refused');

  endpoint.mode = 'accepting';
  await queue.flush();
  assert.deepEqual(ids(endpoint.received), ['b']);
  await queue.send('a');
  assert.deepEqual(ids(endpoint.received), ['b', 'a']);
});

test('a slow upload shows as sending, and does not hold up saving another report', async () => {
  const { queue, endpoint, rows } = setUp();
  endpoint.mode = 'slow';
  await queue.add(report('a'));
  const sent = queue.send('a');
  await settle();
  await queue.add(report('b', 'crash'));
  assert.equal(queue.state.sendingId, 'a');
  assert.deepEqual([...rows.keys()], ['a', 'b']);

  endpoint.answer();
  await sent;
  assert.deepEqual(queue.state, { waiting: [report('b', 'crash')], sendingId: null, sentIds: ['a'], isOnline: true });
});

test('a full queue drops its oldest crash, and refuses a support report rather than lose one', async () => {
  const { queue } = setUp();
  for (let index = 0; index < MAX_QUEUED.support; index++) await queue.add(report(`s${index}`));
  for (let index = 0; index < MAX_QUEUED.crash + 2; index++) await queue.add(report(`c${index}`, 'crash'));

  await assert.rejects(queue.add(report('extra')), /20 reports are waiting/);
  const waiting = ids(queue.state.waiting);
  assert.equal(waiting.length, MAX_QUEUED.support + MAX_QUEUED.crash);
  assert.deepEqual([waiting[0], waiting[MAX_QUEUED.support]], ['s0', 'c2']);
});

test('turning crash reports off drops those queued, and the one in mid-upload', async () => {
  const { queue, endpoint, device, rows } = setUp();
  endpoint.mode = 'slow';
  await queue.add(report('a', 'crash'));
  await queue.add(report('b', 'crash'));
  const flushed = queue.flush();
  await settle();
  await queue.add(report('c'));

  device.crashReports = false;
  await queue.applyConsent();
  await flushed;
  assert.deepEqual(endpoint.received, []);
  assert.deepEqual([...rows.keys()], ['c']);
});

test('turning audio off stops its upload, and the text goes without it even if audio is turned on again', async () => {
  const { queue, endpoint, device } = setUp();
  endpoint.mode = 'slow';
  await queue.add(report('a', 'support', 'data/source.wav'));
  const sent = queue.send('a');
  await settle();

  device.includeAudioInSupport = false;
  await queue.applyConsent();
  await sent;
  device.includeAudioInSupport = true;
  endpoint.mode = 'accepting';
  await queue.flush();
  assert.deepEqual(
    endpoint.received.map(({ audioUri }) => audioUri),
    [null],
  );
});

test('a report deleted in mid-upload does not come back', async () => {
  const { queue, endpoint, rows } = setUp();
  endpoint.mode = 'slow';
  await queue.add(report('a'));
  const sent = queue.send('a');
  await settle();
  await queue.discard('a');
  await sent;
  assert.deepEqual([rows.size, endpoint.received, queue.state.sentIds], [0, [], []]);
});
