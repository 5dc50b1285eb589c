import { byKind, REGIONS } from '../analysis/tone/regions';
import { issuesFrom } from '../faults/table';
import { cutFor } from '../faults/tonal';
import { ANALYSIS_VERSION, type Analysis, type Content, type TrackReport } from '../model/analysis';
import type { SourceInfo } from '../model/source';
import { peakCode } from '../model/waveform';

export { STAND_IN_SOURCE } from './standInSource';

/** A loud, slightly muddy song. */
export const STAND_IN_ANALYSIS: Analysis = {
  integratedLufs: -9,
  truePeakDbtp: -1.2,
  samplePeakDbfs: -1.4,
  headroomDb: 1.4,
  crestDb: 10,
  correlation: 0.8,
  lowMidEnergyRatio: 0.325,
  harshnessIndex: 0,
  sibilanceIndex: 0,
  clippedSamples: 0,
  silenceLeadMs: 0,
  silenceTailMs: 0,
};

export function standInReport(source: SourceInfo, content: Content, analysis: Analysis): TrackReport {
  const mud = { centreHz: 315, widthOctaves: 1.3 };
  const centresHz = Array.from({ length: 30 }, (_, band) => 1000 * 2 ** ((band - 16) / 3));
  const steady = { stepMs: 1000, values: new Array(Math.ceil(source.durationMs / 1000)).fill(analysis.integratedLufs) };
  const level = (length: number): string => String.fromCharCode(peakCode(1)).repeat(length);
  const mudDb = Math.round((analysis.lowMidEnergyRatio - 0.25) * 400) / 10 / cutFor('mud', 1);
  return {
    version: ANALYSIS_VERSION,
    source,
    content,
    guesses: [],
    analysis,
    detail: {
      loudnessRangeLu: 4,
      shortTermLufs: steady,
      passageLufs: steady,
      spectrum: { centresHz, levelsDb: centresHz.map((_, band) => -20 - band) },
      noiseFloorDbfs: null,
      dcOffset: 0,
      traits: {
        tone: {
          ...byKind((kind) => ({ centreHz: REGIONS[kind].usualHz, excessDb: -4 })),
          mud: { centreHz: mud.centreHz, excessDb: mudDb },
        },
        lowestContentHz: 40,
        rumbleDb: null,
        background: null,
        hum: null,
        sideToMidDb: -10,
        bassOutOfPhaseHz: 0,
        channelMixes: [],
        clipLevels: [],
        phrases: [],
        phraseSpreadLu: 0,
        limitingLu: 0,
        pauseLufs: null,
        pops: [],
        clicks: [],
      },
    },
    issues: issuesFrom([{ kind: 'mud', excess: mudDb, band: mud }], content, source.durationMs),
    remeasured: { mud: mudDb },
    waveform: { peak: 0.85, bucketMs: source.durationMs / 256, levels: [256, 128, 64].map(level) },
  };
}
