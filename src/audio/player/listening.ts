import { clamp, passageLufs, type Issue, type Span, type TrackProfile } from 'audio-engine';

export const SIDES = ['before', 'after'] as const;
export type Side = (typeof SIDES)[number];
export type CompareMode = Side | 'split';

/** What the listener has asked to hear. */
export interface Listening {
  mode: CompareMode;
  dividerMs: number;
  loop: Span | null;
}

/** Shorter than this, a loop is mostly the pause that its own seek makes. */
export const MIN_LOOP_MS = 500;

/** A card's passage can be one click long, which says nothing without the sound around it. */
const CONTEXT_MS = 2000;
const REMOVAL_MS = 8000;
const BLIND_MS = { least: 3000, most: 10_000, step: 1000 };
/** Where After's lead over Before moves by more than this, another speaker or section has begun. */
const STEADY_LU = 3;
const PAUSE_LU = 10;

export function sideAt({ mode, dividerMs }: Listening, positionMs: number): Side {
  if (mode !== 'split') return mode;
  return positionMs < dividerMs ? 'before' : 'after';
}

export function contains({ startMs, endMs }: Span, positionMs: number): boolean {
  return positionMs >= startMs && positionMs < endMs;
}

/** The passage, widened where it is too short to judge, and moved to lie inside the track. */
export function loopAround({ startMs, endMs }: Span, durationMs: number): Span {
  const lengthMs = Math.min(durationMs, Math.max(CONTEXT_MS, endMs - startMs));
  const fromMs = Math.max(0, Math.min(durationMs - lengthMs, (startMs + endMs - lengthMs) / 2));
  return { startMs: fromMs, endMs: fromMs + lengthMs };
}

/** A start near `positionMs` that leaves `lengthMs` of sound to play. */
function startInSound({ source, analysis }: TrackProfile, positionMs: number, lengthMs: number): number {
  const latestMs = source.durationMs - analysis.silenceTailMs - lengthMs;
  return Math.max(0, Math.min(Math.max(positionMs, analysis.silenceLeadMs), latestMs));
}

/** Where to hear what was removed for an issue: from the playhead if that is inside it, or else from its start. */
export function removalPassage(issue: Issue, profile: TrackProfile, positionMs: number): Span {
  const { durationMs } = profile.source;
  const whole = loopAround(issue, durationMs);
  const fromMs = issue.wholeTrack
    ? startInSound(profile, positionMs, REMOVAL_MS)
    : contains(whole, positionMs)
      ? positionMs
      : 0;
  const startMs = clamp(fromMs, whole.startMs, Math.max(whole.startMs, whole.endMs - REMOVAL_MS));
  return { startMs, endMs: Math.min(startMs + REMOVAL_MS, whole.endMs) };
}

/** Whole seconds from the playhead that one gain can match throughout, for a blind check. */
export function steadyPassage(before: TrackProfile, after: TrackProfile, positionMs: number): Span {
  const { least, most, step } = BLIND_MS;
  const leadLu = (span: Span): number | null => {
    const [was, is] = [before, after].map(({ detail }) => passageLufs(detail.passageLufs, span));
    return was === null || is === null || is < (after.analysis.integratedLufs ?? 0) - PAUSE_LU ? null : is - was;
  };
  const startMs = step * Math.floor(startInSound(before, positionMs, least) / step);
  const lastMs = Math.min(startMs + most, before.source.durationMs);
  let endMs = startMs + least;
  let usualLu = leadLu({ startMs, endMs });
  for (; endMs + step <= lastMs; endMs += step) {
    const nextLu = leadLu({ startMs: endMs, endMs: endMs + step });
    usualLu ??= nextLu;
    if (nextLu !== null && usualLu !== null && Math.abs(nextLu - usualLu) > STEADY_LU) break;
  }
  return { startMs, endMs: Math.min(endMs, lastMs) };
}
