import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import ts from 'typescript';

import { ITEM_WORDING, NO_PROMISE_NOTICE } from './wording';

const PROMISES = /\b(approved|compliant|cleared|ready\s+for)\b/i;
const root = join(import.meta.dirname, '../..');

function textsIn(file) {
  const texts = [];
  const visit = (node) => {
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node)) texts.push(node.text);
    ts.forEachChild(node, visit);
  };
  visit(ts.createSourceFile(file, readFileSync(file, 'utf8'), ts.ScriptTarget.Latest));
  return texts;
}

test('no text in the app or the engine promises acceptance', () => {
  const texts = ['app', 'src', 'modules/audio-engine/src'].flatMap((folder) =>
    readdirSync(join(root, folder), { recursive: true })
      .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
      .flatMap((name) => textsIn(join(root, folder, name))),
  );
  assert.ok(texts.includes(NO_PROMISE_NOTICE));
  assert.deepEqual(
    texts.filter((text) => PROMISES.test(text)),
    [],
  );
});

test('the notice names all that is not promised', () => {
  assert.match(
    NO_PROMISE_NOTICE,
    /no promise about distributor approval, copyright status, platform acceptance or disclosure compliance/,
  );
  assert.match(NO_PROMISE_NOTICE, /does not replace professional judgment/);
});

test('rights, explicit content and AI use each say what a tick and a tag are not', () => {
  for (const key of ['rights', 'explicit', 'aiDisclosure']) {
    assert.match(ITEM_WORDING[key].notice, /A tick is your own reminder\..*a tag in the file.*to a distributor/);
  }
});
