// Holds what `wash` says of each tonal card to ffmpeg's filters, which share no code with analysis.
import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';

import { median } from 'audio-engine';

import { recordings, scratchFolder } from './support/recordings';
import { wash } from './support/washCommand';
import { analyzed, soundOf, thirdOctave } from './wash/washing';

const THIRDS_HZ = Array.from({ length: 21 }, (_, band) => Math.round(125 * 2 ** (band / 3)));
const TONAL = ['mud', 'harshness', 'sibilance'];

/** How far the card's band fell in its range, against the median third of an octave. */
async function fallDb(files, { band, startMs, endMs }, sampleRate) {
  const bandsHz = [band.centreHz, ...THIRDS_HZ.filter((hz) => hz < 0.42 * sampleRate)];
  const chains = bandsHz.map((hz) => `atrim=${startMs / 1000}:${endMs / 1000},${thirdOctave(hz)}`);
  const [before, after] = await Promise.all(files.map((file) => soundOf(file, chains)));
  const [own, ...thirds] = before.levels.map((db, at) => db - after.levels[at]);
  return own - median(thirds);
}

test('tonal cards marked Fixed or Improved fell by that much, in their band and range', async (t) => {
  const files = [...recordings('generated'), ...recordings('spoken')];
  const output = join(scratchFolder(), 'washed.wav');
  const counts = { upheld: 0, claimed: 0, unchanged: 0 };
  for (const file of files) {
    if (!(await analyzed(file)).issues.some(({ type }) => TONAL.includes(type))) continue;
    const { issues, source, verification } = JSON.parse((await wash([file, '--out', output, '--json'])).stdout);
    assert.notEqual(verification.overall, 'fail', `${file}: ${verification.summary}`);
    for (const issue of issues.filter(({ type }) => TONAL.includes(type))) {
      counts[issue.outcome === 'unchanged' ? 'unchanged' : 'claimed']++;
      if (issue.outcome === 'unchanged') {
        t.diagnostic(`${basename(file)}: ${issue.title}, ${issue.excess.toFixed(1)} dB past normal, is unchanged`);
        continue;
      }
      const fell = await fallDb([file, output], issue, source.sampleRate);
      if (fell >= (issue.outcome === 'fixed' && issue.severity !== 'low' ? 2 : 1)) counts.upheld++;
      const said = (issue.excess - issue.excessAfter).toFixed(1);
      t.diagnostic(
        `${basename(file)}: ${issue.title}, ${issue.outcome} by ${said} dB; ffmpeg reads ${fell.toFixed(1)}`,
      );
    }
    rmSync(output);
  }
  t.diagnostic(`${counts.upheld} of ${counts.claimed} upheld; ${counts.unchanged} more say Unchanged`);
  assert.ok(counts.claimed > 0 && counts.upheld >= 0.95 * counts.claimed);
});
