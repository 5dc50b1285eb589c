import {
  correctedAllowance,
  FIRST_AAC_ALLOWANCE,
  firstAllowance,
  NO_ALLOWANCE,
  type CodecAllowance,
} from './aacAllowance';
import { planExport } from './plan';
import type { AacDecoding } from '../formats/aac/aacDecoding';
import { LONG_MS, type Track } from '../formats/track';
import type { AudioSpec } from '../formats/write/audioSpec';
import { writeAudio } from '../formats/write/writeAudio';
import type { Job } from '../job';
import { EngineError } from '../model/errors';
import { EXPORT_FORMATS, type EncodeRequest, type EncodeResult } from '../model/export';
import type { FilePorts } from '../ports';
import { meterAac } from './meterAac';
import { solveMaster, type Master } from '../wash/master';
import { reported } from '../wash/reported';

export interface EnginePorts {
  files: FilePorts;
  aac: AacDecoding;
}

/** Discards an M4A whose decoded levels are off. */
class Miss extends Error {
  constructor(readonly nextAllowance: CodecAllowance) {
    super('The encoded file missed its levels.');
  }
}

/** Masters a track at the output's rate and writes it. An M4A is kept only once its decoded levels are known. */
export async function encodeTrack(
  track: Track,
  request: EncodeRequest,
  { files, aac }: EnginePorts,
  job: Job,
): Promise<EncodeResult> {
  const plan = planExport(request.profile.source, request);
  if (plan.refusal) throw new EngineError('too-large', plan.refusal);
  const { format, sampleRate, channels } = plan;

  const { profile, controls } = request;
  const solveWith = ({ extraLu, extraHeadroomDb }: CodecAllowance): Promise<Master> => {
    const aimed = { ...request, controls: { ...controls, targetLufs: controls.targetLufs + extraLu } };
    return solveMaster(track, aimed, { sampleRate, channels, extraHeadroomDb }, job);
  };
  const isLossy = EXPORT_FORMATS[format].sampleBytes === null;
  const isLong = profile.source.durationMs > LONG_MS;
  const usual = isLossy ? FIRST_AAC_ALLOWANCE : NO_ALLOWANCE;
  const usualMaster = await solveWith(usual);
  let allowance = isLossy ? firstAllowance(usualMaster.figures) : usual;
  for (let encodes = 1; ; encodes++) {
    const master = allowance === usual ? usualMaster : await solveWith(allowance);
    let { lufs, truePeakDbtp } = master.figures;
    const readBack: AudioSpec['readBack'] = async (description, packets) => {
      const decoded = await meterAac(aac, description, packets);
      await job.checkpoint({ stage: 'encoding', fraction: 1 });
      const attempt = {
        number: encodes,
        allowance,
        master: master.figures,
        decoded,
        durationMs: profile.source.durationMs,
      };
      const nextAllowance = correctedAllowance(attempt, controls.ceilingDbtp);
      if (nextAllowance) throw new Miss(nextAllowance);
      ({ lufs, truePeakDbtp } = decoded);
    };
    try {
      const spec = { format, sampleRate, channels, isLong, metadata: request.metadata, cover: track.cover, readBack };
      await writeAudio(files, request.output, spec, reported(master.blocks(), plan.frames, job, { stage: 'encoding' }));
      return { ...master.figures, lufs, truePeakDbtp, plan, encodes };
    } catch (error) {
      if (!(error instanceof Miss)) throw error;
      allowance = error.nextAllowance;
    }
  }
}
