import type { Rack, Stage } from '../dsp/rack';
import type { TrackProfile } from '../model/analysis';
import type { ChainControls } from '../model/controls';

/** How far under the track's loudness a passage counts as a pause. */
export const PAUSE_LU = 22;

/** `null` where its control is neutral. */
export type StageMaker = (rack: Rack, profile: TrackProfile, controls: ChainControls, lufs: number) => Stage | null;
