import { z } from 'zod';

import type { TrackProfile } from './analysis';
import type { ChainControls, ControlId } from './controls';
import type { Recipe, StageId } from './recipe';
import { trackReportSchema } from './report';
import type { Series } from './shapes';
import type { Span } from './span';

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
export type Round = Pick<MasterFigures, 'lufs' | 'truePeakDbtp'>;

/** How the loudness solve ended. */
const masterFiguresSchema = z.object({
  lufs: z.number().nullable(),
  truePeakDbtp: z.number().nullable(),
  /** Render-and-measure rounds, from 1 to 3. */
  iterations: z.number(),
  /** The gain ahead of the limiter. */
  gainDb: z.number(),
  limiterMaxDb: z.number(),
  /** The share of the track, 0 to 1, in which the limiter took off more than 1 dB. */
  limiterShare: z.number(),
  /** The target needed more limiting than the sound can take, so `lufs` is below it. */
  stoppedShort: z.boolean(),
});
export type MasterFigures = z.infer<typeof masterFiguresSchema>;

export interface RenderRequest extends MasterRequest {
  /** Where the playable WAV goes. With `null`, the result is measured and not written. */
  output: string | null;
}

export const renderResultSchema = masterFiguresSchema.extend({
  /** Before LUFS minus After LUFS, for playback only; 0 for silence. */
  matchGainDb: z.number(),
  /** The result, analyzed as the source was. */
  after: trackReportSchema,
});
export type RenderResult = z.infer<typeof renderResultSchema>;

/** A whole render, as far as it helps to predict the next. */
export interface KnownRender extends Pick<MasterFigures, 'gainDb' | 'lufs'> {
  controls: ChainControls;
}

export interface ExcerptRequest {
  profile: TrackProfile;
  /** A few seconds. The part that lies past the track's end is left out. */
  span: Span;
  /** Where the playable WAV goes. It has the rate and channels of After. */
  output: string;
  /** `null` gives the source as it is. */
  recipe: Omit<Recipe, 'content'> | null;
  /** The track's latest whole render, whatever its recipe. */
  last?: KnownRender;
  /** Writes only what this stage of the recipe took out. */
  removedBy?: StageId;
}

export interface Excerpt {
  /** Where the file's frames lie in the track, exactly. */
  span: Span;
  /**
   * For After, the gain ahead of the limiter, as predicted for the whole render. For the source, what keeps it from
   * clipping. For what was removed, the listening gain.
   */
  gainDb: number;
  /** Played with this gain, it is at the level of the source, as with a render's `matchGainDb`. */
  matchGainDb: number;
  /** The file's own loudness over time, from its start. */
  passageLufs: Series;
  /** The stage of `removedBy` took nothing out here. */
  isSilent: boolean;
}

export interface PlayableCopyRequest {
  profile: TrackProfile;
  output: string;
}

export interface PlayableCopy {
  /** Applied to the copy so that a source above full scale does not clip; otherwise 0. */
  gainDb: number;
}
