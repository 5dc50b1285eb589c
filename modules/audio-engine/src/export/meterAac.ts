import type { Levels } from './aacAllowance';
import { finiteOrNull, gainToDb } from '../dsp/level';
import { LoudnessMeter } from '../dsp/loudness';
import { TruePeakMeter } from '../dsp/truePeak';
import { parseAacConfig } from '../formats/aac/aacConfig';
import { decodeAac, type AacDecoding } from '../formats/aac/aacDecoding';
import { keepRanges } from '../formats/pieces';
import { EngineError } from '../model/errors';

/** Few, since the encoders wait while this thread decodes. */
const BATCH_PACKETS = 8;

/** The levels that a player will get from these packets. They take in the padding at the end. */
export async function meterAac(
  aac: AacDecoding,
  description: Uint8Array,
  packets: AsyncIterable<Uint8Array>,
): Promise<Levels> {
  async function* batches(): AsyncGenerator<Uint8Array[]> {
    const batch: Uint8Array[] = [];
    for await (const packet of packets) if (batch.push(packet) === BATCH_PACKETS) yield batch.splice(0);
    if (batch.length > 0) yield batch;
  }

  const config = parseAacConfig(description, [], 0);
  const truePeak = new TruePeakMeter(config.sampleRate, config.channels);
  const loudness = new LoudnessMeter(config.sampleRate, config.channels);
  // Without the priming packet, the gating blocks fall where verification's do.
  const afterPriming = [{ start: config.packetFrames, end: Infinity }];
  try {
    for await (const block of keepRanges(decodeAac(aac, config, batches()), afterPriming)) {
      truePeak.push(block);
      loudness.push(block);
    }
  } catch (cause) {
    if (cause instanceof EngineError) throw cause;
    throw new EngineError('write-failed', 'This device could not check the M4A. Try again, or choose WAV.', { cause });
  }
  return { truePeakDbtp: finiteOrNull(gainToDb(truePeak.finish())), lufs: loudness.integratedLufs() };
}
