import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CompareMode, Side } from '@/src/audio/player/listening';

export interface Comparison {
  mode: CompareMode;
  /** Where Split changes over, from 0 to 1 of the track. */
  dividerShare: number;
  /** Heard in place of `mode` during a blind check, while the screen goes on showing `mode`. */
  blindSide: Side | null;
}

type ComparisonByProject = Partial<Record<string, Comparison>>;

const UNTOUCHED: Comparison = { mode: 'after', dividerShare: 0.5, blindSide: null };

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
