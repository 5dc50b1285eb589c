import type { Issue } from 'audio-engine';

import type { Neighbourhood } from './viewport';

/** Markers closer than this share one stack, so that each stays large enough to tap. */
const MARKER_SPACING = 36;

/**
 * The indices of the passage issues near the screen, in stacks, in the order of time. Issues come worst first, so
 * each stack stands where its worst issue starts, with that one on top.
 */
export function markerGroups(issues: Issue[], { fromMs, toMs, msPerPoint }: Neighbourhood): number[][] {
  const groups: number[][] = [];
  const startOf = (group: number[]): number => issues[group[0]].startMs;
  issues.forEach(({ wholeTrack, startMs }, index) => {
    if (wholeTrack) return;
    const group = groups.find((other) => Math.abs(startOf(other) - startMs) < MARKER_SPACING * msPerPoint);
    if (group) group.push(index);
    else groups.push([index]);
  });
  return groups
    .filter((group) => startOf(group) >= fromMs && startOf(group) <= toMs)
    .sort((a, b) => startOf(a) - startOf(b));
}
