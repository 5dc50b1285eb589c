import { appEngine } from '@/src/audio/engine/appEngine';
import type { AppPath, IncomingFile } from '@/src/storage/files/appFiles';
import { deviceFiles } from '@/src/storage/files/deviceFiles';
import { newId, sourceStem } from '@/src/storage/paths';
import { discard } from '@/src/storage/strayFiles';
import { writeProject } from '@/src/storage/writeProjects';

import { usingProject } from './jobs/openProjects';
import { runJobs } from './jobs/runJobs';
import { projectNameOf } from './rules/names';
import { newProject } from './rules/requests';
import { currentSettings } from './settings';
import { startApp } from './startApp';
import { requireSpace } from './steps/requireSpace';
import { identify, takeIn, type Intake } from './steps/takeIn';

const SAMPLE_NAME = 'Sample track.wav';

async function createProject(fileName: string, bringIn: (stem: AppPath) => Promise<Intake>): Promise<string> {
  const { defaultPresetId } = await currentSettings();
  const id = newId();
  const intake = await bringIn(sourceStem(id));
  const created = newProject({
    ...intake,
    id,
    name: projectNameOf(fileName, intake.source.tags.title),
    presetId: defaultPresetId,
  });
  try {
    await writeProject(null, created);
  } catch (error) {
    await discard(intake.sourceUri);
    throw error;
  }
  void usingProject(id, runJobs, created);
  return id;
}

/** Resolves with the id as soon as the project exists, while its analysis runs on. Rejects with the cause of a refusal. */
export function importFile(incoming: IncomingFile): Promise<string> {
  return createProject(incoming.name, (stem) => takeIn(incoming, stem));
}

/** `null` if the pick is cancelled. */
export async function pickAndImport(onPicked?: (name: string) => void): Promise<string | null> {
  await startApp();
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
