import { gainToDb } from '../dsp/level';
import { TruePeakMeter } from '../dsp/truePeak';
import { BATCH_PACKETS, decodeAac, parseAacConfig } from '../formats/aac/aacConfig';
import type { AacDecoding } from '../formats/aac/aacDecoding';
import { EngineError } from '../model/errors';

/** The true peak that a player will get from these packets, in dBTP. It includes the priming and the padding. */
export async function aacPeakDb(
  aac: AacDecoding,
  description: Uint8Array,
  packets: AsyncIterable<Uint8Array>,
): Promise<number> {
  async function* batches(): AsyncGenerator<Uint8Array[]> {
    const batch: Uint8Array[] = [];
    for await (const packet of packets) if (batch.push(packet) === BATCH_PACKETS) yield batch.splice(0);
    if (batch.length > 0) yield batch;
  }

  const config = parseAacConfig(description, [], 0);
  const meter = new TruePeakMeter(config.sampleRate, config.channels);
  try {
    for await (const block of decodeAac(aac, config, batches())) meter.push(block);
  } catch (cause) {
    if (cause instanceof EngineError) throw cause;
    throw new EngineError('write-failed', 'This device could not check the M4A. Try again, or choose WAV.', { cause });
  }
  return gainToDb(meter.finish());
}
