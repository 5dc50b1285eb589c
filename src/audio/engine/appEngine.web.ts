import { deviceFiles } from '@/src/storage/files/deviceFiles';
import { workerSource } from 'audio-engine/generated/workerSource';
import { createEngineClient, type HostedEngine } from 'audio-engine/worker/engineClient';
import { startWorker } from 'audio-engine/worker/startWorker';

export const appEngine: HostedEngine = createEngineClient<Uint8Array>({
  launch: (listener) => startWorker(workerSource, 'opfs', listener),
  files: deviceFiles,
  explain: {
    'no-webassembly':
      'This browser has WebAssembly turned off, and the audio engine needs it. Allow it for this site, or use another browser.',
    outdated: 'This browser is too old to run the audio engine. Update it and try again.',
    stopped: 'The audio engine keeps stopping, perhaps because memory is short. Close other tabs and try again.',
  },
});

/** A browser has no bridge, and ends the whole tab when memory is short. */
export function hostTrouble(): string | null {
  return null;
}
