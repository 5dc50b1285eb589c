// What a row of the table of faults holds, and the ways in which an outcome is judged.
import type { Band, Content, Issue, IssueType, Severity, TrackProfile } from '../model/analysis';
import type { ControlId } from '../model/controls';
import type { RepairId } from '../model/repairs';
import type { Span } from '../model/span';

/** What a detector measured of one fault. A row's wording may need more. */
export interface Facts {
  /** How far past normal. */
  excess: number;
  /** Absent for a trait of the whole track. */
  span?: Span;
  band?: Band;
  /** Whatever its detector needs of the source to measure it again on a result. */
  baseline?: number[];
}

/** How a fault of the source measures after the chain. */
export type IssueOutcome = 'fixed' | 'improved' | 'unchanged';

/** An issue of the source, and how far past normal the result is in the same band and range. */
export interface Remeasured {
  issue: Issue;
  after: number;
}

/** `isRepaired` says that the issue's repair was switched on. */
export type Judge = (measured: Remeasured, isRepaired: boolean) => IssueOutcome;

/** What Auto Wash wants of a control, and its reason once the value is one that the control can hold. */
export interface Tuning {
  wanted: number;
  because(value: number): string;
}

export type Treatment =
  /** Every render meets its loudness and ceiling, so these need no tuning. */
  | { control: 'targetLufs' | 'ceilingDbtp' }
  | { control: ControlId; tune(issue: Issue, profile: TrackProfile): Tuning }
  | {
      repair: RepairId;
      /** Takes more by hand. */
      control?: ControlId;
      /** A sentence with its figures for "What Auto Wash did", on all the issues that have this treatment. */
      did(measured: Remeasured[], profile: TrackProfile): string;
    };

export interface FaultRule<Known extends Facts = Facts> {
  type: IssueType;
  /** Follows "has" in the verdict. */
  phrase: string;
  words(facts: Known, content: Content): Pick<Issue, 'title' | 'note' | 'evidence' | 'fix'>;
  /** The excess as a card shows it, before and after. */
  figure(excess: number): string;
  /** `null` where it is too small for a card. */
  severity(facts: Known): Severity | null;
  /** What Auto Wash does about it; `null` where the app has no remedy. */
  treatment: Treatment | null;
  /** In place of `treatment`, where the fault is in one passage. */
  passageTreatment?: Treatment | null;
  judge: Judge;
  /** Advice on what is left once its treatment can do no more. */
  leftOver?: string;
  /** Advice where the user's settings made this fault. */
  undo?: string;
  /** Kinds with the same `matter` always share a card. */
  matter?: string;
  /** The verdict on a file that has this fault, and so nothing to master. It is then the only issue. */
  nothingToClean?: string;
}

/** A family's rows. Each may ask its own facts of its detector. */
export type FaultRules<Kind extends string> = Record<Kind, FaultRule<never>>;

export function severityOf(value: number, mediumFrom: number, highFrom: number): Severity {
  if (value >= highFrom) return 'high';
  return value >= mediumFrom ? 'medium' : 'low';
}

/** Severity that follows the figure. An excess of `over` or less gets no card. */
export function graded({
  over = 0,
  medium,
  high,
}: {
  over?: number;
  medium: number;
  high: number;
}): FaultRule['severity'] {
  return ({ excess }) => (excess > over ? severityOf(excess, medium, high) : null);
}

/** A smaller change than this is not heard. */
export const HEARD_DB = 1;
/** A fault that was plain to hear is not gone until it has fallen this far. */
export const CLEAR_DB = 2;

/** For a fault whose normal is a matter of degree: slipping under the line is not enough. */
export const byFall: Judge = ({ issue, after }) => {
  const fallDb = issue.excess - after;
  if (fallDb < HEARD_DB) return 'unchanged';
  return after <= 0 && (issue.severity === 'low' || fallDb >= CLEAR_DB) ? 'fixed' : 'improved';
};

/** For a fault with a fixed limit, such as a peak. */
export const byLimit: Judge = ({ issue, after }) => {
  if (after <= 0) return 'fixed';
  return issue.excess - after < HEARD_DB ? 'unchanged' : 'improved';
};

/** For a fault that other stages can hide from the meter but not from the ear. */
export function onceRepaired(judge: Judge): Judge {
  return (measured, isRepaired) => (isRepaired ? judge(measured, isRepaired) : 'unchanged');
}

export const beyondRepair: Judge = () => 'unchanged';
