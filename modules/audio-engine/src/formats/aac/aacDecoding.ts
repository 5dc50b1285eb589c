import type { AacConfig } from './aacConfig';
import type { Block } from '../../ports';

/**
 * A host's AAC decoder. It turns batches of raw packets into blocks of any length at `config.sampleRate`, with
 * `config.packetFrames` frames for each packet and nothing trimmed. It throws on a packet that it cannot decode.
 */
export type AacDecoding = (config: AacConfig, batches: AsyncIterable<Uint8Array[]>) => AsyncIterable<Block>;

/** Decodes a short ADTS file with `decodeAudioData`, which exists only on a page's main thread. */
export type PageDecoding = (adts: Uint8Array, sampleRate: number) => Promise<Float32Array[]>;

/** Decoders differ on whether mono comes out as one channel or as two of the same. */
export async function* decodeAac(
  aac: AacDecoding,
  config: AacConfig,
  batches: AsyncIterable<Uint8Array[]>,
): AsyncIterable<Block> {
  for await (const [left, right = left] of aac(config, batches)) yield config.channels === 1 ? [left] : [left, right];
}
