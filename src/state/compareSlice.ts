import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CompareMode, Side } from '@/src/audio/player/listening';
import type { Span } from 'audio-engine';

export interface Comparison {
  mode: CompareMode;
  /** Where Split changes over, from 0 to 1 of the track. */
  dividerShare: number;
  /** Off, each side plays at its real level. Every visit starts matched. */
  isMatched: boolean;
  /** Heard in place of the mode and the loop during a blind check, while the screen goes on showing those. */
  blind: { side: Side; passage: Span } | null;
}

type ComparisonByProject = Partial<Record<string, Comparison>>;

const UNTOUCHED: Comparison = { mode: 'after', dividerShare: 0.5, isMatched: true, blind: null };

const slice = createSlice({
  name: 'compare',
  initialState: {} as ComparisonByProject,
  reducers: {
    comparisonChanged(
      state,
      { payload: { projectId, ...change } }: PayloadAction<Partial<Comparison> & { projectId: string }>,
    ) {
      Object.assign((state[projectId] ??= { ...UNTOUCHED }), change);
    },
  },
});

export const compareReducer = slice.reducer;
export const { comparisonChanged } = slice.actions;

export function selectComparison(state: { compare: ComparisonByProject }, projectId: string): Comparison {
  return state.compare[projectId] ?? UNTOUCHED;
}
