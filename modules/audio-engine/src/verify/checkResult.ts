import type { VerificationCheck } from '../model/export';

export const EXPORT_AGAIN = 'Export again. If it happens again, send a support report from Settings.';

type Values = Pick<VerificationCheck, 'measured' | 'expected'>;

/** One check's result. `problem` is its clause in the verdict's sentence, and `null` on a pass. */
export interface CheckResult extends Omit<VerificationCheck, 'id' | 'label'> {
  problem: string | null;
}

export function passed(values: Values, meaning: string): CheckResult {
  return { verdict: 'pass', ...values, meaning, fix: null, problem: null };
}

export function flagged(
  verdict: 'warn' | 'fail',
  values: Values,
  words: { problem: string; meaning: string; fix: string },
): CheckResult {
  return { verdict, ...values, ...words };
}

/** "a, b and c". */
export function listOf(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

export function capitalized(text: string): string {
  return text[0].toUpperCase() + text.slice(1);
}
