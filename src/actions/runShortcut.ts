import { Mutex } from 'async-mutex';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';

import { appEngine } from '@/src/audio/engine/appEngine';
import { answerUrl, type Callbacks, readCallbacks } from '@/src/shortcuts/callbacks';
import { ShortcutError } from '@/src/shortcuts/shortcutError';
import { queryOf, readWashRequest, type WashRequest } from '@/src/shortcuts/washRequest';
import { shortcutFolder } from '@/src/storage/files/shortcutFolder';
import { newWorkFolder } from '@/src/storage/paths';
import { discard } from '@/src/storage/strayFiles';
import { recipeFor, type JobOptions, type Verification } from 'audio-engine';
import { EngineError, EXPORT_FORMATS, formatBytes, planExport, suggestedTags } from 'audio-engine';

import { aheadOfPreviews } from './jobs/idleWork';
import { explainFailure } from './rules/failure';
import { exportFileName, projectNameOf } from './rules/names';
import { currentSettings } from './settings';
import { keepingAwake } from './steps/keepingAwake';
import { takeIn } from './steps/takeIn';
import { writeExport } from './steps/writeExport';

interface Washed {
  fileName: string;
  verification: Verification;
}

export type ShortcutOutcome = Washed | ShortcutError;

const oneAtATime = new Mutex();

/** Works in a scratch folder and makes no project, so that a link neither reads nor changes the Library. */
async function wash(request: WashRequest, options: JobOptions): Promise<Washed> {
  const { defaultPresetId, defaultFormat } = await currentSettings();
  const { file, preset = defaultPresetId, format = defaultFormat } = request;
  const folder = await shortcutFolder.open();
  if (!folder) throw new ShortcutError('no-folder', 'Choose a shortcut folder in the app’s Settings first.');
  const incoming = await folder.find(file);
  if (!incoming) throw new ShortcutError('not-found', 'The shortcut folder holds no file of that name.');

  const scratch = newWorkFolder();
  try {
    const { sourceUri } = await takeIn(incoming, `${scratch}/source`);
    const profile = await appEngine.analyze(sourceUri, {}, options);
    const choices = { format, rate: 'keep', stereo: false } as const;
    if (planExport(profile.source, choices).estimatedBytes > folder.maxBytes) {
      const limit = formatBytes(folder.maxBytes);
      throw new ShortcutError(
        'too-large',
        `A shortcut can return up to ${limit} on this device. Ask for M4A, or export from the app.`,
      );
    }

    const name = projectNameOf(file);
    const metadata = suggestedTags(profile.source.tags, name);
    const { extension, mimeType } = EXPORT_FORMATS[format];
    const output = `${scratch}/result.${extension}`;
    const recipe = recipeFor(profile, preset);
    const { verification } = await writeExport({ sourceUri, profile, ...recipe, choices, metadata, output }, options);
    const failed = verification.checks.filter(({ verdict }) => verdict === 'fail').map(({ label }) => label);
    if (failed.length > 0) {
      throw new ShortcutError(
        'verification-failed',
        `The result was not saved, because it failed verification: ${failed.join(', ')}.`,
      );
    }

    const freeName = exportFileName(`${name} mastered`, format, await folder.list());
    return { fileName: await folder.put(output, freeName, mimeType), verification };
  } finally {
    await discard(scratch);
  }
}

/** The system's errors quote paths, so only our own wording leaves the app. */
function forCaller(error: unknown): ShortcutError {
  if (error instanceof ShortcutError) return error;
  return new ShortcutError(error instanceof EngineError ? error.code : 'failed', explainFailure(error));
}

function answerTo({ success, error, cancel }: Callbacks, outcome: ShortcutOutcome): string | null {
  if (!(outcome instanceof ShortcutError)) {
    return success && answerUrl(success, { file: outcome.fileName, verification: outcome.verification.overall });
  }
  if (outcome.code === 'cancelled' && cancel) return cancel;
  return error && answerUrl(error, { errorCode: outcome.code, errorMessage: outcome.message });
}

/** Does what a link asks and answers its sender. Never rejects. */
export async function runShortcut(link: string, options: JobOptions): Promise<ShortcutOutcome> {
  const query = queryOf(link);
  let callbacks: Callbacks = { success: null, error: null, cancel: null };
  let outcome: ShortcutOutcome;
  try {
    callbacks = readCallbacks(query, String(Constants.expoConfig?.scheme));
    const request = readWashRequest(query);
    outcome = await oneAtATime.runExclusive(() => aheadOfPreviews(() => keepingAwake(() => wash(request, options))));
  } catch (error) {
    outcome = forCaller(error);
  }
  const answer = answerTo(callbacks, outcome);
  // Where no app takes the answer, the screen still shows it.
  if (answer) await openURL(answer).catch(() => {});
  return outcome;
}
