import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { CONTROL_IDS, PRESETS } from 'audio-engine';

import { ffmpeg, ffprobe, meter } from './support/ffmpeg';
import { cleanRecordings, recording, scratchFolder } from './support/recordings';
import { wash } from './support/washCommand';

// Every run starts in this folder, away from the project, and names its files relative to it.
const folder = scratchFolder();
const inFolder = (name) => join(folder, name);
const SONG = 'my söng.wav';
const ANALYZED = ['source', 'content', 'guesses', 'analysis', 'verdict', 'issues'];

before(() => ffmpeg('-t', '12', '-i', cleanRecordings('music')[0], '-vn', '-map_metadata', '-1', inFolder(SONG)));

async function json(args, status = 0) {
  const run = await wash([...args, '--json'], folder);
  assert.deepEqual([run.status, run.stderr], [status, '']);
  return JSON.parse(run.stdout);
}

test('the default job lands on -14 LUFS and prints the whole object, and its file can be verified again', async () => {
  const result = await json([SONG, '--out', 'out.wav']);
  const parts = [...ANALYZED, 'chain', 'repairs', 'render', 'verification', 'timingsMs'];
  assert.deepEqual(Object.keys(result), parts);
  assert.deepEqual(Object.keys(result.source), ['format', 'durationMs', 'frames', 'sampleRate', 'channels', 'notices']);
  assert.deepEqual(Object.keys(result.chain).sort(), ['source', ...CONTROL_IDS].sort());
  assert.deepEqual(Object.keys(result.render), [
    'lufs',
    'truePeakDbtp',
    'matchGainDb',
    'iterations',
    'verdict',
    'createdIssues',
  ]);
  assert.deepEqual([result.content, result.chain.source, result.verification.overall], ['music', 'auto', 'pass']);
  const [{ lufs, truePeakDbtp }, { codec, tags }] = await Promise.all(
    [meter, ffprobe].map((read) => read(inFolder('out.wav'))),
  );
  assert.ok(Math.abs(lufs + 14) <= 0.5 && truePeakDbtp <= -1, `${lufs} LUFS, ${truePeakDbtp} dBTP`);
  assert.ok(Math.abs(result.render.matchGainDb - (result.analysis.integratedLufs - lufs)) < 0.1);
  assert.deepEqual([codec, tags.title], ['pcm_s24le', 'my söng']);

  const again = await json(['out.wav', '--verify-against', SONG]);
  assert.deepEqual([Object.keys(again), again.verification.overall], [['verification'], 'pass']);
  const wrong = await json(['out.wav', '--verify-against', SONG, '--format', 'm4a'], 1);
  assert.equal(wrong.verification.formatOk, false);
});

test('a preset, an override and tags reach an M4A, whose name gives the format', async () => {
  const flags = ['--preset', 'deep-clean', '--set', 'targetLufs=-18', '--rate', '48000', '--explicit'];
  const { chain } = await json([SONG, ...flags, '--title', '-夜-', '--ai-note=none', '--out', 'out.m4a']);
  assert.deepEqual(chain, { source: 'manual', ...PRESETS['deep-clean'].base, targetLufs: -18 });
  const { codec, sampleRate, tags } = await ffprobe(inFolder('out.m4a'));
  assert.deepEqual([codec, sampleRate, tags.title, tags.comment, tags.rating], ['aac', 48_000, '-夜-', 'none', '1']);
});

test('--analyze-only stops early, and silence has null readings', async () => {
  await ffmpeg('-f', 'lavfi', '-i', 'aevalsrc=0:d=1', inFolder('silence.wav'));
  const result = await json(['silence.wav', '--analyze-only']);
  assert.deepEqual(Object.keys(result), [...ANALYZED, 'timingsMs']);
  assert.equal(result.analysis.integratedLufs, null);
});

test('a repair is on beside --set, is listed with its outcome, and can be switched off', async () => {
  const runs = await Promise.all(
    [[], ['--repair', 'channels=off'], ['--repair', 'all=off']].map((flags) =>
      json([recording('faults/left.wav'), '--set', 'mudCutDb=1', ...flags]),
    ),
  );
  assert.deepEqual(
    runs.map(({ repairs, issues }) => [
      repairs.find(({ name }) => name === 'channels').on,
      issues.find(({ repair }) => repair === 'channels').outcome,
    ]),
    [
      [true, 'fixed'],
      [false, 'unchanged'],
      [false, 'unchanged'],
    ],
  );
});

test('the loudness and the kind of one short word are given as guesses', async () => {
  const { stdout } = await wash([recording('faults/short.wav'), '--analyze-only']);
  assert.match(stdout, /(music|speech) \(a guess\)[^]*LUFS \(a guess\)/);
});

test('a terminal that hangs up leaves no temporary file', async () => {
  const TMPDIR = scratchFolder();
  const launcher = join(import.meta.dirname, '../modules/audio-engine/src/cli/launch.js');
  const song = recording('generated/suno_house_fukui.mp3');
  const child = spawn(process.execPath, [launcher, song, '--format', 'm4a'], { env: { TMPDIR } });
  const exit = once(child, 'exit');
  while (readdirSync(TMPDIR).length === 0 && child.exitCode === null) await setTimeout(20);
  child.kill('SIGHUP');
  assert.deepEqual([await exit, readdirSync(TMPDIR)], [[2, null], []]);
});

test('without --out or --json it prints a report and keeps nothing', async () => {
  const before = readdirSync(folder);
  const { status, stdout } = await wash([SONG], folder);
  assert.equal(status, 0);
  assert.match(stdout, /Source: WAV, 0:12[^]*Chain: Auto[^]*Verification: pass[^]*No file was kept/);
  assert.deepEqual(readdirSync(folder), before);
});

test('a refusal is one line, exit status 2, and changes no file', async () => {
  copyFileSync(inFolder(SONG), inFolder('taken.wav'));
  symlinkSync(SONG, inFolder('link.wav'));
  writeFileSync(inFolder('notes.wav'), 'These are the words of a song, and no sound at all.');
  const contents = () => readdirSync(folder).map((name) => [name, readFileSync(inFolder(name))]);
  const before = contents();
  for (const [args, cause] of [
    [[SONG, '--out', SONG], /is the input/],
    [[SONG, '--out', 'taken.wav'], /exists already/],
    [[SONG, '--out', 'link.wav'], /exists already/],
    [[SONG, '--out', 'nowhere/out.wav'], /no such file or folder/],
    [[SONG, '--set', 'mudCutDb=9'], /mudCutDb.*0 to 8/],
    [['missing.wav', '--out', 'new.wav'], /no such file/],
    [['missing.wav', '--verify-against', SONG], /no such file/],
    [['notes.wav', '--out', 'new.wav'], /audio/],
  ]) {
    const { status, stdout, stderr } = await wash([...args, '--json'], folder);
    assert.deepEqual([status, stdout], [2, ''], args.join(' '));
    assert.match(stderr, /^wash: .+\n$/);
    assert.match(stderr, cause);
  }
  assert.deepEqual(contents(), before);
});
