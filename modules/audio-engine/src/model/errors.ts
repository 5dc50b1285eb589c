/** These say that a file's bytes are wrong for the app, so that trying again cannot work. */
const REFUSALS = ['unsupported-format', 'too-many-channels', 'too-large', 'too-long', 'empty', 'damaged'] as const;

export type EngineErrorCode =
  (typeof REFUSALS)[number] | 'read-failed' | 'write-failed' | 'no-space' | 'cancelled' | 'engine-unavailable';

/** A failure with a known cause. Its message is a sentence for the user, and names no file. */
export class EngineError extends Error {
  override readonly name = 'EngineError';

  constructor(
    readonly code: EngineErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function cancellation(): EngineError {
  return new EngineError('cancelled', 'Cancelled.');
}

export function isCancellation(error: unknown): boolean {
  return error instanceof EngineError && error.code === 'cancelled';
}

/** The same call on the same file would fail again. */
export function isRefusal(error: unknown): error is EngineError {
  return error instanceof EngineError && REFUSALS.some((code) => code === error.code);
}

export function readFailure(cause?: unknown): EngineError {
  return new EngineError('read-failed', 'The file could not be read.', { cause });
}

export function writeFailure(cause?: unknown): EngineError {
  return new EngineError('write-failed', 'The file could not be saved.', { cause });
}

export function noSpace(cause?: unknown): EngineError {
  return new EngineError('no-space', 'There is not enough free space. Free some up and try again.', { cause });
}

export function nameTaken(): EngineError {
  return new EngineError('write-failed', 'A file of that name exists already.');
}
