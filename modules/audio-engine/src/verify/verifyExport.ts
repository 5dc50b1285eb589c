import { judge, judgeUnreadable } from './judge';
import type { AudioEngine, JobOptions } from '../model/engine';
import { EngineError, type EngineErrorCode } from '../model/errors';
import type { Verification, VerifyRequest } from '../model/export';

/** These say that the bytes are wrong. Any other failure says nothing about the file, and gives no verdict. */
const UNREADABLE: EngineErrorCode[] = [
  'unsupported-format',
  'too-many-channels',
  'too-large',
  'too-long',
  'empty',
  'damaged',
];

/** Reopens a written file through the import decoder, and judges what it measures. */
export async function verifyExport(
  engine: AudioEngine,
  file: string,
  request: VerifyRequest,
  options?: JobOptions,
): Promise<Verification> {
  try {
    return judge(await engine.measure(file, { against: request.sourceFile }, options), request);
  } catch (error) {
    if (error instanceof EngineError && UNREADABLE.includes(error.code)) return judgeUnreadable(error.message, request);
    throw error;
  }
}
