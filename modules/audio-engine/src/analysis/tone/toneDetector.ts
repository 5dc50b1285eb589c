import { fallDb, thirdOctaveLevels } from './fall';
import { NORMS } from './norms';
import { NORMAL_PASSAGE_RISE_DB, ToneTimeline } from './passages';
import { readTone } from './readTone';
import { byKind, isToneKind, TONE_KINDS } from './regions';
import type { ToneTraits } from './schema';
import { timbreOf } from './spectra';
import { CLEAR_DB } from '../../faults/rule';
import type { Detection } from '../../faults/table';
import { cutFor } from '../../faults/tonal';
import type { Band } from '../../model/analysis';
import { CONTROLS } from '../../model/controls';
import type { Detector, HeardWithNoise } from '../detector';

const NORMAL_LOW_MID_RATIO = 0.25;
const LOW_MID_RATIO_PER_DB = 0.025;
/** Less sound than this is a word or a note, which has no tone of its own to judge. */
const SHORTEST_MS = 1000;
/** Of one kind. Where there are more, they are the way that the track goes. */
const MOST_PASSAGES = 5;

type ToneIndex = 'lowMidEnergyRatio' | 'harshnessIndex' | 'sibilanceIndex';

/** A card names the middle of its fault, where a cut is near its full depth. */
const bandAt = (centreHz: number): Band => ({ centreHz, widthOctaves: 0.7 });

export const toneDetector: Detector<ToneTraits, ToneIndex, HeardWithNoise> = ({ before }) => ({
  finish: ({ tone: log, texture, content, noise, source: { durationMs } }) => {
    // A result's pauses keep the colour of its source's noise, however far that was lowered.
    const { background } = before?.detail.traits ?? noise;
    const timbre = durationMs < SHORTEST_MS ? null : timbreOf(log, texture, content);
    const whole = readTone(timbre, content, NORMS[content], background?.underDb);
    const timeline = new ToneTimeline(log, timbre?.noise);
    const passages = byKind((kind) =>
      timeline
        .passagesOver(kind, NORMAL_PASSAGE_RISE_DB)
        .sort((a, b) => b.riseDb - a.riseDb)
        .slice(0, MOST_PASSAGES),
    );
    const cuts = byKind((kind) => cutFor(kind, whole[kind].excessDb));
    const wholeLevels = thirdOctaveLevels(log, { startMs: 0, endMs: durationMs });
    return {
      traits: {
        // A cut aims where a card points: at the whole track's fault, or else at the worst passage.
        tone: byKind((kind) => {
          const { excessDb, centreHz } = whole[kind];
          return { excessDb, centreHz: excessDb > 0 ? centreHz : (passages[kind].at(0)?.centreHz ?? centreHz) };
        }),
      },
      readings: {
        lowMidEnergyRatio: Math.max(0, NORMAL_LOW_MID_RATIO + LOW_MID_RATIO_PER_DB * cuts.mud),
        harshnessIndex: Math.max(0, cuts.presence, cuts.brittle) / CONTROLS.harshCutDb.max,
        sibilanceIndex: Math.max(0, cuts.sibilance) / CONTROLS.deEssDb.max,
      },
      detections: TONE_KINDS.flatMap((kind): Detection[] => [
        { kind, excess: whole[kind].excessDb, band: bandAt(whole[kind].centreHz), baseline: wholeLevels },
        ...passages[kind].map(({ span, riseDb, centreHz }) => ({
          kind,
          excess: riseDb - NORMAL_PASSAGE_RISE_DB,
          band: bandAt(centreHz),
          span,
          baseline: thirdOctaveLevels(log, span),
        })),
      ]),
      remeasure: (issue) => {
        const { kind, band, excess, baseline } = issue;
        if (!isToneKind(kind) || !band) return null;
        const reading = issue.wholeTrack ? whole[kind].excessDb : timeline.riseIn(kind, issue) - NORMAL_PASSAGE_RISE_DB;
        // A reading can slip while its band stays put, so it counts only as far as a plain meter bears it out. Once
        // that meter shows a clear fall, the reading alone says whether the fault is within normal.
        const fall = fallDb(band, baseline, thirdOctaveLevels(log, issue));
        const left = Math.max(reading, excess - fall);
        return reading <= 0 && fall >= CLEAR_DB ? Math.min(0, left) : left;
      },
    };
  },
});
