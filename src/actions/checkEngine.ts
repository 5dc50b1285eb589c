import { checkEngine } from '@/src/audio/engine/engineCheck';
import { measurePlayer } from '@/src/audio/player/measurePlayer';
import type { CheckLine } from '@/src/reports/report';
import type { AppPath } from '@/src/storage/files/appFiles';
import { newWorkFolder } from '@/src/storage/paths';
import { discard } from '@/src/storage/strayFiles';
import { isCancellation, type JobOptions } from 'audio-engine';

import { aheadOfPreviews } from './jobs/idleWork';
import { explainFailure } from './rules/failure';
import { keepingAwake } from './steps/keepingAwake';

/** Beyond this, a switch between Before and After can be heard as a jump. */
const AUDIBLE_DRIFT_MS = 30;
/** Beyond this, a switch no longer feels as if it came with the tap. */
const SLOW_SWITCH_MS = 100;

let latest: CheckLine[] | null = null;

/** The last check since the app was opened, which a support report can carry. */
export function latestEngineCheck(): CheckLine[] | null {
  return latest;
}

function timeLine(label: string, ms: number, limitMs: number, detail?: string): CheckLine {
  return { label, value: `${Math.round(ms)} ms`, verdict: ms <= limitMs ? 'pass' : 'warn', detail };
}

function checkPlayer(song: AppPath, durationMs: number): Promise<CheckLine[]> {
  return measurePlayer(song, durationMs).then(
    ({ driftMs, worstDriftMs, switchMs }) => [
      timeLine('Before and After apart', driftMs, AUDIBLE_DRIFT_MS, `At worst ${Math.round(worstDriftMs)} ms.`),
      timeLine('Time to switch', switchMs, SLOW_SWITCH_MS),
    ],
    () => [{ label: 'Before and After', value: 'Did not play', verdict: 'fail' }],
  );
}

/** An engine that cannot run is a result too, and the one that support most needs. Cancelling keeps the last one. */
export async function runEngineCheck(options: JobOptions): Promise<CheckLine[] | null> {
  const folder = newWorkFolder();
  try {
    latest = await aheadOfPreviews(() => keepingAwake(() => checkEngine(folder, checkPlayer, options)));
  } catch (error) {
    if (!isCancellation(error))
      latest = [{ label: 'Audio engine', value: 'Failed', verdict: 'fail', detail: explainFailure(error) }];
  }
  await discard(folder);
  return latest;
}
