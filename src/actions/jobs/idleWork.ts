// Missing previews are made for the project that was last used, and only while the engine has nothing else to do.
// That is no job: it shows no progress, and since the player can do without, its failure is no error.
import { usingProject } from './openProjects';
import { makeMissingPreviews } from './performStep';

let jobCount = 0;
let wantedFor: string | null = null;
let making: { id: string; controller: AbortController; ended: Promise<unknown> } | null = null;

function carryOn(): void {
  if (making && (jobCount > 0 || making.id !== wantedFor)) making.controller.abort();
  if (making || jobCount > 0 || wantedFor === null) return;
  const controller = new AbortController();
  const { signal } = controller;
  const ended = usingProject(wantedFor, (open) => makeMissingPreviews(open, { signal }))
    .catch(() => {})
    .then(() => {
      making = null;
      if (signal.aborted) carryOn();
      else wantedFor = null;
    });
  making = { id: wantedFor, controller, ended };
}

export function wantPreviews(id: string): void {
  wantedFor = id;
  carryOn();
}

/** A preview that is being made stops for `work`, and starts again after it. */
export async function aheadOfPreviews<T>(work: () => Promise<T>): Promise<T> {
  jobCount++;
  carryOn();
  try {
    return await work();
  } finally {
    jobCount--;
    carryOn();
  }
}

/** For a deleted project: resolves once nothing is being written for it. */
export async function stopPreviews(id: string): Promise<void> {
  if (wantedFor === id) wantedFor = null;
  carryOn();
  if (making?.id === id) await making.ended;
}
