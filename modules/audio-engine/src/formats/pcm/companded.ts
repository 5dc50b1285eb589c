// G.711: each byte is a sign, a three-bit exponent and a four-bit mantissa.
import { packedBuffers, type PackedCodec } from './packedStream';

function expandMuLaw(byte: number): number {
  const code = ~byte;
  const size = ((((code & 15) << 3) + 132) << ((code >> 4) & 7)) - 132;
  return code & 0x80 ? -size : size;
}

function expandALaw(byte: number): number {
  const code = byte ^ 0x55;
  const exponent = (code >> 4) & 7;
  const mantissa = ((code & 15) << 4) + 8;
  const size = exponent === 0 ? mantissa : (mantissa + 256) << (exponent - 1);
  return code & 0x80 ? size : -size;
}

export function compandedCodec(law: 'mulaw' | 'alaw', channels: number): PackedCodec {
  const expand = law === 'mulaw' ? expandMuLaw : expandALaw;
  const levels = new Float32Array(256).map((_, byte) => expand(byte) / 32768);
  return {
    name: `pcm-${law}`,
    unitBytes: channels,
    unitFrames: 1,
    createDecoder(mostFrames) {
      const { input, output } = packedBuffers(this, channels, mostFrames);
      const decode = (frames: number): void =>
        output.forEach((samples, channel) => {
          for (let at = 0; at < frames; at++) samples[at] = levels[input[at * channels + channel]];
        });
      return { input, output, decode };
    },
  };
}
