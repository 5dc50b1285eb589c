import assert from 'node:assert/strict';
import { test } from 'node:test';

import { httpCourier } from './httpCourier';
import { startLoopbackEndpoint } from './testing/loopbackEndpoint';

const MESSAGE = 'It said "no" \r\n--boundary <b>🎧</b>';
const REPORT = {
  id: 'a',
  kind: 'support',
  createdAt: '2027-01-01T00:00:00.000Z',
  body: JSON.stringify({ message: MESSAGE }),
  audioUri: null,
  failure: null,
};

async function setUp(context) {
  const endpoint = await startLoopbackEndpoint();
  context.after(endpoint.close);
  const courier = httpCourier(endpoint.url, async (form) => form.append('audio', new Blob(['RIFF']), 'audio.wav'));
  const send = (changes = {}) => courier({ ...REPORT, ...changes }, new AbortController().signal);
  return { endpoint, courier, send };
}

test('a report arrives whole, with audio only where it has some', async (context) => {
  const { endpoint, send } = await setUp(context);
  assert.equal(await send(), 'sent');
  assert.equal(await send({ audioUri: 'data/source.wav' }), 'sent');

  const [plain, withAudio] = endpoint.received;
  assert.deepEqual(plain.report, { id: 'a', kind: 'support', createdAt: REPORT.createdAt, message: MESSAGE });
  assert.equal(plain.audio, null);
  assert.deepEqual(withAudio.audio, { name: 'audio.wav', bytes: Buffer.from('RIFF') });
  assert.doesNotMatch(withAudio.raw, /source\.wav/);
});

test('only a 2xx from the endpoint itself counts as sent', async (context) => {
  const { endpoint, send } = await setUp(context);
  const outcomes = {
    200: 'sent',
    302: 'unreachable',
    400: 'refused',
    413: 'refused',
    429: 'unreachable',
    503: 'unreachable',
  };
  for (const [status, outcome] of Object.entries(outcomes)) {
    endpoint.status = Number(status);
    assert.equal(await send(), outcome, status);
  }
});

test('a withdrawn report is not posted', async (context) => {
  const { endpoint, courier } = await setUp(context);
  const upload = new AbortController();
  const delivery = courier({ ...REPORT, audioUri: 'data/source.wav' }, upload.signal);
  upload.abort();
  assert.equal(await delivery, 'unreachable');
  assert.deepEqual(endpoint.received, []);
});

test('a server that has gone is unreachable', async (context) => {
  const { endpoint, send } = await setUp(context);
  endpoint.close();
  assert.equal(await send(), 'unreachable');
});
