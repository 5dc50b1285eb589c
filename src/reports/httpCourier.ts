import type { QueuedReport } from '@/src/storage/records';

import type { Courier, Delivery } from './report';

const TEXT_TIMEOUT_MS = 30_000;
const AUDIO_TIMEOUT_MS = 15 * 60_000;
/** Answers that mean "not now" rather than "no". */
const BUSY_STATUSES = [408, 429];

/** Adds a project's audio to the form, unless the project has been deleted since. */
export type AttachAudio = (form: FormData, audioUri: string) => Promise<void>;

/** Posts each report as a multipart form: a `report` field of JSON and, where it was confirmed, an `audio` file. */
export function httpCourier(endpoint: string, attachAudio: AttachAudio): Courier {
  async function post({ id, kind, createdAt, body, audioUri }: QueuedReport, signal: AbortSignal): Promise<Delivery> {
    const form = new FormData();
    form.append('report', JSON.stringify({ id, kind, createdAt, ...JSON.parse(body) }));
    if (audioUri !== null) await attachAudio(form, audioUri);
    const response = await fetch(endpoint, { method: 'POST', body: form, credentials: 'omit', signal });
    // A redirect turns the POST into a GET, whose 200 says nothing about the report.
    if (response.url !== '' && new URL(response.url).href !== new URL(endpoint).href) return 'unreachable';
    if (response.ok) return 'sent';
    return response.status >= 500 || BUSY_STATUSES.includes(response.status) ? 'unreachable' : 'refused';
  }

  return async (report, signal) => {
    // React Native's AbortSignal has neither `timeout` nor `any`.
    const request = new AbortController();
    const stop = (): void => request.abort();
    const timer = setTimeout(stop, report.audioUri === null ? TEXT_TIMEOUT_MS : AUDIO_TIMEOUT_MS);
    signal.addEventListener('abort', stop);
    try {
      return await post(report, request.signal);
    } catch {
      return 'unreachable';
    } finally {
      clearTimeout(timer);
    }
  };
}
