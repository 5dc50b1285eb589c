// How a family of faults plugs into the one analysis pass.
import type { BassLog } from './bassLog';
import type { LevelLog, Step } from './level/levelLog';
import type { NoiseTraits } from './noise/schema';
import type { Slicer } from './slicer';
import type { ChannelMix } from './stereo/schema';
import type { StereoImage } from './stereo/stereoImage';
import type { Texture } from './tone/texture';
import type { ToneLog } from './tone/toneLog';
import type { Loudness } from '../dsp/loudness';
import type { Detection } from '../faults/table';
import type { Analysis, Content, Issue, TrackProfile } from '../model/analysis';
import type { SourceInfo } from '../model/source';
import type { Block } from '../ports';

export interface DetectorSetup {
  source: SourceInfo;
  slicer: Slicer;
  /** In the analysis of a result: the profile of its source. */
  before?: TrackProfile;
}

/** What every pass has gathered by its end, verification's too. */
export interface Gathered {
  /** With the length that was read. */
  source: SourceInfo;
  content: Content;
  loudness: Loudness;
  integratedLufs: number | null;
  levels: LevelLog;
  /** The length of one of `levels.steps`. */
  stepMs: number;
  /** All steps as one. */
  total: Step;
  /** `null` for mono or silence. */
  stereo: StereoImage | null;
  bass: BassLog;
}

/** A whole analysis also has the spectrum. */
export interface Heard extends Gathered {
  tone: ToneLog;
  texture: Texture;
}

/** Noise is read first, so that it does not pass for a quiet voice or a fault of tone. */
export interface HeardWithNoise extends Heard {
  noise: NoiseTraits;
  /** What the channel repair will do, which can change how loud each voice is. */
  channelMixes: readonly ChannelMix[];
}

export interface Detected<Traits, Reading extends keyof Analysis> {
  traits: Traits;
  readings: Pick<Analysis, Reading>;
  /** The table drops those that are within normal. */
  detections: Detection[];
  /**
   * How far past normal this audio is in the band and range of an issue of its source. Within normal it is 0 or less.
   * `null` for another family's issue.
   */
  remeasure(issue: Issue): number | null;
}

/** Takes the audio in whichever forms it needs beyond the shared logs. */
export interface Listener {
  push?(block: Block): void;
  addSlice?(slice: Slicer): void;
  /** The copy at `slicer.lowRate`. */
  pushLows?(lows: Block): void;
  /** One frame of the ToneLog's band powers. Only a whole analysis has them. */
  addFrame?(powers: Float32Array): void;
}

export type Detector<Traits, Reading extends keyof Analysis = never, Input = Gathered> = (
  setup: DetectorSetup,
) => Listener & { finish(gathered: Input): Detected<Traits, Reading> };
