import type { ControlId } from './controls';
import type { SourceInfo } from './source';
import type { Waveform } from './waveform';

export type Content = 'music' | 'speech';

/** A reading is `null` where there is nothing to measure, as in digital silence. */
export interface Analysis {
  integratedLufs: number | null;
  truePeakDbtp: number | null;
  samplePeakDbfs: number | null;
  headroomDb: number | null;
  crestDb: number | null;
  /** 1 for mono. */
  correlation: number | null;
  /** Calibrated by content: 0.25 is the top of normal, and each further 0.025 is 1 dB of excess. */
  lowMidEnergyRatio: number;
  /** 0 is within normal; 1 calls for the whole range of its control. */
  harshnessIndex: number;
  /** 0 is within normal; 1 calls for the whole range of its control. */
  sibilanceIndex: number;
  clippedSamples: number;
  silenceLeadMs: number;
  silenceTailMs: number;
}

export const ISSUE_TYPES = [
  'harshness',
  'mud',
  'sibilance',
  'clipping',
  'peaks',
  'loudness',
  'headroom',
  'stereo',
  'silence',
] as const;
export type IssueType = (typeof ISSUE_TYPES)[number];

export const SEVERITIES = ['low', 'medium', 'high'] as const;
export type Severity = (typeof SEVERITIES)[number];

/** A frequency region that stands out. */
export interface Band {
  centreHz: number;
  widthOctaves: number;
}

export interface Issue {
  type: IssueType;
  /** The variety within its type, such as "brittle" or "silent-side". */
  kind: string;
  severity: Severity;
  startMs: number;
  endMs: number;
  /** A trait of the whole track, not of one passage. */
  wholeTrack: boolean;
  /** A few words: "Muddy low mids". */
  title: string;
  /** What the listener would hear. */
  note: string;
  /** What was measured. */
  evidence: string;
  /** What to do, or that processing cannot repair it. */
  fix: string;
  /** The control that makes the fix; `null` where processing cannot. */
  control: ControlId | null;
  band: Band | null;
  /** How far past its threshold, in dB where that applies; compares only within one kind. */
  excess: number;
}

/** Third-octave levels in dBFS, averaged over the audible part. Bands above Nyquist are left out. */
export interface Spectrum {
  centresHz: number[];
  levelsDb: number[];
}

/** Readings at a fixed step from the start of the track; `null` is silence. */
export interface Series {
  stepMs: number;
  values: (number | null)[];
}

/** What Auto Wash tunes from, and where the chain aims. */
export interface Traits {
  mud: Band;
  /** In the presence region, or at 8 to 16 kHz where the highs are brittle. */
  harshness: Band;
  sibilance: Band;
  /** Where wanted content starts. */
  lowestContentHz: number;
  /** Energy under `lowestContentHz` against the whole signal; `null` without rumble. */
  rumbleDb: number | null;
  /** Spread of short-term loudness over the active parts. */
  levelSpreadLu: number;
  /** Side power against mid power, above any out-of-phase bass; `null` for mono or identical channels. */
  sideToMidDb: number | null;
  /** The bass is out of phase up to here; 0 where it is in phase. */
  bassOutOfPhaseHz: number;
}

export interface Detail {
  loudnessRangeLu: number | null;
  /** Short-term (3 s) loudness, in LUFS. */
  shortTermLufs: Series;
  /** Ungated loudness of back-to-back windows, in LUFS, from which any passage's loudness follows. */
  passageLufs: Series;
  spectrum: Spectrum;
  /** `null` where the track has no pause to measure it in. */
  noiseFloorDbfs: number | null;
  /** The larger channel's mean, as a fraction of full scale. */
  dcOffset: number;
  traits: Traits;
}

/** All that the chain needs to know about a track. */
export interface TrackProfile {
  source: SourceInfo;
  content: Content;
  analysis: Analysis;
  detail: Detail;
}

/** The result of one analysis pass. Plain JSON, since it crosses the phone bridge and is stored. */
export interface TrackReport extends TrackProfile {
  /** Worst first. */
  issues: Issue[];
  /** Every tonal passage, with near misses and those that `issues` has no room for. Outcomes are judged on these. */
  passageRises?: Pick<Issue, 'kind' | 'startMs' | 'endMs' | 'excess'>[];
  waveform: Waveform;
}

/** Leaves behind what a render does not need, so that it does not cross the bridge again. */
export function profileOf({ source, content, analysis, detail }: TrackProfile): TrackProfile {
  return { source, content, analysis, detail };
}
