import { judge, judgeUnreadable } from './judge';
import { nothingToClean } from '../faults/table';
import type { TrackReport } from '../model/analysis';
import type { AudioEngine, JobOptions } from '../model/engine';
import { isRefusal } from '../model/errors';
import type { EncodeRequest, EncodeResult, Measurement, Verification, VerifyRequest } from '../model/export';

export interface VerifiedExport {
  encoded: EncodeResult;
  /** What the file was held to. */
  expected: VerifyRequest;
  verification: Verification;
  /** The exported file, analyzed as its source was, where `analyzes` asked for it. */
  after?: TrackReport;
}

async function readBack(
  engine: AudioEngine,
  file: string,
  request: VerifyRequest,
  options?: JobOptions,
  taken?: Measurement,
): Promise<Pick<VerifiedExport, 'verification' | 'after'>> {
  const { sourceFile: against, content, before } = request;
  try {
    const measurement = taken ?? (await engine.measure(file, { against, content, before }, options));
    return { verification: judge(measurement, request), after: measurement.after };
  } catch (error) {
    // Any other failure says nothing about the file, and gives no verdict.
    if (isRefusal(error)) return { verification: judgeUnreadable(error.message, request) };
    throw error;
  }
}

/** Reopens a written file through the import decoder, and judges what it measures. */
export async function verifyExport(
  engine: AudioEngine,
  file: string,
  request: VerifyRequest,
  options?: JobOptions,
): Promise<Verification> {
  return (await readBack(engine, file, request, options)).verification;
}

/** Masters `sourceFile` into `request.output`, and verifies that. If verifying rejects, the output is still there. */
export async function exportAndVerify(
  engine: AudioEngine,
  sourceFile: string,
  request: EncodeRequest,
  { analyzes, ...options }: JobOptions & { analyzes?: boolean } = {},
): Promise<VerifiedExport> {
  const { profile, controls, metadata, output } = request;
  const { source, content } = profile;
  const { ceilingDbtp, targetLufs } = controls;
  const measures = { content, before: analyzes ? profile : undefined };
  const { measurement, ...encoded } = await engine.encode(sourceFile, { ...request, measures }, options);
  const known = { source, ...measures, isLeftQuiet: nothingToClean(profile) !== null };
  const expected = { sourceFile, ...known, plan: encoded.plan, ceilingDbtp, targetLufs, metadata };
  return { encoded, expected, ...(await readBack(engine, output, expected, options, measurement)) };
}
