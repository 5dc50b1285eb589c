import type { IssueOutcome } from 'audio-engine';

const OUTCOMES: IssueOutcome[] = ['fixed', 'improved', 'unchanged'];

/** The verdict after a render, from what the result measured. */
export function resultSentence(outcomes: readonly IssueOutcome[]): string {
  if (outcomes.length === 0) return 'Mastered. The track was clean already, so there was nothing to repair.';
  const counts = OUTCOMES.map((outcome) => ({
    outcome,
    count: outcomes.filter((other) => other === outcome).length,
  })).filter(({ count }) => count > 0);
  const parts = counts.map(({ outcome, count }, index) =>
    index === 0 ? `${count} ${count === 1 ? 'issue' : 'issues'} ${outcome}` : `${count} ${outcome}`,
  );
  return `Mastered, with ${parts.join(', ')}.`;
}
