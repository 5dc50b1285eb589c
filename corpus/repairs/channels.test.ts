import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { test } from 'node:test';

import { diagnosisOf, recipeFor } from 'audio-engine';
import { dot } from 'audio-engine/dsp/statistics';

import { exported } from './exported';
import { mapSamples, repairedBy, sdrDb } from './repairing';
import { withWideImage } from '../support/faults';
import { cleanRecordings, recording, sampleOf } from '../support/recordings';
import { analyzed, middleOf, saved, soundOf, washed } from '../wash/washing';

const songs = sampleOf(cleanRecordings('music'), 3, 5);

for (const path of ['faults/left.wav', 'faults/one-voice-a-side.flac', 'spoken/home_twochannel_hum.wav']) {
  test(`${basename(path)} ends in the middle`, async () => {
    const { levels } = await soundOf(await exported(recording(path)), ['pan=mono|c0=c0+c1', 'pan=mono|c0=c0-c1']);
    assert.ok(levels[1] < levels[0] - 40, `${levels}`);
  });
}

test('a song with one side inverted comes back as it was, unless it is so wide that either way could be right', async (t) => {
  const missed = [];
  for (const file of songs) {
    const song = await middleOf(file, 8);
    const inverted = mapSamples(song, (sample, channel) => (channel === 0 ? sample : -sample));
    if (sdrDb(song, await repairedBy('channels', inverted)) > 60) continue;
    const [left, right] = song.channels;
    missed.push(dot(left, right) / Math.sqrt(dot(left, left) * dot(right, right)));
  }
  t.diagnostic(
    `${songs.length - missed.length} of ${songs.length}; the others' correlations: [${missed.map((each) => each.toFixed(2))}]`,
  );
  assert.ok(missed.every((correlation) => correlation < 0.6));
});

test('at every correlation, Auto Wash mends the stereo fault that the verdict says it can', async () => {
  const cases = songs.flatMap((file) => [1, 5, 9, 16].map((sideDb) => [file, sideDb]));
  for (const [file, sideDb] of sampleOf(cases, 6, 1)) {
    const input = saved(withWideImage(await middleOf(file, 8), sideDb));
    const report = await analyzed(input);
    const { output, result } = await washed(input, undefined, report);
    const { cards } = diagnosisOf(report, { recipe: recipeFor(report), after: result.after });
    const { levels } = await soundOf(output, ['pan=mono|c0=c0+c1', 'pan=mono|c0=c0-c1']);
    const name = `${basename(file)} with its side at +${sideDb} dB`;
    assert.match(diagnosisOf(report, null).verdict, /which Auto Wash can treat\.$/, name);
    assert.ok(levels[1] < levels[0], name);
    assert.deepEqual(
      cards.filter(({ issue, outcome }) => issue.type === 'stereo' && outcome !== 'fixed').map(({ key }) => key),
      [],
      name,
    );
  }
});
