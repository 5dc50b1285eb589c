import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Span } from 'audio-engine';

/** The position is not here: it changes every frame, so it lives on the UI thread. */
export interface Playback {
  playing: boolean;
  /** Why playback stopped or cannot start, for the user. */
  problem: string | null;
  /** Kept while looping is off, so that it can be switched on again. */
  loop: Span | null;
  looping: boolean;
  /** The card whose removed sound plays in place of the track. */
  soloed: { key: string; span: Span } | null;
}

type PlaybackByProject = Partial<Record<string, Playback>>;

const AT_REST: Playback = { playing: false, problem: null, loop: null, looping: false, soloed: null };

const slice = createSlice({
  name: 'playback',
  initialState: {} as PlaybackByProject,
  reducers: {
    playbackChanged(
      state,
      { payload: { projectId, ...change } }: PayloadAction<Partial<Playback> & { projectId: string }>,
    ) {
      Object.assign((state[projectId] ??= { ...AT_REST }), change);
    },
  },
});

export const playbackReducer = slice.reducer;
export const { playbackChanged } = slice.actions;

export function selectPlayback(state: { playback: PlaybackByProject }, projectId: string): Playback {
  return state.playback[projectId] ?? AT_REST;
}
