export type EngineErrorCode =
  | 'unsupported-format'
  | 'too-many-channels'
  | 'too-large'
  | 'too-long'
  | 'empty'
  | 'damaged'
  | 'read-failed'
  | 'write-failed'
  | 'no-space'
  | 'cancelled'
  | 'engine-unavailable';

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
