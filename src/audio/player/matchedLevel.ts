import type { BeforeFile, Render } from '@/src/storage/records';
import { dbToGain, formatChange, formatLevel } from 'audio-engine';

import type { Take } from './voice';

/** Under this, a difference reads as 0.0 dB. */
const SAME_DB = 0.05;

export function takesOf(before: BeforeFile | null, render: Pick<Render, 'fileUri' | 'matchGainDb'> | null): Take[] {
  const takes: Take[] = [];
  if (before) takes.push({ side: 'before', path: before.fileUri, offsetDb: before.gainDb });
  if (render?.fileUri) takes.push({ side: 'after', path: render.fileUri, offsetDb: -render.matchGainDb });
  return takes;
}

/** A player cannot amplify, so every take comes down to the quietest of them. */
export function matchedVolume(take: Take, among: Take[]): number {
  return dbToGain(Math.min(take.offsetDb, ...among.map(({ offsetDb }) => offsetDb)) - take.offsetDb);
}

export function describeMatch(matchGainDb: number): string {
  const offset = `Matched level ${formatChange(matchGainDb, 'dB')}`;
  if (Math.abs(matchGainDb) < SAME_DB) return `${offset}: both are equally loud`;
  return `${offset}: ${matchGainDb > 0 ? 'Before' : 'After'} is turned down`;
}

/** Whole tracks are matched, so one passage can still be louder on one side. `null` where either side is silent. */
export function describePassage(
  beforeLufs: number | null,
  afterLufs: number | null,
  matchGainDb: number,
): string | null {
  if (beforeLufs === null || afterLufs === null) return null;
  const differenceDb = afterLufs + matchGainDb - beforeLufs;
  if (Math.abs(differenceDb) < SAME_DB) return 'In this loop both are equally loud';
  return `In this loop After is ${formatLevel(Math.abs(differenceDb), 'dB')} ${differenceDb > 0 ? 'louder' : 'quieter'}`;
}
