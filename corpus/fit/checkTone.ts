// What Auto Wash does to the recordings that recordings.tsv marks "check", as they are and with planted bells.
// Each reading goes to standard error, and the table of them all to standard output.
import { PRESETS, recipeFor, type TrackReport } from 'audio-engine';
import { isToneKind } from 'audio-engine/analysis/tone/regions';
import { median } from 'audio-engine/dsp/statistics';
import { isBare } from 'audio-engine/faults/diagnosis';
import { analyzed } from 'audio-engine/testing/analyzed';
import { mastered } from 'audio-engine/wash/testing/bench';

import { audioOf, publicRecordings } from './publicRecordings';
import { BELLS, middle, varied, withBell } from '../support/faults';
import { movesBetween, takenBackDb } from '../wash/tonalMeter';
import { saved, washed } from '../wash/washing';

/**
 * Metering is slow. So a song whose tone nothing shapes is not metered, and what is taken back is read on every generated
 * song, but only on one in this many of the rest.
 */
const METERED_EVERY = 4;

const figures: Record<string, Record<string, (boolean | number)[]>> = {};

function largestCutDb(report: TrackReport): number {
  const { mudCutDb, harshCutDb, deEssDb } = recipeFor(report).controls;
  return Math.max(mudCutDb, harshCutDb, deEssDb);
}

/** A low cut lies under the bands, and rebuilt peaks are too few to move one. */
function shapesTone(report: TrackReport): boolean {
  const { controls, repairs } = recipeFor(report);
  return !isBare({
    controls: { ...controls, lowCutHz: PRESETS.auto.base.lowCutHz },
    repairs: repairs.filter((id) => id !== 'clipping'),
  });
}

async function largestMoveDb(input: string, report: TrackReport): Promise<number> {
  const { output } = await washed(input, undefined, report);
  return (await movesBetween(report.source.sampleRate, input, output))[0].db;
}

for (const [seed, recording] of publicRecordings('check').entries()) {
  const { kind, content, file } = recording;
  const note = (figure: string, value: boolean | number): void => {
    ((figures[figure] ??= {})[kind] ??= []).push(value);
    console.error([file, figure, value].join('\t'));
  };
  const audio = await audioOf(recording);
  const report = analyzed(audio);
  note('cut by at most 1 dB', largestCutDb(report) <= 1);
  note('cut by at most 3 dB', largestCutDb(report) <= 3);
  note('no tonal card on the whole', !report.issues.some((issue) => isToneKind(issue.kind) && issue.wholeTrack));
  note('no passage marker', !report.issues.some(({ repair }) => repair === 'passages'));
  if (content === 'music' && kind !== 'generated') {
    const db = shapesTone(report) ? await largestMoveDb(saved(audio), report) : 0;
    note('every band within 1 dB', db <= 1);
    note('every band within 3 dB', db <= 3);
  }

  const clip = middle(audio, 30);
  for (const [type, usual] of Object.entries(BELLS)) {
    if (type === 'sibilance' && content === 'music') continue;
    for (const [shape, bell] of Object.entries({ usual, varied: varied(usual, seed + 1) })) {
      const faulty = withBell(clip, bell);
      const found = analyzed(faulty);
      const isFound = found.issues.some((issue) => issue.type === type && issue.severity !== 'low');
      note(`${type} found, ${shape}`, isFound);
      if (shape === 'usual' || (seed % METERED_EVERY > 0 && kind !== 'generated')) continue;
      const output = await mastered(faulty, recipeFor(found).controls, { report: found });
      note(`${type} taken back`, await takenBackDb([saved(faulty), saved(output)], bell.hz, clip.sampleRate));
    }
  }
}

const summary = (values: (boolean | number)[]): string =>
  `${typeof values[0] === 'number' ? `${median(values as number[]).toFixed(1)} dB` : values.filter(Boolean).length} of ${values.length}`;
const mapValues = <From, To>(record: Record<string, From>, change: (value: From) => To): Record<string, To> =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value)]));
console.table(mapValues(figures, (kinds) => mapValues(kinds, summary)));
