import { Platform } from 'react-native';

import { deviceFiles } from '@/src/storage/files/deviceFiles';
import { createPageStore, PAGE_READS_FILES } from '@/src/storage/files/pageStore';
import { createEngineClient, type HostedEngine } from 'audio-engine/worker/engineClient';

import { PageBridge } from './pageBridge';
import { PAGE_URL } from './pageSettings';

const UPDATE_WEBVIEW =
  'The audio engine needs a newer Android System WebView. Update it in the Play Store, then open this app again.';

/** Far more than all that the app tells its page in words. */
const FILE_TRAFFIC_BYTES = 100e6;

export const pageBridge = new PageBridge(PAGE_URL, createPageStore);

export const appEngine: HostedEngine = createEngineClient({
  launch: pageBridge.launch,
  files: deviceFiles,
  explain: {
    'no-webassembly':
      Platform.OS === 'ios'
        ? 'Lockdown Mode blocks the audio engine. To exclude this app, open Settings, Privacy & Security, Lockdown Mode, Configure Web Browsing.'
        : UPDATE_WEBVIEW,
    outdated:
      Platform.OS === 'ios'
        ? 'The audio engine needs iOS 16.4 or later. Update this device in Settings, General, Software Update.'
        : UPDATE_WEBVIEW,
    stopped: 'The audio engine keeps stopping, perhaps because memory is short. Close other apps and try again.',
  },
});

/** What has gone wrong without failing a job, for "Check audio engine". */
export function hostTrouble(): string | null {
  if (PAGE_READS_FILES && pageBridge.traffic.toPage > FILE_TRAFFIC_BYTES)
    return 'The engine could not read files by itself, so a long recording may run it out of memory.';
  return pageBridge.losses > 0 ? `Engine restarts since the app was opened: ${pageBridge.losses}.` : null;
}
