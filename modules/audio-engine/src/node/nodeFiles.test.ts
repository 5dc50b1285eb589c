import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';

import { nodeFiles } from './nodeFiles';

let folder;
let path;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'node-files-'));
  path = join(folder, 'out');
});
afterEach(() => rmSync(folder, { recursive: true }));

test('a file appears only at its commit, with its overwrites', async () => {
  const sink = await nodeFiles.create(path);
  await sink.write(Buffer.from('abcd'));
  await sink.write(Buffer.from('X'), 1);
  await sink.write(Buffer.from('e'));
  assert.ok(!readdirSync(folder).includes('out'));
  await sink.commit();
  assert.deepEqual(readdirSync(folder), ['out']);
  const source = await nodeFiles.open(path);
  assert.equal(Buffer.from(await source.read(1, 100)).toString(), 'Xcde');
  await source.close();
});

test('a file that appeared in the meantime is not replaced', async () => {
  const sink = await nodeFiles.create(path);
  await sink.write(Buffer.from('new'));
  writeFileSync(path, 'old');
  await assert.rejects(sink.commit(), /exists already/);
  await sink.discard();
  assert.deepEqual([readdirSync(folder), readFileSync(path, 'utf8')], [['out'], 'old']);
});

test('failures name their cause', async () => {
  await assert.rejects(nodeFiles.open(path), { code: 'read-failed', message: /no such file/ });
  await assert.rejects(nodeFiles.create(join(path, 'deeper')), { code: 'write-failed', message: /no such file/ });
});
