import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { exportFileName, projectNameOf, projectNameSchema } from './names';

const hostile = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 400, size: 'max' }),
  fc.string({ unit: fc.constantFrom('.', ' ', '/', '\\', '\0', 'con', '.wav', '\ud83c', '\u202e', 'a') }),
);

test('any text becomes one visible file name that every file system takes', () => {
  fc.assert(
    fc.property(hostile, (text) => {
      const first = exportFileName(text, 'm4a', []);
      const second = exportFileName(text, 'm4a', [first]);
      assert.notEqual(first, second);
      for (const name of [first, second]) {
        assert.match(name, /^[^.\s][^/\\:*?"<>|\0\u202e]*\.m4a$/u);
        assert.doesNotMatch(name, /^con\./i);
        assert.ok(Buffer.byteLength(name) <= 255 && name.isWellFormed());
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('any file name becomes a valid project name', () => {
  fc.assert(
    fc.property(hostile, (text) => assert.equal(projectNameSchema.parse(projectNameOf(text)), projectNameOf(text))),
    { seed: 1, numRuns: 500 },
  );
});

test('ordinary names keep their script, and are numbered only when taken', () => {
  assert.equal(exportFileName('夜の歌 🎶 v1.2.wav', 'wav16', []), '夜の歌 🎶 v1.2.wav');
  assert.equal(exportFileName('AC/DC', 'wav24', ['ac_dc.wav', 'AC_DC (2).wav']), 'AC_DC (3).wav');
  assert.equal(projectNameOf('1000004512', 'Night Song'), 'Night Song');
  assert.equal(projectNameOf('Mix 3.FLAC', 'Night Song'), 'Mix 3');
});

test('a voice note or a video gives its name without the extension', () => {
  for (const extension of ['opus', 'ogg', 'MOV', 'qta', '3gp'])
    assert.equal(projectNameOf(`Note.${extension}`), 'Note');
});
