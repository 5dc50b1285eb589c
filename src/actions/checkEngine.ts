import { checkEngine } from '@/src/audio/engine/engineCheck';
import { measurePlayer } from '@/src/audio/player/measurePlayer';
import type { CheckLine } from '@/src/reports/report';
import { EXPORT_FORMATS, isCancellation, type JobOptions, type Verdict } from 'audio-engine';

import { explainFailure } from './rules/failure';
import { keepingAwake } from './steps/keepingAwake';

/** How much of the test signal the two players are given. */
const PLAYED_MS = 10_000;
/** Beyond this, a switch between Before and After can be heard as a jump. */
const AUDIBLE_SKEW_MS = 30;
const VERDICT_WORDS: Record<Verdict, string> = { pass: 'Passed', warn: 'Warning', fail: 'Failed' };

let latest: CheckLine[] | null = null;

/** The last check since the app was opened, which a support report can carry. */
export function latestEngineCheck(): CheckLine[] | null {
  return latest;
}

function playersLine(skewMs: number | null): CheckLine {
  const label = 'Before and After players';
  if (skewMs === null) return { label, value: 'Did not play', verdict: 'fail' };
  return { label, value: `${Math.round(skewMs)} ms apart`, verdict: skewMs <= AUDIBLE_SKEW_MS ? 'pass' : 'warn' };
}

async function checkLines(options: JobOptions): Promise<CheckLine[]> {
  const check = await checkEngine(
    (signal) =>
      measurePlayer(signal, PLAYED_MS).then(
        ({ driftMs }) => driftMs,
        () => null,
      ),
    options,
  );
  const lines = check.formats.map<CheckLine>(({ format, verdict, summary }) => ({
    label: EXPORT_FORMATS[format].label,
    value: VERDICT_WORDS[verdict],
    verdict,
    detail: verdict === 'pass' ? undefined : summary,
  }));
  lines.push(playersLine(check.players));
  lines.push({ label: 'Engine speed', value: `${Number(check.engineSpeed.toPrecision(2))}× real time`, verdict: null });
  if (check.bridgeMbPerSecond !== null) {
    lines.push({ label: 'File bridge speed', value: `${check.bridgeMbPerSecond.toFixed(1)} MB/s`, verdict: null });
  }
  return lines;
}

/** An engine that cannot run is a result too, and the one that support most needs. Cancelling keeps the last one. */
export async function runEngineCheck(options: JobOptions): Promise<CheckLine[] | null> {
  try {
    latest = await keepingAwake(() => checkLines(options));
  } catch (error) {
    if (!isCancellation(error))
      latest = [{ label: 'Audio engine', value: 'Failed', verdict: 'fail', detail: explainFailure(error) }];
  }
  return latest;
}
