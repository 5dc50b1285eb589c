// A track's issues as the cards that the user reads.
import { createdIssues, judged, type Judged, type MeasuredResult } from './outcomes';
import { HEARD_DB, type IssueOutcome } from './rule';
import { ruleOf, treatmentOf } from './table';
import { issueKey, type Issue, type TrackProfile } from '../model/analysis';
import { CONTROLS, type ControlId } from '../model/controls';
import { PRESETS } from '../model/presets';
import type { Recipe, StageId } from '../model/recipe';
import { REPAIRS, type RepairId } from '../model/repairs';

export interface Card {
  key: string;
  /** The worst of `issues`. The card has its type, title, severity, note and evidence. */
  issue: Issue;
  /** All that share the card, worst first. */
  issues: Issue[];
  /** The settings made this fault; the source does not have it. */
  isCreated: boolean;
  /** The least good among its issues; `null` without a result, and on a created card. */
  outcome: IssueOutcome | null;
  /** Its outcome is unchanged, and it has even grown by enough to hear. */
  isWorse: boolean;
  /** The figure in the source; `null` on a created card. */
  before: string | null;
  /** The figure in the result; `null` without one, or where it cannot be read there. */
  after: string | null;
  /** What to do next; `null` once it is fixed. */
  advice: string | null;
  /** Its switch goes on the card. */
  repair: RepairId | null;
  /** The cut or repair that treated it in the result, for "Hear what was removed". */
  removedBy: StageId | null;
}

const LEAST_GOOD_FIRST: IssueOutcome[] = ['unchanged', 'improved', 'fixed'];
/** The controls that take something out of the sound, and the end of each at which it takes most. */
const CUTS: Partial<Record<ControlId, 'min' | 'max'>> = {
  lowCutHz: 'max',
  mudCutDb: 'max',
  harshCutDb: 'max',
  deEssDb: 'max',
  stereoWidth: 'min',
  monoBassHz: 'max',
};
/** These take nothing out. Their input less their output is the words themselves, which would only alarm. */
const ONLY_MOVE: RepairId[] = ['channels', 'levelling'];
/** More cards of one kind than this would bury the others. */
const MOST_OF_A_KIND = 2;

/** Kinds that are one matter share a card, and so do the passages of one kind where they are small or many. */
function sharing(issues: readonly Issue[]): Issue[][] {
  const groups = new Map<string, Issue[]>();
  for (const issue of issues) {
    const alike = issues.filter((other) => other.kind === issue.kind && !other.wholeTrack && other.severity !== 'low');
    const isShared = !issue.wholeTrack && (issue.severity === 'low' || alike.length > MOST_OF_A_KIND);
    const key = ruleOf(issue).matter ?? (isShared ? `${issue.kind} passages` : issueKey(issue));
    groups.set(key, [...(groups.get(key) ?? []), issue]);
  }
  return [...groups.values()];
}

function removedBy({ repair, control }: Issue, { controls, repairs }: Recipe): StageId | null {
  if (repair && repairs.includes(repair)) return ONLY_MOVE.includes(repair) ? null : repair;
  const end = control && CUTS[control];
  if (!end) return null;
  const moved = controls[control] - PRESETS.auto.base[control];
  return (end === 'max' ? moved > 0 : moved < 0) ? control : null;
}

/** For a fault that is still there. */
function adviceAfter(issue: Issue, { controls, repairs }: Recipe): string {
  const { repair, control, fix } = issue;
  const { leftOver, undo } = ruleOf(issue);
  if (repair && !repairs.includes(repair)) return `Switch on ${REPAIRS[repair].label} to treat it.`;
  const end = control && CUTS[control];
  if (!end)
    return repair
      ? (leftOver ?? `${REPAIRS[repair].label} has done what it can without harming the sound.`)
      : (undo ?? fix);
  const { label } = CONTROLS[control];
  if (controls[control] === CONTROLS[control][end])
    return leftOver ?? `${label} is at its limit. The rest is in the recording.`;
  return `${end === 'max' ? 'Raise' : 'Lower'} ${label} if you still hear it.`;
}

function sourceCard(issues: Issue[]): Card {
  const [issue] = issues;
  const before = ruleOf(issue).figure(issue.excess);
  return {
    key: issueKey(issue),
    issue,
    issues,
    isCreated: false,
    outcome: null,
    isWorse: false,
    before,
    after: null,
    advice: issue.fix,
    repair: issue.repair,
    removedBy: null,
  };
}

function withResult(card: Card, result: MeasuredResult): Card {
  const rank = ({ outcome }: Judged): number => LEAST_GOOD_FIRST.indexOf(outcome);
  const [least]: (Judged | undefined)[] = card.issues
    .flatMap((issue) => judged(issue, result) ?? [])
    .sort((a, b) => rank(a) - rank(b));
  if (!least) return card;
  const { issue, after, outcome } = least;
  const { figure } = ruleOf(issue);
  return {
    ...card,
    outcome,
    isWorse: treatmentOf(issue) !== null && after - issue.excess >= HEARD_DB,
    before: figure(issue.excess),
    // A meter can lose sight of a fault that nothing treated, and that is no figure to show.
    after: outcome === 'unchanged' && issue.excess - after >= HEARD_DB ? null : figure(after),
    advice: outcome === 'fixed' ? null : adviceAfter(issue, result.recipe),
    removedBy: removedBy(card.issue, result.recipe),
  };
}

function createdCard(issues: Issue[]): Card {
  const card = sourceCard(issues);
  const advice = ruleOf(card.issue).undo ?? null;
  return {
    ...card,
    key: `created ${card.key}`,
    isCreated: true,
    before: null,
    after: card.before,
    advice,
    repair: null,
  };
}

/** Worst first, with any fault that the settings made ahead of the source's. */
export function cardsOf(report: TrackProfile, result: MeasuredResult | null): Card[] {
  const cards = sharing(report.issues).map(sourceCard);
  if (!result) return cards;
  return [...sharing(createdIssues(report, result)).map(createdCard), ...cards.map((card) => withResult(card, result))];
}
