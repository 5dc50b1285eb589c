import { OpusDecoder } from 'opus-decoder';

import { dbToGain } from '../../dsp/level';
import { sum } from '../../dsp/statistics';
import type { Piece } from '../audioStream';
import { viewOf } from '../bytes';
import type { PacketCodec } from '../packets';
import { partOf } from '../pieces';

const OPUS_RATE = 48_000;
/** The decoder's predicted band levels settle by a few dB in each packet. */
const LEAD_IN_FRAMES = OPUS_RATE / 2;
const MOST_PACKET_FRAMES = 5760;
/** For each channel, which is what the library has room for. */
const MOST_PACKET_BYTES = 3840;

/** From the table-of-contents byte (RFC 6716, section 3.1). */
function framesIn([toc = 3, count = 0]: Uint8Array): number {
  const config = toc >> 3;
  const each =
    config < 12 ? [480, 960, 1920, 2880][config & 3] : config < 16 ? 480 << (config & 1) : 120 << (config & 3);
  const frames = each * [1, 2, 2, count & 63][toc & 3];
  return frames <= MOST_PACKET_FRAMES ? frames : 0;
}

/** `head` is the stream's identification header (RFC 7845, section 5.1). */
export function opusCodec(head: Uint8Array): PacketCodec {
  const channels = head[9];
  const gain = dbToGain(viewOf(head).getInt16(16, true) / 256);
  const mapping = head[18] > 0 && {
    streamCount: head[19],
    coupledStreamCount: head[20],
    channelMappingTable: [...head.subarray(21, 21 + channels)],
  };

  async function* decode(batches: AsyncIterable<Uint8Array[]>): AsyncIterable<Piece> {
    const decoder = new OpusDecoder({ channels, ...mapping });
    await decoder.ready;
    try {
      for await (const batch of batches) {
        const block = Array.from({ length: channels }, () => new Float32Array(sum(batch.map(framesIn))));
        let start = 0;
        let end = 0;
        for (const packet of batch) {
          const frames = framesIn(packet);
          const decoded = packet.length <= channels * MOST_PACKET_BYTES ? decoder.decodeFrame(packet) : null;
          if (decoded?.samplesDecoded === frames) {
            decoded.channelData.forEach((samples, channel) =>
              block[channel].set(gain === 1 ? samples : samples.map((sample) => gain * sample), end),
            );
          } else {
            yield partOf(block, start, end);
            yield { frames, isDamage: true };
            start = end + frames;
          }
          end += frames;
        }
        yield partOf(block, start, end);
      }
    } finally {
      decoder.free();
    }
  }

  const delayFrames = viewOf(head).getUint16(10, true);
  return {
    codec: 'opus',
    sampleRate: OPUS_RATE,
    channels,
    leadInFrames: LEAD_IN_FRAMES,
    delayFrames,
    framesIn,
    decode,
  };
}
