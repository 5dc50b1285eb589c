import type { PaletteColor } from './palette';
import type { SymbolName } from './symbols';

export type Tone = 'pass' | 'warn' | 'fail' | 'info' | 'quiet';

export const TONES: Record<Tone, { color: PaletteColor; symbol: SymbolName }> = {
  pass: { color: 'passInk', symbol: 'pass' },
  warn: { color: 'warnInk', symbol: 'warn' },
  fail: { color: 'failInk', symbol: 'fail' },
  info: { color: 'blueInk', symbol: 'info' },
  quiet: { color: 'mutedInk', symbol: 'info' },
};
