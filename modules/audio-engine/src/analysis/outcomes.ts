import type { Issue, TrackReport } from '../model/analysis';
import type { IssueOutcome } from '../model/render';
import { highestOf, overlaps } from '../model/span';

/** A smaller change than this is not heard. */
const HEARD_DB = 1;

/**
 * Turning down or filtering a cut-off wave hides its flat tops from the meter but not from the ear. Gain moves
 * silence across its threshold without trimming any, and narrowing only leaks one side into a dead one.
 */
function isBeyondRepair({ type, kind }: Issue): boolean {
  return (type === 'clipping' && kind !== 'overs') || type === 'silence' || kind === 'silent-side';
}

/** A passage that only just slips under its threshold has not been fixed. */
function passageOutcome(issue: Issue, { passageRises, issues }: TrackReport): IssueOutcome {
  const rises = (passageRises ?? issues).filter((rise) => rise.kind === issue.kind && overlaps(rise, issue));
  const left = highestOf(rises, ({ excess }) => excess);
  if (issue.excess - left < HEARD_DB) return 'unchanged';
  return left > 0 ? 'improved' : 'fixed';
}

function faultOutcome(issue: Issue, { issues }: TrackReport): IssueOutcome {
  // Too quiet is not fixed by making it too loud; and one passage's tone is not the whole track's.
  const isSame = (other: Issue): boolean =>
    issue.type === 'loudness'
      ? other.type === issue.type
      : other.kind === issue.kind && (other.wholeTrack || !other.band);
  const remains = issues.filter((other) => isSame(other) && overlaps(other, issue));
  if (remains.length === 0) return 'fixed';
  return issue.excess - highestOf(remains, ({ excess }) => excess) < HEARD_DB ? 'unchanged' : 'improved';
}

function outcomeOf(issue: Issue, after: TrackReport): IssueOutcome {
  if (isBeyondRepair(issue)) return 'unchanged';
  return issue.band !== null && !issue.wholeTrack ? passageOutcome(issue, after) : faultOutcome(issue, after);
}

/** How each of `before.issues` measures in the result, in the same order. */
export function issueOutcomes(before: TrackReport, after: TrackReport): IssueOutcome[] {
  return before.issues.map((issue) => outcomeOf(issue, after));
}
