import assert from 'node:assert/strict';
import { test } from 'node:test';

import { answerUrl, readCallbacks } from './callbacks';

const read = (name, address) => readCallbacks(new URLSearchParams({ [name]: address }), 'audiocleanup');

test('another app’s address is taken', () => {
  const addresses = [
    'shortcuts-production://x-callback-url/ic-success/0B1F5C2E-7A44-4D1B-9C55-3E6A1D2F8B90',
    'com.example.notes://done',
    'myapp:///success',
    'myapp://x-callback-url/done/42/',
  ];
  for (const address of addresses) {
    assert.deepEqual(read('x-success', address), { success: address, error: null, cancel: null });
  }
});

test('an address that could reach a site, a file, a person, a command or this app is refused', () => {
  const addresses = [
    'https://example.test/done',
    'HTTP://intranet/done',
    'x-safari-https://intranet',
    'anybrowser://example.test',
    'anybrowser://2130706433',
    'anybrowser://word@example.test',
    'anybrowser://open/https://example.test',
    'anybrowser://open-url?url=example',
    'shortcuts://x-callback-url/run-shortcut?name=Erase',
    'javascript://x/alert',
    'file://localhost/etc',
    'content://media/1',
    'intent://scan#Intent;end',
    'tel://flowers',
    'sms:555',
    'AudioCleanup://x-callback-url/wash',
    '/settings',
    ' myapp://done',
    'myapp://done\nhttps://example.test',
  ];
  for (const name of ['x-success', 'x-error', 'x-cancel']) {
    for (const address of addresses) assert.throws(() => read(name, address), { code: 'bad-link' }, address);
  }
});

test('a file name stays one value in the answer', () => {
  assert.equal(
    answerUrl('myapp://done', { file: 'R&B +1 #2.wav', verification: 'pass' }),
    'myapp://done?file=R%26B%20%2B1%20%232.wav&verification=pass',
  );
});
