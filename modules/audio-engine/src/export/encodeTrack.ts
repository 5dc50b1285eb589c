import type { AacDecoding } from '../formats/aac/aacDecoding';
import type { Track } from '../formats/track';
import type { AudioSpec } from '../formats/write/audioSpec';
import { writeAudio } from '../formats/write/writeAudio';
import type { Job } from '../job';
import { EngineError } from '../model/errors';
import type { EncodeRequest, EncodeResult } from '../model/export';
import type { FilePorts } from '../ports';
import { solveMaster } from '../wash/master';
import { reported } from '../wash/reported';
import { FIRST_HEADROOM_DB, highestPeakDb, MAX_ENCODES, nextHeadroomDb } from './aacCeiling';
import { aacPeakDb } from './aacPeak';
import { planExport } from './plan';

export interface EnginePorts {
  files: FilePorts;
  aac: AacDecoding;
}

/** Discards an M4A whose decoded peak is over the ceiling. */
class Overshoot extends Error {
  constructor(readonly decodedDb: number) {
    super('The encoded peak is over the ceiling.');
  }
}

/** Masters a track at the output's rate and writes it. An M4A is kept only once its decoded peak is known. */
export async function encodeTrack(
  track: Track,
  request: EncodeRequest,
  { files, aac }: EnginePorts,
  job: Job,
): Promise<EncodeResult> {
  const plan = planExport(request.profile.source, request);
  if (plan.refusal) throw new EngineError('too-large', plan.refusal);
  const { format, sampleRate, channels } = plan;

  let extraHeadroomDb = format === 'm4a' ? FIRST_HEADROOM_DB : 0;
  for (let encodes = 1; ; encodes++) {
    const master = await solveMaster(track, request, { sampleRate, channels, extraHeadroomDb }, job);
    const readBack: AudioSpec['readBack'] = async (description, packets) => {
      const decodedDb = await aacPeakDb(aac, description, packets);
      await job.checkpoint({ stage: 'encoding', fraction: 1 });
      // The last attempt stands whatever its peak, and its verification says so.
      if (decodedDb > highestPeakDb(request.controls.ceilingDbtp) && encodes < MAX_ENCODES) {
        throw new Overshoot(decodedDb);
      }
    };
    try {
      const spec = { format, sampleRate, channels, metadata: request.metadata, readBack };
      await writeAudio(files, request.output, spec, reported(master.blocks(), plan.frames, job, { stage: 'encoding' }));
      return { ...master.figures, plan, encodes };
    } catch (error) {
      if (!(error instanceof Overshoot)) throw error;
      const masterDb = master.figures.truePeakDbtp ?? error.decodedDb;
      extraHeadroomDb = nextHeadroomDb({ number: encodes, masterDb, decodedDb: error.decodedDb });
    }
  }
}
