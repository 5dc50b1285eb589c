import type { Issue, TrackReport } from '../model/analysis';

const MOST_NAMED = 2;

/** By `Issue.kind`; each follows "has". */
const PHRASES: Record<string, string> = {
  mud: 'muddy low mids',
  presence: 'a harsh edge',
  brittle: 'brittle highs',
  sibilance: 'sharp S sounds',
  'flat-tops': 'clipping',
  'turned-down': 'clipping',
  overs: 'peaks that are too high',
  'true-peak': 'peaks that are too high',
  'sample-peak': 'peaks that are too high',
  loud: 'a very high level',
  quiet: 'a low level',
  'out-of-phase': 'sound that cancels in mono',
  'bass-in-mono': 'bass that cancels in mono',
  'silent-side': 'a silent side',
  'weak-side': 'a weak side',
  lead: 'a silent start',
  tail: 'a silent ending',
};

/** "a", "a and b" or "a, b and more". */
function listed(issues: Issue[]): string {
  const phrases = [...new Set(issues.map(({ kind, title }) => PHRASES[kind] ?? title.toLowerCase()))];
  return phrases.length > MOST_NAMED ? `${phrases.slice(0, MOST_NAMED).join(', ')} and more` : phrases.join(' and ');
}

/** Auto Wash tunes from the whole track, so it does not promise to treat one passage's tone or phase. */
function isWashable({ control, wholeTrack }: Issue): boolean {
  return control !== null && (wholeTrack || control === 'ceilingDbtp');
}

/** One sentence on the state of the track, and on what Auto Wash can do about it. */
export function verdictOf({ issues, content }: TrackReport): string {
  const subject = content === 'speech' ? 'This recording' : 'This track';
  if (issues.length === 0) return `${subject} is clean: nothing needs fixing.`;
  if (issues.some(({ kind }) => kind === 'silent')) return 'This file is silent, so there is nothing to clean.';
  const serious = issues.filter(({ severity }) => severity !== 'low');
  if (serious.length === 0) {
    return `${subject} is clean, with ${issues.length === 1 ? 'one small thing' : 'a few small things'} to know about.`;
  }
  const groups: [Issue[], string][] = [
    [serious.filter(isWashable), 'which Auto Wash can treat'],
    [serious.filter(({ control }) => control === null), 'which processing cannot repair'],
    [serious.filter((issue) => issue.control !== null && !isWashable(issue)), 'in places that are worth a listen'],
  ];
  const clauses = groups
    .filter(([group]) => group.length > 0)
    .slice(0, 2)
    .map(([group, remark]) => `${listed(group)}, ${remark}`);
  return `${subject} has ${clauses.join(', and ')}.`;
}
