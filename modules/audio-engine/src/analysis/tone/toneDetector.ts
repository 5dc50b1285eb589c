import type { ToneFault } from './faults';
import { tonePassages } from './passages';
import { readTone, type ToneReadings } from './readTone';
import type { ToneTraits } from './schema';
import { clamp } from '../../dsp/level';
import type { Detection } from '../../faults/table';
import { CONTROLS } from '../../model/controls';
import { highestOf, overlaps } from '../../model/span';
import type { Detector, Heard } from '../detector';

const NORMAL_LOW_MID_RATIO = 0.25;
const LOW_MID_RATIO_PER_DB = 0.025;
/** Passages further within normal than this are not listed. */
const UNLISTED_DB = -1.5;

type ToneIndex = 'lowMidEnergyRatio' | 'harshnessIndex' | 'sibilanceIndex';

/** One control serves both kinds of harshness, so it goes to the one nearer to, or further past, its limit. */
function harshest({ presence, brittle }: ToneReadings): ToneReadings['presence'] {
  return brittle.excessDb > Math.max(presence.excessDb, -3) ? brittle : presence;
}

export const toneDetector: Detector<ToneTraits, ToneIndex, Heard> = () => ({
  finish: ({ tone, content, source }) => {
    const readings = readTone(tone, content, source.sampleRate);
    const passages = tonePassages(tone, content);
    const kinds = Object.keys(readings) as ToneFault[];
    return {
      traits: { mud: readings.mud.band, harshness: harshest(readings).band, sibilance: readings.sibilance.band },
      readings: {
        lowMidEnergyRatio: clamp(NORMAL_LOW_MID_RATIO + LOW_MID_RATIO_PER_DB * readings.mud.excessDb, 0, 1),
        harshnessIndex: clamp(harshest(readings).excessDb / CONTROLS.harshCutDb.max, 0, 1),
        sibilanceIndex: clamp(readings.sibilance.excessDb / CONTROLS.deEssDb.max, 0, 1),
      },
      detections: [
        ...kinds.map((kind): Detection => ({ kind, excess: readings[kind].excessDb, band: readings[kind].band })),
        ...passages.map(({ fault, excessDb, band, startMs, endMs }): Detection => ({
          kind: fault,
          excess: excessDb,
          band,
          span: { startMs, endMs },
        })),
      ],
      remeasure: (issue) => {
        const kind = kinds.find((known) => known === issue.kind);
        if (!kind) return null;
        if (issue.wholeTrack) return readings[kind].excessDb;
        const there = passages.filter((passage) => passage.fault === kind && overlaps(passage, issue));
        return Math.max(
          UNLISTED_DB,
          highestOf(there, ({ excessDb }) => excessDb),
        );
      },
    };
  },
});
