import type { EngineErrorCode } from 'audio-engine';

export type ShortcutErrorCode =
  EngineErrorCode | 'bad-link' | 'no-folder' | 'not-found' | 'verification-failed' | 'failed';

/** Its code and message go back to whoever sent the link, so they hold no path and nothing of the Library. */
export class ShortcutError extends Error {
  override readonly name = 'ShortcutError';

  constructor(
    readonly code: ShortcutErrorCode,
    message: string,
  ) {
    super(message);
  }
}
