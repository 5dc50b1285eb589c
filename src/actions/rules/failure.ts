import { EngineError } from 'audio-engine';

/** A sentence for the user. Only our own errors are worded for them. */
export function explainFailure(error: unknown): string {
  return error instanceof EngineError ? error.message : 'Something unexpected went wrong. Try again.';
}
