import { judge, judgeUnreadable } from './judge';
import type { AudioEngine, JobOptions } from '../model/engine';
import { isRefusal } from '../model/errors';
import type { EncodeRequest, EncodeResult, Verification, VerifyRequest } from '../model/export';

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
    // Any other failure says nothing about the file, and gives no verdict.
    if (isRefusal(error)) return judgeUnreadable(error.message, request);
    throw error;
  }
}

export interface VerifiedExport {
  encoded: EncodeResult;
  /** What the file was held to. */
  expected: VerifyRequest;
  verification: Verification;
}

/** Masters `sourceFile` into `request.output`, and verifies that. If verifying rejects, the output is still there. */
export async function exportAndVerify(
  engine: AudioEngine,
  sourceFile: string,
  request: EncodeRequest,
  options?: JobOptions,
): Promise<VerifiedExport> {
  const encoded = await engine.encode(sourceFile, request, options);
  const { profile, controls, metadata, output } = request;
  const { ceilingDbtp, targetLufs } = controls;
  const expected = { sourceFile, source: profile.source, plan: encoded.plan, ceilingDbtp, targetLufs, metadata };
  return { encoded, expected, verification: await verifyExport(engine, output, expected, options) };
}
