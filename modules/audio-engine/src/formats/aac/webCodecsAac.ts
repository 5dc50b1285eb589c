import type { AacConfig } from './aacConfig';
import type { Block } from '../../ports';

export function webCodecsConfig({ description, hasSbr, sampleRate, channels }: AacConfig): AudioDecoderConfig {
  return { codec: hasSbr ? 'mp4a.40.5' : 'mp4a.40.2', description, sampleRate, numberOfChannels: channels };
}

function gather(outputs: AudioData[], { sampleRate, channels }: AacConfig): Block {
  const frames = outputs.reduce((sum, output) => sum + output.numberOfFrames, 0);
  const block = Array.from({ length: channels }, () => new Float32Array(frames));
  let at = 0;
  for (const output of outputs) {
    if (output.sampleRate !== sampleRate) throw new Error('The AAC stream is not at the rate that it states.');
    block.forEach((samples, channel) => {
      const planeIndex = Math.min(channel, output.numberOfChannels - 1);
      output.copyTo(samples.subarray(at), { planeIndex, format: 'f32-planar' });
    });
    at += output.numberOfFrames;
  }
  return block;
}

export async function webCodecsAac(config: AacConfig, packets: Uint8Array[]): Promise<Block> {
  const outputs: AudioData[] = [];
  // An error also rejects the flush.
  const decoder = new AudioDecoder({ output: (output) => outputs.push(output), error: () => {} });
  try {
    decoder.configure(webCodecsConfig(config));
    packets.forEach((data, at) => {
      const timestamp = Math.round((1e6 * at * config.packetFrames) / config.sampleRate);
      decoder.decode(new EncodedAudioChunk({ type: 'key', timestamp, data }));
    });
    await decoder.flush();
    return gather(outputs, config);
  } finally {
    outputs.forEach((output) => output.close());
    if (decoder.state !== 'closed') decoder.close();
  }
}
