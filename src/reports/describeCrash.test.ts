import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { EngineError } from 'audio-engine';

import { describeCrash } from './describeCrash';

const withStack = (message, stack) => Object.assign(new TypeError(message), { stack });

test('frames of Hermes, V8 and Safari keep their function and position, and lose their path', () => {
  const stack = [
    'TypeError: no',
    '    at saveRender (address at /var/containers/Bundle/Application/6F1C/App.app/main.jsbundle:1:48211)',
    '    at apply (native)',
    '    at async Queue.flush (http://localhost/project/6f1c/entry.js:12:7)',
    '    at http://localhost/entry.js:3:9',
    'draw@http://localhost/entry.js:4:2',
  ].join('\n');
  assert.deepEqual(describeCrash(withStack('no', stack)), {
    errorType: 'TypeError',
    errorCode: null,
    frames: ['saveRender 1:48211', 'Queue.flush 12:7', 'anonymous 3:9', 'draw 4:2'],
  });
});

test('no message gets through, not even one that looks like frames', () => {
  const piece = fc.oneof(
    fc.string(),
    fc.constantFrom('\n', '\n    at Secret (a:1:2)\n', '\nSecret@a:1:2', 'Error', 'Secret.wav'),
  );
  fc.assert(
    fc.property(fc.array(piece), fc.boolean(), (pieces, renamed) => {
      const error = new Error(pieces.join(''), { cause: new Error('Secret') });
      if (renamed) error.name = 'SqliteError';
      const crash = describeCrash(error);
      assert.doesNotMatch(JSON.stringify(crash), /Secret/);
      assert.ok(crash.frames.length > 0);
    }),
    { seed: 7 },
  );
});

test('a name or code is told only when it comes from a fixed list', () => {
  const coded = (code) => Object.assign(new Error(), { code });
  assert.equal(describeCrash(new EngineError('no-space', 'Full.')).errorCode, 'no-space');
  assert.equal(describeCrash(coded('ERR_UNABLE_TO_DELETE')).errorCode, 'ERR_UNABLE_TO_DELETE');
  assert.equal(describeCrash(coded('my-song')).errorCode, null);
  assert.equal(describeCrash(Object.assign(new Error(), { name: 'My song.wav' })).errorType, 'Error');
});

test('a thrown value that is no error tells only its type', () => {
  assert.deepEqual(describeCrash('My song.wav'), { errorType: 'thrown string', errorCode: null, frames: [] });
  assert.deepEqual(describeCrash({ name: 'DemoError', stack: 'Demo@a:1:2' }).frames, []);
});
