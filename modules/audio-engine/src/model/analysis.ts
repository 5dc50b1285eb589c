import type { Issue, TrackProfile } from './report';

export * from './categories';
export type { Analysis, Detail, FaultKind, Issue, TrackProfile, TrackReport, Traits } from './report';
export type { Band, Series, Spectrum } from './shapes';

/** Raise it when a release changes what analysis reports. A project with an older report is analyzed again. */
export const ANALYSIS_VERSION = 4;

/** Names an issue among those of its track. */
export function issueKey({ kind, wholeTrack, startMs, endMs }: Issue): string {
  return wholeTrack ? kind : `${kind} ${startMs}-${endMs}`;
}

/** Leaves behind what a render does not need, so that it does not cross the bridge again. */
export function profileOf({ source, content, analysis, detail, issues }: TrackProfile): TrackProfile {
  return { source, content, analysis, detail, issues };
}
