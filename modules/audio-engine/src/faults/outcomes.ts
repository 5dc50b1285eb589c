// What became of each fault, as measured on a result.
import type { IssueOutcome, Remeasured } from './rule';
import { ruleOf } from './table';
import { issueKey, type Issue, type TrackProfile, type TrackReport } from '../model/analysis';
import type { Recipe } from '../model/recipe';
import { overlaps } from '../model/span';

/** A render or an export: what made it, and what it measured. */
export interface MeasuredResult {
  recipe: Recipe;
  after: Pick<TrackReport, 'issues' | 'remeasured'>;
}

export interface Judged extends Remeasured {
  outcome: IssueOutcome;
}

/** `null` where the result was not measured for this issue, as when it was made from another analysis. */
export function judged(issue: Issue, { recipe, after: { remeasured } }: MeasuredResult): Judged | null {
  const after: number | undefined = remeasured[issueKey(issue)];
  if (after === undefined) return null;
  const isRepaired = issue.repair !== null && recipe.repairs.includes(issue.repair);
  return { issue, after, outcome: ruleOf(issue).judge({ issue, after }, isRepaired) };
}

export function outcomeOf(issue: Issue, result: MeasuredResult): IssueOutcome {
  return judged(issue, result)?.outcome ?? 'unchanged';
}

/**
 * Faults of the result that its source lacked, of the kinds that a setting can make. A small one that is a matter of
 * degree is left out: any change can nudge a reading over its line.
 */
export function createdIssues({ issues }: TrackProfile, { after }: MeasuredResult): Issue[] {
  return after.issues.filter((issue) => {
    const { undo, judge } = ruleOf(issue);
    const isPlain = judge({ issue, after: 0 }, true) !== 'unchanged';
    const wasThere = issues.some(
      (old) => old.kind === issue.kind && overlaps(old, issue) && (old.wholeTrack || !issue.wholeTrack),
    );
    return undo !== undefined && isPlain && !wasThere;
  });
}
