import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { queryOf, readWashRequest } from './washRequest';

const read = (query) => readWashRequest(queryOf(`audiocleanup://x-callback-url/wash?${query}`));

test('a link gives its file, preset and format, and nothing else', () => {
  assert.deepEqual(read('file=Take%201.wav&preset=voice-clean&format=m4a&output=..%2Fx'), {
    file: 'Take 1.wav',
    preset: 'voice-clean',
    format: 'm4a',
  });
  assert.deepEqual(read('file=a.wav'), { file: 'a.wav' });
});

test('an empty preset or format means the default', () => {
  assert.deepEqual(read('file=a.wav&preset=&format='), { file: 'a.wav' });
});

test('odd names stay as they are, decoded once', () => {
  for (const file of ['R&B 100% #1?.wav', 'a..b.wav', '%2E%2E%2Fx.wav', `"it's" <b>歌🎧.m4a`]) {
    assert.equal(read(`file=${encodeURIComponent(file)}`).file, file);
  }
  assert.equal(read('file=Bass+Drums.wav').file, 'Bass+Drums.wav');
});

test('a path, an address or a hidden name is refused', () => {
  const files = [
    '',
    '..',
    '.app',
    '../a.wav',
    'a/b.wav',
    'a\\b.wav',
    '/a.wav',
    'file:///a.wav',
    'content://a/1',
    'a\0.wav',
    'a.wav\n',
    'a'.repeat(256),
  ];
  for (const file of files) {
    assert.throws(() => read(`file=${encodeURIComponent(file)}`), { code: 'bad-link', message: /no path/ }, file);
  }
  assert.throws(() => read('preset=auto'), { code: 'bad-link', message: /file/ });
});

test('an unknown preset or format is refused with the choices', () => {
  assert.throws(() => read('file=a.wav&preset=constructor'), /auto, light-polish/);
  assert.throws(() => read('file=a.wav&format=mp3'), /wav16, wav24, m4a/);
});

test('any text ends in one plain name or a named refusal', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom('%', '%2F', '%2e', '.', '/', '&file='),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      let file;
      try {
        ({ file } = read(`file=${pieces.join('')}`));
      } catch (error) {
        return error.code === 'bad-link';
      }
      return !file.startsWith('.') && !/[/\\]/.test(file);
    }),
    { seed: 7, numRuns: 500 },
  );
});
