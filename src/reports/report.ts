import type { QueuedReport } from '@/src/storage/records';
import type { Verdict } from 'audio-engine';

/** iOS builds a multipart body in memory, so an attachment cannot be as large as a project. */
export const MAX_ATTACHMENT_BYTES = 100e6;

/** Describes the model and never the unit: no device name, identifier or locale. */
export interface DeviceInfo {
  appVersion: string;
  system: string;
  model: string;
}

/** One row of "Check audio engine". */
export interface CheckLine {
  label: string;
  value: string;
  /** `null` for a figure that is only shown. */
  verdict: Verdict | null;
  /** What is wrong, where something is. */
  detail?: string;
}

export interface SupportDetails {
  message: string;
  engineCheck: CheckLine[] | null;
}

/** A report for a person to read, where it goes by the share sheet and not to the endpoint. */
export function reportText(
  { appVersion, system, model }: DeviceInfo,
  { message, engineCheck }: SupportDetails,
): string {
  const device = `Audio Cleanup Mastering ${appVersion}\n${model}, ${system}`;
  const lines = engineCheck?.map(({ label, value, detail }) => `${label}: ${value}${detail ? `. ${detail}` : ''}`);
  return [message, device, lines?.join('\n')].filter(Boolean).join('\n\n');
}

export interface CrashDetails {
  errorType: string;
  errorCode: string | null;
  /** Innermost first, as "function line:column". */
  frames: string[];
}

export type Delivery = 'sent' | NonNullable<QueuedReport['failure']>;

/** Carries one report to the endpoint. A failure is an answer, not a rejection. */
export type Courier = (report: QueuedReport, signal: AbortSignal) => Promise<Delivery>;
