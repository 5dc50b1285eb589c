import { addNetworkStateListener } from 'expo-network';

import { store } from '@/src/state/store';
import { readSettings } from '@/src/storage/settingsRows';

import { canSendReports, newReport, reportQueue } from './appReports';
import { describeCrash } from './describeCrash';
import { watchUncaught } from './watchUncaught';

/** Each fault is reported once a run, so that one in a loop cannot flood the endpoint. */
const reported = new Set<string>();
let isStarted = false;

// The queue keeps what it could not handle, and a failure here must not count as a crash of its own.
const ignore = (): void => {};

/** Resolves once the report is stored, not sent. Never rejects. */
export async function reportCrash(error: unknown): Promise<void> {
  try {
    if (!canSendReports || !(await readSettings()).crashReports) return;
    const report = newReport('crash', describeCrash(error));
    if (reported.has(report.body)) return;
    reported.add(report.body);
    await reportQueue.add(report);
    reportQueue.send(report.id).catch(ignore);
  } catch {
    // With storage itself failing, there is nowhere to keep the report.
  }
}

export function startReports(): void {
  if (isStarted) return;
  isStarted = true;

  let { library } = store.getState();
  store.subscribe(() => {
    const before = library;
    ({ library } = store.getState());
    if (library.settings !== before.settings || library.projects?.length !== before.projects?.length)
      reportQueue.applyConsent().catch(ignore);
  });
  addNetworkStateListener(({ isConnected }) => {
    if (isConnected) reportQueue.flush().catch(ignore);
  });
  watchUncaught(reportCrash);
  reportQueue.flush().catch(ignore);
}
