// Short faults, planted in songs that the norms were not fitted to.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { recipeFor } from 'audio-engine';
import { median } from 'audio-engine/dsp/statistics';
import { repairedTrack } from 'audio-engine/repairs/repairedTrack';
import { analyzed } from 'audio-engine/testing/analyzed';
import { concat } from 'audio-engine/testing/signals';
import { collect } from 'audio-engine/testing/streams';
import { differenceDb, trackOf } from 'audio-engine/wash/testing/bench';

import { takenBackDb } from './tonalMeter';
import { middleOf, saved, soundOf } from './washing';
import { BELLS, excerpt, onlyDuring, placeIn, varied, withBell, withShimmer } from '../support/faults';
import { cleanRecordings, sampleOf } from '../support/recordings';

const SONGS = sampleOf([...cleanRecordings('music').entries()], 5, 8);

/** Everything more than a second away from `place`. */
function restOf(audio, { startSeconds, seconds }) {
  const [from, to] = [startSeconds - 1, startSeconds + seconds + 1].map((time) => time * audio.sampleRate);
  return audio.channels.map((samples) => concat([samples.subarray(0, from), samples.subarray(to)]));
}

async function repaired(file, seed, plant) {
  const song = await middleOf(file, 40);
  const place = placeIn(song, 4, seed);
  const faulty = onlyDuring(song, place, plant);
  const profile = analyzed(faulty);
  const track = repairedTrack(trackOf(faulty), { ...recipeFor(profile), profile, repairs: ['passages'] });
  const output = { ...song, channels: await collect(track.blocks()) };
  return {
    sampleRate: song.sampleRate,
    passages: [faulty, output].map((audio) => saved(excerpt(audio, place))),
    isRestKept: differenceDb(restOf(output, place), restOf(faulty, place)) < -100,
  };
}

const bellAt = (bell) => (seed) => {
  const planted = varied(bell, seed);
  return { hz: planted.hz, plant: (part) => withBell(part, planted) };
};
const FAULTS = {
  '+9 dB near 300 Hz': bellAt(BELLS.mud),
  '+9 dB near 3.5 kHz': bellAt(BELLS.harshness),
  '+9 dB near 11 kHz': bellAt({ ...BELLS.harshness, hz: 11000 }),
  shimmer: (seed) => ({ hz: 11000, plant: (part) => withShimmer(part, -17, seed) }),
};

for (const [name, faultFor] of Object.entries(FAULTS)) {
  test(`4 s of ${name} is taken back by 3 dB in the median, and the rest of the song stays`, async (t) => {
    const takenDb = [];
    let kept = 0;
    for (const [index, file] of SONGS) {
      const { hz, plant } = faultFor(index + 1);
      const { passages, sampleRate, isRestKept } = await repaired(file, index + name.length, plant);
      takenDb.push(await takenBackDb(passages, hz, sampleRate));
      kept += isRestKept;
    }
    t.diagnostic(`median ${median(takenDb).toFixed(1)} dB of ${takenDb.map((db) => db.toFixed(1))}`);
    t.diagnostic(`the rest kept its samples in ${kept} of ${SONGS.length}`);
    assert.ok(median(takenDb) >= 3 && kept >= 0.75 * SONGS.length, name);
  });
}

test('4 s with one channel inverted holds up in mono again', async (t) => {
  const inverted = (part) => ({ ...part, channels: [part.channels[0], part.channels[1].map((sample) => -sample)] });
  const widths = [];
  for (const [index, file] of SONGS) {
    const { passages } = await repaired(file, index + 1, inverted);
    const [midDb, sideDb] = (await soundOf(passages[1], ['pan=mono|c0=c0+c1', 'pan=mono|c0=c0-c1'])).levels;
    widths.push(sideDb - midDb);
  }
  t.diagnostic(`side against middle: median ${median(widths).toFixed(1)} dB of ${widths.map((db) => db.toFixed(1))}`);
  assert.ok(median(widths) < 0, 'the side is still the stronger');
});
