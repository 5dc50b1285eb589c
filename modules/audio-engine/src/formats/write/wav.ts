import type { AudioSpec } from './audioSpec';
import { chunk, bytesOf, littleEndian, padding } from './riff';
import { wavTagChunks } from './wavTags';
import * as binary from '../../../generated/kernels/packPcm';
import { kernelFactory } from '../../dsp/kernel';
import { EngineError } from '../../model/errors';
import { MAX_WAV_BYTES } from '../../model/export';
import { MAX_BLOCK_FRAMES, type Block, type ByteSink } from '../../ports';

const HEADER_BYTES = 44;
const PLAIN_PCM = 1;
const WRITE_BYTES = 2 ** 20;

type Pack = (frames: number, channels: number) => void;
const createKernel = kernelFactory<
  Record<'LEFT' | 'RIGHT' | 'PACKED', WebAssembly.Global> & Record<'pack16' | 'pack24', Pack>
>(binary);

/** Turns a block into interleaved PCM, which is valid until the next call. */
function createPacker(sampleBytes: number): (block: Block) => Uint8Array {
  const { memory, LEFT, RIGHT, PACKED, pack16, pack24 } = createKernel();
  const planes = [LEFT, RIGHT].map(({ value }) => new Float32Array(memory.buffer, value, MAX_BLOCK_FRAMES));
  const pack = sampleBytes === 2 ? pack16 : pack24;
  return (block) => {
    block.forEach((samples, channel) => planes[channel].set(samples));
    pack(block[0].length, block.length);
    return new Uint8Array(memory.buffer, PACKED.value, block[0].length * block.length * sampleBytes);
  };
}

function header({ sampleRate, channels }: AudioSpec, sampleBytes: number, dataBytes: number, rest: number): Uint8Array {
  const frameBytes = channels * sampleBytes;
  const format = chunk(
    'fmt ',
    littleEndian(PLAIN_PCM, 2),
    littleEndian(channels, 2),
    littleEndian(sampleRate, 4),
    littleEndian(sampleRate * frameBytes, 4),
    littleEndian(frameBytes, 2),
    littleEndian(8 * sampleBytes, 2),
  );
  const riffBytes = HEADER_BYTES - 8 + dataBytes + rest;
  return bytesOf('RIFF', littleEndian(riffBytes, 4), 'WAVE', format, 'data', littleEndian(dataBytes, 4));
}

/** Tags follow the audio, so that a simple reader finds its samples after the usual 44 bytes. */
export async function writeWav(
  sink: ByteSink,
  spec: AudioSpec,
  sampleBytes: number,
  blocks: AsyncIterable<Block>,
): Promise<void> {
  const pack = createPacker(sampleBytes);
  // One buffer fills while the other is on its way out.
  let [filling, leaving] = [new Uint8Array(WRITE_BYTES), new Uint8Array(WRITE_BYTES)];
  let writing = Promise.resolve();
  let filled = HEADER_BYTES;
  let dataBytes = 0;
  try {
    for await (const block of blocks) {
      const pcm = pack(block);
      if (filled + pcm.length > WRITE_BYTES) {
        await writing;
        [filling, leaving] = [leaving, filling];
        writing = sink.write(leaving.subarray(0, filled));
        // A failure surfaces at the next await.
        writing.catch(() => {});
        filled = 0;
      }
      filling.set(pcm, filled);
      filled += pcm.length;
      dataBytes += pcm.length;
      if (dataBytes > MAX_WAV_BYTES) throw new EngineError('too-large', 'This track is too long for a WAV file.');
    }
  } finally {
    await writing;
  }
  const rest = bytesOf(padding(dataBytes), spec.metadata ? wavTagChunks(spec.metadata, spec.cover) : []);
  await sink.write(bytesOf(filling.subarray(0, filled), rest));
  await sink.write(header(spec, sampleBytes, dataBytes, rest.length), 0);
}
