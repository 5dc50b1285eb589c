import type { Issue, TrackReport } from '../model/analysis';
import type { IssueOutcome } from '../model/render';
import { highestOf, overlaps } from './spans';

/** A smaller change than this is not heard. */
const HEARD_DB = 1;

/**
 * Turning down or filtering a cut-off wave hides its flat tops from the meter but not from the ear. Gain moves
 * silence across its threshold without trimming any, and narrowing only leaks one side into a dead one.
 */
function isBeyondRepair({ type, kind }: Issue): boolean {
  return (type === 'clipping' && kind !== 'overs') || type === 'silence' || kind === 'silent-side';
}

function outcomeOf(issue: Issue, after: TrackReport): IssueOutcome {
  if (isBeyondRepair(issue)) return 'unchanged';
  const isTonePassage = issue.band !== null && !issue.wholeTrack;
  const remains = isTonePassage
    ? (after.passageRises ?? after.issues).filter((rise) => rise.kind === issue.kind && overlaps(rise, issue))
    : after.issues.filter(
        (other) =>
          other.kind === issue.kind &&
          overlaps(other, issue) &&
          (other.wholeTrack || !issue.wholeTrack || issue.band === null),
      );
  const left = highestOf(remains, ({ excess }) => excess);
  if (issue.excess - left < HEARD_DB) return 'unchanged';
  return left > 0 ? 'improved' : 'fixed';
}

/** How each of `before.issues` measures in the result, in the same order. */
export function issueOutcomes(before: TrackReport, after: TrackReport): IssueOutcome[] {
  return before.issues.map((issue) => outcomeOf(issue, after));
}
