import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';

import { seededRandom } from 'audio-engine/dsp/random';
import { mean } from 'audio-engine/dsp/statistics';

import { callsFor, clippedToSdr, mapSamples, repairedBy, sdrDb } from './repairing';
import { withGain } from '../support/faults';
import { decode, ffmpeg } from '../support/ffmpeg';
import { cleanRecordings, recording, recordings, sampleOf, scratchFolder } from '../support/recordings';
import { analyzed, middleOf, saved } from '../wash/washing';

const SECONDS = 5;
const folder = scratchFolder();
const mixes = sampleOf(cleanRecordings('music'), 5, 14);
const voices = sampleOf(cleanRecordings('speech'), 5, 14);
/** The corpus has no solo instruments, so SOLO_RECORDINGS can name a folder of them. */
const soloFolder = process.env.SOLO_RECORDINGS;
const solos = soloFolder ? readdirSync(soloFolder).map((name) => join(soloFolder, name)) : [];
/** From Debian's lmms-common. */
const notes = [
  'cello01',
  'church_organ01',
  'flute01',
  'piano02',
  'steel_guitar01',
  'trumpet01',
  'violin_fingered01',
].map((name) => `/usr/share/lmms/samples/instruments/${name}.ogg`);
const singers = recordings('vocal').filter((file) => file.includes('acappella'));

async function recoded(audio, name, ...options) {
  await ffmpeg('-i', saved(audio), ...options, join(folder, name));
  return decode(join(folder, name));
}

function dithered(audio) {
  const random = seededRandom(1);
  return mapSamples(audio, (sample) => Math.round(32768 * sample + random() - random()) / 32768);
}

const CASES = [
  ['mixes', mixes, 8, dithered],
  ['speech', voices, 8, dithered],
  ['singers', sampleOf(singers, 1, 1), 8, dithered],
  ['solo instruments', solos, 14, dithered],
  ['single notes of solo instruments', notes, 14, dithered, 'clipping a held note adds only harmonics that it has'],
  [
    'mixes and speech then saved as MP3',
    sampleOf([...mixes, ...voices], 3, 1),
    2,
    (audio) => recoded(audio, 'a.mp3', '-q:a', '4'),
  ],
];

for (const [name, files, leastDb, save, todo] of CASES) {
  test(
    `${name}, clipped to an SDR of 15 dB and turned down, gain at least ${leastDb} dB`,
    { skip: files.length === 0, todo },
    async (t) => {
      const gains = [];
      for (const file of files) {
        const clean = withGain(await middleOf(file, SECONDS), -3);
        const clipped = await save(clippedToSdr(clean, 15));
        gains.push(sdrDb(clean, await repairedBy('clipping', clipped)) - sdrDb(clean, clipped));
      }
      t.diagnostic(`${mean(gains).toFixed(1)} dB in the mean of ${gains.map((db) => db.toFixed(1)).join(', ')}`);
      assert.ok(mean(gains) >= leastDb);
    },
  );
}

test('mu-law.wav has no clipping', async () => {
  const { issues } = await analyzed(recording('faults/mu-law.wav'));
  assert.deepEqual(
    issues.filter(({ type }) => type === 'clipping'),
    [],
  );
});

test('the steps of mu-law, A-law and 8-bit speech are not clipping, but its flat tops are', async (t) => {
  const [needless, missed] = [[], []];
  const cases = voices.flatMap((file) => ['pcm_mulaw', 'pcm_alaw', 'pcm_u8'].map((codec) => [file, codec]));
  const tried = sampleOf(cases, 5, 1);
  for (const [file, codec] of tried) {
    const clean = await recoded(await middleOf(file, SECONDS), 'low.wav', '-ar', codec === 'pcm_u8' ? '22050' : '8000');
    const isCalled = async (audio) => callsFor('clipping', await recoded(audio, 'coarse.wav', '-c:a', codec));
    if (await isCalled(clean)) needless.push(`${basename(file)} ${codec}`);
    if (!(await isCalled(clippedToSdr(clean, 10)))) missed.push(`${basename(file)} ${codec}`);
  }
  t.diagnostic(`of ${tried.length}: needless [${needless}], missed [${missed}]`);
  assert.deepEqual(needless, []);
  assert.ok(missed.length <= 0.4 * tried.length);
});
