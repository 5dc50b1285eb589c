import type { Step } from './levelLog';
import { dbToGain, finiteOrNull, gainToDb, powerToDb } from '../../dsp/level';
import { ruleOf, type Detection } from '../../faults/table';
import type { Analysis } from '../../model/analysis';
import { grouped, spanOf, timed, type Span } from '../../model/span';
import type { Detector, Gathered } from '../detector';
import { HEADROOM_LIMIT_DB, LOUDNESS_RANGE_LUFS, PEAK_LIMIT_DBTP, SILENCE_LIMIT_MS } from '../limits';

const PLACE_GAP_MS = 1000;

type LevelReading =
  'integratedLufs' | 'truePeakDbtp' | 'samplePeakDbfs' | 'headroomDb' | 'crestDb' | 'silenceLeadMs' | 'silenceTailMs';
type LevelReadings = Pick<Analysis, LevelReading>;

function readingsOf({ source, levels, total, integratedLufs }: Gathered): LevelReadings {
  const ms = (frames: number): number => Math.round((1000 * frames) / source.sampleRate);
  const peakDb = gainToDb(total.peak);
  const meanSquare = (total.leftEnergy + total.rightEnergy) / (source.channels * total.frames);
  return {
    integratedLufs,
    truePeakDbtp: finiteOrNull(gainToDb(levels.finish())),
    samplePeakDbfs: finiteOrNull(peakDb),
    headroomDb: finiteOrNull(0 - peakDb),
    crestDb: finiteOrNull(Math.max(0, peakDb - powerToDb(meanSquare))),
    silenceLeadMs: ms(levels.sound?.start ?? total.frames),
    silenceTailMs: ms(total.frames - (levels.sound?.end ?? 0)),
  };
}

/** From the first step that passes `test` to the last, and in how many places between. */
function extentOf(
  { levels, stepMs, source: { durationMs } }: Gathered,
  test: (step: Step) => boolean,
): { span: Span; places: number } {
  const hits = timed(levels.steps, stepMs, test);
  const places = grouped(hits, PLACE_GAP_MS).length;
  // A true peak that rings out after the last sample belongs to no step.
  return { span: places > 0 ? spanOf(hits) : { startMs: Math.max(0, durationMs - stepMs), endMs: durationMs }, places };
}

/** Every kind, within normal or not. */
function detectionsOf(gathered: Gathered, readings: LevelReadings): Detection[] {
  const { durationMs } = gathered.source;
  const { integratedLufs, truePeakDbtp, headroomDb, silenceLeadMs, silenceTailMs } = readings;
  if (integratedLufs === null || truePeakDbtp === null || headroomDb === null) return [{ kind: 'silent', excess: 0 }];
  const secondsOver = (ms: number): number => (ms - SILENCE_LIMIT_MS) / 1000;
  return [
    {
      kind: 'true-peak',
      excess: truePeakDbtp - PEAK_LIMIT_DBTP,
      ...extentOf(gathered, (step) => step.passesPeakLimit),
    },
    {
      kind: 'sample-peak',
      excess: HEADROOM_LIMIT_DB - headroomDb,
      ...extentOf(gathered, (step) => step.peak > dbToGain(-HEADROOM_LIMIT_DB)),
    },
    { kind: 'loud', excess: integratedLufs - LOUDNESS_RANGE_LUFS.max },
    { kind: 'quiet', excess: LOUDNESS_RANGE_LUFS.min - integratedLufs },
    { kind: 'lead', excess: secondsOver(silenceLeadMs), span: { startMs: 0, endMs: silenceLeadMs } },
    {
      kind: 'tail',
      excess: secondsOver(silenceTailMs),
      span: { startMs: durationMs - silenceTailMs, endMs: durationMs },
    },
  ];
}

export const levelDetector: Detector<object, LevelReading> = () => ({
  finish: (gathered) => {
    const readings = readingsOf(gathered);
    const detections = detectionsOf(gathered, readings);
    return {
      traits: {},
      readings,
      detections,
      remeasure: ({ kind, type }) => {
        // Too quiet is not fixed by making it too loud.
        const overshot = detections.find(
          (other) => type === 'loudness' && ruleOf(other).type === type && other.excess > 0,
        );
        return (overshot ?? detections.find((other) => other.kind === kind))?.excess ?? null;
      },
    };
  },
});
