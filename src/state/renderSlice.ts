import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { JobProgress, TuningStep } from 'audio-engine';

export type JobKind = 'analyze' | 'wash' | 'render' | 'export';

export interface ProjectJob {
  kind: JobKind;
  /** `null` until the engine first reports. */
  progress: JobProgress | null;
  /** What Auto Wash set, while it renders that. */
  tuning: TuningStep[] | null;
}

/** The running job of each project that has one. */
const initialState: Record<string, ProjectJob | undefined> = {};

const renderSlice = createSlice({
  name: 'render',
  initialState,
  reducers: {
    jobStarted(jobs, { payload }: PayloadAction<{ id: string; kind: JobKind; tuning: TuningStep[] | null }>) {
      jobs[payload.id] = { kind: payload.kind, tuning: payload.tuning, progress: null };
    },
    jobProgressed(jobs, { payload }: PayloadAction<{ id: string; progress: JobProgress }>) {
      const job = jobs[payload.id];
      if (job) job.progress = payload.progress;
    },
    jobEnded(jobs, { payload: id }: PayloadAction<string>) {
      delete jobs[id];
    },
  },
});

export const { jobStarted, jobProgressed, jobEnded } = renderSlice.actions;
export const renderReducer = renderSlice.reducer;
