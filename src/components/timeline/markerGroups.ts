import type { Issue } from 'audio-engine';

import type { Neighbourhood } from './viewport';

/** Markers closer than this share one stack, so that each stays large enough to tap. */
const MARKER_SPACING = 36;

/**
 * The passage issues near the screen, in stacks, in the order of time. Issues come worst first, so each stack stands
 * where its worst issue starts, with that one on top.
 */
export function markerGroups(issues: Issue[], { fromMs, toMs, msPerPoint }: Neighbourhood): Issue[][] {
  const groups: Issue[][] = [];
  for (const issue of issues.filter(({ wholeTrack }) => !wholeTrack)) {
    const group = groups.find(([top]) => Math.abs(top.startMs - issue.startMs) < MARKER_SPACING * msPerPoint);
    if (group) group.push(issue);
    else groups.push([issue]);
  }
  return groups
    .filter(([top]) => top.startMs >= fromMs && top.startMs <= toMs)
    .sort(([a], [b]) => a.startMs - b.startMs);
}
