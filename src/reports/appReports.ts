import Constants from 'expo-constants';
import * as Device from 'expo-device';
import { getNetworkStateAsync } from 'expo-network';

import { store } from '@/src/state/store';
import { deviceFiles } from '@/src/storage/files/deviceFiles';
import { newId } from '@/src/storage/paths';
import type { QueuedReport } from '@/src/storage/records';
import { listReports, removeReport, saveReport } from '@/src/storage/reportRows';
import { readSettings } from '@/src/storage/settingsRows';

import { attachFile } from './attachFile';
import { httpCourier } from './httpCourier';
import type { CrashDetails, DeviceInfo, SupportDetails } from './report';
import { ReportQueue } from './reportQueue';

const endpoint: string = Constants.expoConfig?.extra?.reportEndpoint ?? '';

/** Without an endpoint nothing is queued or sent. */
export const canSendReports = endpoint !== '';

export const deviceInfo: DeviceInfo = {
  appVersion: Constants.expoConfig?.version ?? 'Unknown',
  // Not `Device.osName` alone, which some Android makers fill with a build fingerprint.
  system: [process.env.EXPO_OS === 'android' ? 'Android' : Device.osName, Device.osVersion].join(' ').trim(),
  model: Device.modelName ?? 'Unknown',
};

async function attachAudio(form: FormData, audioUri: string): Promise<void> {
  if (!(await deviceFiles.exists(audioUri))) return;
  await attachFile(form, 'audio', audioUri, `audio.${audioUri.split('.').pop()}`);
}

export const reportQueue = new ReportQueue({
  store: { list: listReports, save: saveReport, remove: removeReport },
  courier: httpCourier(endpoint, attachAudio),
  // Only a definite "no" holds a report back: a send that fails is kept anyway.
  isOnline: async () => canSendReports && (await getNetworkStateAsync().catch(() => null))?.isConnected !== false,
  consent: readSettings,
  hasAudio: (audioUri) => store.getState().library.projects?.some(({ sourceUri }) => sourceUri === audioUri) ?? true,
});

export function newReport(
  kind: QueuedReport['kind'],
  details: SupportDetails | CrashDetails,
  audioUri: string | null = null,
): QueuedReport {
  const body = JSON.stringify({ device: deviceInfo, ...details });
  return { id: newId(), kind, createdAt: new Date().toISOString(), body, audioUri, failure: null };
}
