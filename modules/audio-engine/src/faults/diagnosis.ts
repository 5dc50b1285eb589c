// The verdict on a track, before and after it is mastered.
import { cardsOf, type Card } from './cards';
import type { MeasuredResult } from './outcomes';
import { nothingToClean, ruleOf, treatmentOf } from './table';
import type { Issue, TrackProfile } from '../model/analysis';
import { CONTROL_IDS } from '../model/controls';
import { PRESETS } from '../model/presets';
import type { Recipe } from '../model/recipe';
import type { MasterFigures } from '../model/render';
import { formatLevel } from '../model/wording';
import { planAutoWash } from '../wash/plan';

export interface Diagnosis {
  /** A sentence or two. */
  verdict: string;
  cards: Card[];
  /** False for a file of silence or of nothing but noise, which is not offered Auto Wash. */
  canMaster: boolean;
}

const MOST_NAMED = 2;
const OUTCOMES = ['fixed', 'improved', 'unchanged', 'worse'];
/** Limiting this deep, for this share of the track, is heard as more than a change of level. */
const HEARD_LIMITING = { db: 3, share: 0.1 };

export type MasteredResult = MeasuredResult & Pick<MasterFigures, 'limiterMaxDb' | 'limiterShare'>;

/** Nothing but the gain and the limiter acts. */
export function isBare({ controls, repairs }: Pick<Recipe, 'controls' | 'repairs'>): boolean {
  const isNeutral = CONTROL_IDS.every(
    (id) => id === 'targetLufs' || id === 'ceilingDbtp' || controls[id] === PRESETS.auto.base[id],
  );
  return isNeutral && repairs.length === 0;
}

export function changesOnlyLevel({ recipe, limiterMaxDb, limiterShare }: MasteredResult): boolean {
  return isBare(recipe) && (limiterMaxDb < HEARD_LIMITING.db || limiterShare < HEARD_LIMITING.share);
}

/** "a", "a and b" or "a, b and more". */
function listed(issues: Issue[]): string {
  const phrases = [...new Set(issues.map((issue) => ruleOf(issue).phrase))];
  return phrases.length > MOST_NAMED ? `${phrases.slice(0, MOST_NAMED).join(', ')} and more` : phrases.join(' and ');
}

function sourceVerdict(report: TrackProfile, cards: Card[]): string {
  const subject = report.content === 'speech' ? 'This recording' : 'This track';
  if (cards.length === 0) {
    return isBare({ controls: planAutoWash(report).controls, repairs: [] })
      ? `${subject} is clean: nothing needs fixing.`
      : `${subject} is clean, and needs only a light touch.`;
  }
  const serious = report.issues.filter(({ severity }) => severity !== 'low');
  if (serious.length === 0) {
    return `${subject} is clean, with ${cards.length === 1 ? 'one small thing' : 'a few small things'} to know about.`;
  }
  const groups: [Issue[], string][] = [
    [serious.filter((issue) => treatmentOf(issue)), 'which Auto Wash can treat'],
    [serious.filter((issue) => !treatmentOf(issue)), 'which Auto Wash leaves alone'],
  ];
  const clauses = groups.filter(([group]) => group.length > 0).map(([group, remark]) => `${listed(group)}, ${remark}`);
  return `${subject} has ${clauses.join(', and ')}.`;
}

/** "2 issues fixed, 1 unchanged". */
function tally(cards: Card[]): string {
  return OUTCOMES.map((outcome) => ({
    outcome,
    count: cards.filter((card) => (card.isWorse ? 'worse' : card.outcome) === outcome).length,
  }))
    .filter(({ count }) => count > 0)
    .map(({ outcome, count }, at) =>
      at === 0 ? `${count} ${count === 1 ? 'issue' : 'issues'} ${outcome}` : `${count} ${outcome}`,
    )
    .join(', ');
}

function resultVerdict(cards: Card[], result: MasteredResult): string {
  const created = cards.filter(({ isCreated }) => isCreated).map(({ issue }) => issue);
  const warning = created.length > 0 ? ` These settings add ${listed(created)}.` : '';
  if (changesOnlyLevel(result)) return `Only the level changed.${warning}`;
  if (isBare(result.recipe))
    return `Only the level changed, with peaks held down by up to ${formatLevel(result.limiterMaxDb, 'dB', 0)}.${warning}`;
  const counts = tally(cards);
  return `${counts ? `Mastered, with ${counts}.` : 'Mastered. The source had nothing to repair.'}${warning}`;
}

/** A result that was made for the other kind of content says nothing of this report's issues, and is set aside. */
export function diagnosisOf(report: TrackProfile, result: MasteredResult | null): Diagnosis {
  const emptiness = nothingToClean(report);
  const own = !emptiness && result?.recipe.content === report.content ? result : null;
  const cards = cardsOf(report, own);
  const verdict = emptiness ?? (own ? resultVerdict(cards, own) : sourceVerdict(report, cards));
  return { verdict, cards, canMaster: !emptiness };
}
