// What Release Prep's automatic items say of the sound: of the last export where there is one, or else of the source.
import { nothingToClean, ruleOf, treatmentOf } from './table';
import type { Analysis, Issue, IssueType, TrackProfile } from '../model/analysis';
import type { RepairId } from '../model/repairs';
import { formatLevel } from '../model/wording';

export type SoundCheck = Extract<IssueType, 'clipping' | 'stereo' | 'silence'>;

export interface SoundFinding {
  state: 'ok' | 'warn';
  evidence: string;
}

/** What was measured on one file. */
interface Readings {
  issues: readonly Issue[];
  analysis: Pick<Analysis, 'truePeakDbtp' | 'correlation' | 'silenceLeadMs' | 'silenceTailMs'>;
  channels: number;
}

export interface ExportReadings extends Readings {
  /** Those that made it. */
  repairs: readonly RepairId[];
}

type Rule = (file: Readings, name: string, source: TrackProfile, repairs: readonly RepairId[]) => SoundFinding;

const ok = (evidence: string): SoundFinding => ({ state: 'ok', evidence });
const warn = (evidence: string): SoundFinding => ({ state: 'warn', evidence });
const seconds = (ms: number): string => formatLevel(ms / 1000, 's');

function audible(issues: readonly Issue[], type: IssueType): Issue[] {
  return issues.filter((issue) => issue.type === type && issue.severity !== 'low');
}

function canBeFixed(issue: Issue): boolean {
  return treatmentOf(issue) !== null && ruleOf(issue).judge({ issue, after: -Infinity }, true) === 'fixed';
}

const found = ({ title, evidence }: Issue, name: string): SoundFinding => warn(`${title} in ${name}. ${evidence}`);

const RULES: Record<SoundCheck, Rule> = {
  clipping: ({ issues, analysis }, name, source, repairs) => {
    // An export can measure clean and still have been made from a clipped recording.
    const recorded = audible(source.issues, 'clipping').find((issue) => !canBeFixed(issue));
    if (recorded) {
      const isRebuilt = recorded.repair !== null && repairs.includes(recorded.repair);
      const remark = isRebuilt ? ' The export has those tops rebuilt by estimate, so give them a listen.' : '';
      return warn(`The recording itself is clipped. ${recorded.evidence}${remark}`);
    }
    const [fault] = audible(issues, 'clipping');
    if (fault) return found(fault, name);
    return ok(`No audible clipping in ${name}. Its highest peak is ${formatLevel(analysis.truePeakDbtp, 'dBTP')}.`);
  },

  stereo: ({ issues, analysis, channels }, name) => {
    if (channels === 1) return ok(`There is one channel in ${name}, so it sounds the same on one speaker or two.`);
    const [fault] = audible(issues, 'stereo');
    if (fault) return found(fault, name);
    return ok(
      `Left and right hold together in mono in ${name}. Their correlation is ${formatLevel(analysis.correlation, '', 2)}.`,
    );
  },

  silence: (file, name) => {
    const { issues, analysis } = file;
    if (nothingToClean(file)) return found(issues[0], name);
    const evidence = `Silence lasts ${seconds(analysis.silenceLeadMs)} at the start of ${name} and ${seconds(analysis.silenceTailMs)} at the end.`;
    return issues.some(({ type }) => type === 'silence') ? warn(evidence) : ok(evidence);
  },
};

export function releaseFinding(check: SoundCheck, source: TrackProfile, exported: ExportReadings | null): SoundFinding {
  const file = exported ?? { ...source, channels: source.source.channels };
  return RULES[check](file, exported ? 'the last export' : 'the recording', source, exported?.repairs ?? []);
}
