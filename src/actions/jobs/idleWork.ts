// What the project that was last used can do without is made only while the engine has nothing else to do. That is no
// job: it shows no progress, and its failure is no error.
import { appEngine } from '@/src/audio/engine/appEngine';
import type { AppPath } from '@/src/storage/files/appFiles';
import { profileOf, type JobOptions } from 'audio-engine';

import type { Change, OpenProject } from './OpenProject';
import { usingProject } from './openProjects';
import { placePreview, produce } from './performStep';
import { wantsBeforeCopy } from '../rules/previews';
import { masterRequest } from '../rules/recipe';

/** Makes the previews that a washed project lacks, as far as there is room for them. */
async function makeMissingPreviews(open: OpenProject, options: JobOptions): Promise<void> {
  const { project, pending, report, before, render: result } = open.state;
  if (!report || !result || pending.render) return;

  const make = async (write: (output: AppPath) => Promise<Change>): Promise<void> => {
    const output = await placePreview(open, report);
    if (output) await produce(open, output, options, () => write(output));
  };
  if (!result.fileUri) {
    await make(async (output) => {
      const request = { ...masterRequest(report, result.recipe), output };
      const restored = { ...result, ...(await appEngine.render(project.sourceUri, request, options)), fileUri: output };
      return (state) => (state.render === result ? { ...state, render: restored } : state);
    });
  }
  if (!before && wantsBeforeCopy(report)) {
    await make(async (output) => {
      const { gainDb } = await appEngine.copyPlayable(
        project.sourceUri,
        { profile: profileOf(report), output },
        options,
      );
      const copy = { fileUri: output, gainDb };
      return (state) => ({ ...state, before: copy });
    });
  }
}

/** Release Prep judges the last export by its sound, which an older or damaged record lacks. */
async function measureLastExport(open: OpenProject, options: JobOptions): Promise<void> {
  const [latest] = open.state.exports;
  if (!latest || latest.verification.sound) return;
  await produce(open, null, options, async () => {
    const { sound } = await appEngine.measure(latest.fileUri, {}, options);
    const measured = { ...latest, verification: { ...latest.verification, sound } };
    return (state) => ({ ...state, exports: state.exports.map((record) => (record === latest ? measured : record)) });
  });
}

async function catchUp(open: OpenProject, signal: AbortSignal): Promise<void> {
  for (const work of [makeMissingPreviews, measureLastExport]) {
    if (!signal.aborted) await work(open, { signal }).catch(() => {});
  }
}

let jobCount = 0;
let wantedFor: string | null = null;
let making: { id: string; controller: AbortController; ended: Promise<unknown> } | null = null;

function carryOn(): void {
  if (making && (jobCount > 0 || making.id !== wantedFor)) making.controller.abort();
  if (making || jobCount > 0 || wantedFor === null) return;
  const controller = new AbortController();
  const { signal } = controller;
  const ended = usingProject(wantedFor, (open) => catchUp(open, signal))
    .catch(() => {})
    .then(() => {
      making = null;
      if (signal.aborted) carryOn();
      else wantedFor = null;
    });
  making = { id: wantedFor, controller, ended };
}

export function catchUpWhenIdle(id: string): void {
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
export async function stopIdleWork(id: string): Promise<void> {
  if (wantedFor === id) wantedFor = null;
  carryOn();
  if (making?.id === id) await making.ended;
}
