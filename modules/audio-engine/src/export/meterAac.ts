import { finiteOrNull, gainToDb } from '../dsp/level';
import { LoudnessMeter } from '../dsp/loudness';
import { TruePeakMeter } from '../dsp/truePeak';
import { BATCH_PACKETS, decodeAac, parseAacConfig } from '../formats/aac/aacConfig';
import type { AacDecoding } from '../formats/aac/aacDecoding';
import { EngineError } from '../model/errors';
import type { Levels } from './aacAim';

/** The levels that a player will get from these packets. They take in the priming and the padding. */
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
  try {
    for await (const block of decodeAac(aac, config, batches())) {
      truePeak.push(block);
      loudness.push(block);
    }
  } catch (cause) {
    if (cause instanceof EngineError) throw cause;
    throw new EngineError('write-failed', 'This device could not check the M4A. Try again, or choose WAV.', { cause });
  }
  return { truePeakDbtp: finiteOrNull(gainToDb(truePeak.finish())), lufs: loudness.integratedLufs() };
}
