import assert from 'node:assert/strict';
import { basename, join } from 'node:path';
import { describe, test } from 'node:test';

import { EXPORT_FORMAT_IDS } from 'audio-engine';

import { assertSound, exportOf } from './support/exporting';
import { ffmpeg } from './support/ffmpeg';
import { recordings, sampleOf, scratchFolder } from './support/recordings';

const folder = scratchFolder();
const SECOND_PRESET = { music: 'social-preview', speech: 'voice-clean' };

/** Runs each case as a test, and prints the worst of ffmpeg's figures over them. */
function checkAll(cases) {
  const rows = [];
  for (const { file, ...options } of cases) {
    test(`${basename(file)} ${JSON.stringify(options)}`, async () => {
      const exported = await exportOf(file, options);
      rows.push({ ...options, ...exported.result, ...(await assertSound(exported)) });
    });
  }
  test('figures', (t) => {
    assert.equal(rows.length, cases.length);
    for (const format of new Set(rows.map((row) => row.format))) {
      const own = rows.filter((row) => row.format === format);
      const worst = (value) => Math.max(...own.map(value)).toFixed(2);
      const count = (holds) => own.filter(holds).length;
      t.diagnostic(
        `${format}: ${own.length} exports, peak ${worst((row) => row.overCeilingDb)} dB over the ceiling, ` +
          `${worst((row) => Math.abs(row.offTargetLu))} LU off, ${worst((row) => Math.abs(row.extraFrames))} frames longer, ` +
          `shift ${worst((row) => Math.abs(row.shiftFrames))} frames, ${count((row) => row.stoppedShort)} stopped short, ` +
          `${count((row) => row.encodes === 1)} in one encode, at most ${worst((row) => row.encodes)}`,
      );
    }
  });
}

const files = ['music', 'speech'].flatMap((shelf) => recordings(shelf).map((file) => ({ shelf, file })));

describe('Auto Wash and a preset, in each format', () => {
  const cases = files.flatMap(({ shelf, file }) => ['auto', SECOND_PRESET[shelf]].map((preset) => ({ file, preset })));
  checkAll(EXPORT_FORMAT_IDS.flatMap((format, seed) => sampleOf(cases, 2, seed).map((one) => ({ ...one, format }))));
});

describe('a ceiling of -0.1 dBTP at -9 LUFS', () => {
  const set = { targetLufs: -9, ceilingDbtp: -0.1 };
  checkAll(
    ['wav16', 'm4a'].flatMap((format, seed) => sampleOf(files, 1, 7 + seed).map(({ file }) => ({ file, format, set }))),
  );
});

describe('other rates', async () => {
  const [song] = sampleOf(recordings('music'), 1, 3);
  const cases = [];
  for (const sourceRate of [8000, 16_000, 96_000, 192_000]) {
    const file = join(folder, `song-${sourceRate}.wav`);
    await ffmpeg('-ss', '10', '-t', '8', '-i', song, '-vn', '-ar', String(sourceRate), '-c:a', 'pcm_f32le', file);
    cases.push(
      { file, format: 'wav24', rate: 'keep' },
      { file, format: 'wav16', rate: 44_100 },
      { file, format: 'm4a', rate: 'keep' },
    );
  }
  const voice = recordings('speech').find((file) => basename(file).startsWith('audiobook'));
  checkAll([...sampleOf(cases, 6, 1), { file: voice, format: 'm4a', rate: 48_000, stereo: true }]);
});

describe('odd sources still verify', () => {
  const HEAVY = {
    lowCutHz: 150,
    mudCutDb: 8,
    harshCutDb: 8,
    deEssDb: 10,
    compAmount: 1,
    monoBassHz: 200,
    targetLufs: -9,
  };
  const SETTINGS = [
    {},
    { ...HEAVY, stereoWidth: 0.5, ceilingDbtp: -2 },
    { ...HEAVY, stereoWidth: 1.5, ceilingDbtp: -0.1 },
  ];
  const SOURCES = {
    silence: 'aevalsrc=0|0:d=3',
    'four samples': 'aevalsrc=0.5*sin(n),atrim=end_sample=4',
    'one sample at 192 kHz': 'aevalsrc=0.5:s=192000,atrim=end_sample=1',
    'a 0.28 s clip': 'aevalsrc=sin(2*PI*660*t)*exp(-20*t):d=0.28',
    DC: 'aevalsrc=0.5:d=3',
    'a 1 kHz tone': 'aevalsrc=0.3*sin(2*PI*1000*t):d=4',
    'a 40 Hz tone': 'aevalsrc=0.9*sin(2*PI*40*t):d=4',
    'a 170 Hz tone in one side only': 'aevalsrc=0.5*sin(2*PI*170*t)|0:d=4',
    'a 15 kHz tone': 'aevalsrc=0.3*sin(2*PI*15000*t):d=4',
    'a sweep': 'aevalsrc=0.5*sin(20*2*PI*exp(t)):d=6.9',
    'a full-scale square wave': 'aevalsrc=2*lt(mod(t*220\\,1)\\,0.5)-1:d=4',
    'white noise at +20 dBFS': 'aevalsrc=20*random(0)-10|20*random(0)-10:d=4',
    'white noise at 192 kHz': 'aevalsrc=random(0)-0.5:s=192000:d=3',
    'a whisper of noise': 'anoisesrc=c=pink:a=0.002:d=4:seed=1',
    'noise under the gate': 'anoisesrc=a=0.00005:d=4:seed=1',
    'clicks in silence': 'aevalsrc=0.9*not(mod(n\\,22007)):d=5',
    'bass drums in silence': 'aevalsrc=sin(2*PI*55*mod(t\\,1))*lt(mod(t\\,1)\\,0.2):d=5',
    'bursts of noise at 8 kHz': 'aevalsrc=(random(0)-0.5)*lt(mod(t\\,1.1)\\,0.1):s=8000:d=5',
    'one side inverted': 'aevalsrc=sin(500*t)*sin(2500*t)|-sin(500*t)*sin(2500*t):d=4',
  };
  const cases = Object.keys(SOURCES).flatMap((name) =>
    SETTINGS.flatMap((_, setting) => EXPORT_FORMAT_IDS.map((format) => ({ name, setting, format }))),
  );
  // Its loudness hangs on where the gating blocks fall, so it shows whether the M4A loop measures as verification does.
  const onTheGate = { name: 'bass drums in silence', setting: 0, format: 'm4a' };
  for (const [index, { name, setting, format }] of [...sampleOf(cases, 24, 5), onTheGate].entries()) {
    test(`${name}, setting ${setting}, ${format}`, async () => {
      const file = join(folder, `odd-${index}.wav`);
      await ffmpeg('-f', 'lavfi', '-i', SOURCES[name], '-c:a', 'pcm_f32le', file);
      const { verification, result } = await exportOf(file, { format, set: SETTINGS[setting] });
      const { overall, summary } = verification;
      const isEmpty = /^silence|DC|noise/.test(name) && /but it (has no sound|holds only noise)\.$/.test(summary);
      const allowed = result.stoppedShort || isEmpty ? ['pass', 'warn'] : ['pass'];
      assert.ok(allowed.includes(overall), `${summary} (${result.encodes} encodes)`);
    });
  }
});
