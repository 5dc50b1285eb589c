import { Mutex } from 'async-mutex';

import { appEngine } from '@/src/audio/engine/appEngine';
import type { AppPath, IncomingFile } from '@/src/storage/files/appFiles';
import { deviceFiles } from '@/src/storage/files/deviceFiles';
import { newId, sourceStem } from '@/src/storage/paths';
import { discard } from '@/src/storage/strayFiles';
import { writeProject } from '@/src/storage/writeProjects';
import { cancellation } from 'audio-engine';

import { usingProject } from './jobs/openProjects';
import { runJobs } from './jobs/runJobs';
import { projectNameOf } from './rules/names';
import { newProject } from './rules/requests';
import { currentSettings } from './settings';
import { startApp } from './startApp';
import { requireSpace } from './steps/requireSpace';
import { identify, takeIn, type Intake } from './steps/takeIn';

const SAMPLE_NAME = 'Sample track.wav';

/** Rejects each import that is not yet a project. */
const cancellers = new Set<() => void>();
/** Held while an import becomes a project, which is too late to cancel it. */
const listing = new Mutex();

/** The system's copy cannot be stopped, so a cancelled import rejects at once, and its file goes when it arrives. */
function unlessCancelled(arriving: Promise<Intake>, keep: (intake: Intake) => Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancel = (): void => reject(cancellation());
    cancellers.add(cancel);
    arriving
      .then((intake) =>
        cancellers.delete(cancel) ? listing.runExclusive(() => keep(intake)) : discard(intake.sourceUri),
      )
      .finally(() => cancellers.delete(cancel))
      .then(resolve, reject);
  });
}

/** Resolves when every import under way is either cancelled or in the Library. */
export function cancelImports(): Promise<void> {
  for (const cancel of cancellers) cancel();
  cancellers.clear();
  return listing.waitForUnlock();
}

async function createProject(fileName: string, bringIn: (stem: AppPath) => Promise<Intake>): Promise<string> {
  const { defaultPresetId: presetId } = await currentSettings();
  const id = newId();
  await unlessCancelled(bringIn(sourceStem(id)), async (intake) => {
    const created = newProject({ ...intake, id, name: projectNameOf(fileName, intake.source.tags.title), presetId });
    try {
      await writeProject(null, created);
    } catch (error) {
      await discard(intake.sourceUri);
      throw error;
    }
    void usingProject(id, runJobs, created);
  });
  return id;
}

/** Resolves with the id as soon as the project exists, while its analysis runs on. Rejects with the cause of a refusal. */
export function importFile(incoming: IncomingFile): Promise<string> {
  return createProject(incoming.name, (stem) => takeIn(incoming, stem));
}

/** `null` if the pick is cancelled. */
export async function pickAndImport(onPicked?: (name: string) => void): Promise<string | null> {
  await startApp();
  appEngine.warmUp();
  const incoming = await deviceFiles.pickAudio();
  if (!incoming) return null;
  onPicked?.(incoming.name);
  return importFile(incoming);
}

export function importSample(): Promise<string> {
  return createProject(SAMPLE_NAME, async (stem) => {
    await requireSpace(0);
    return identify(stem, (path) => appEngine.synthesize(path));
  });
}
