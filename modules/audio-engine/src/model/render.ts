import type { TrackProfile, TrackReport } from './analysis';
import type { ChainControls, ControlId } from './controls';
import type { JobProgress } from './engine';
import type { Recipe } from './recipe';

/** One control's value as Auto Wash set it. */
export interface TuningStep {
  control: ControlId;
  value: number;
  /** False where the control was left alone. */
  changed: boolean;
  /** A sentence with the value and its cause. */
  reason: string;
}

export interface WashPlan {
  controls: ChainControls;
  /** All nine, in tuning order. */
  steps: TuningStep[];
}

/** The profile says whether it is music or speech. */
export interface MasterRequest extends Omit<Recipe, 'content'> {
  profile: TrackProfile;
}

/** What one render of the loudness solve measured. */
export type Round = NonNullable<JobProgress['rounds']>[number];

/** How the loudness solve ended. */
export interface MasterFigures {
  lufs: number | null;
  truePeakDbtp: number | null;
  /** Render-and-measure rounds, from 1 to 3. */
  iterations: number;
  /** The gain ahead of the limiter. */
  gainDb: number;
  limiterMaxDb: number;
  /** The share of the track, 0 to 1, in which the limiter took off more than 1 dB. */
  limiterShare: number;
  /** An equalizer made up for what limiting did to the tone. Results that were stored without it had none. */
  toneOffset?: boolean;
  /** The target needed more limiting than the sound can take, so `lufs` is below it. */
  stoppedShort: boolean;
}

export interface RenderRequest extends MasterRequest {
  /** Where the playable WAV goes. */
  output: string;
}

export interface RenderResult extends MasterFigures {
  /** Before LUFS minus After LUFS, for playback only; 0 for silence. */
  matchGainDb: number;
  /** The result, analyzed as the source was. */
  after: TrackReport;
}

export interface PlayableCopyRequest {
  profile: TrackProfile;
  output: string;
}

export interface PlayableCopy {
  /** Applied to the copy so that a source above full scale does not clip; otherwise 0. */
  gainDb: number;
}
