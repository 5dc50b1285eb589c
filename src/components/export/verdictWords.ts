import type { Verdict } from 'audio-engine';

export const VERDICT_WORDS: Record<Verdict, string> = { pass: 'Pass', warn: 'Warning', fail: 'Fail' };
