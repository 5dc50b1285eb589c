import { EncodedPacketSink, type EncodedPacket, type InputAudioTrack } from 'mediabunny';

import { sum } from '../../dsp/statistics';
import { SAMPLE_PACKETS } from '../aac/aacConfig';
import type { AacDecoding } from '../aac/aacDecoding';
import type { MixedPart } from '../mix';
import { decodeRange } from '../packets';
import { rangesAfter } from '../pieces';
import { cutBeforeAudio, noAudio, tooManyChannels } from '../refusals';
import { boxAt } from './boxes';
import { packetRuns } from './packetRuns';
import { readEdits, readPacketIndex, type Movie } from './timeline';
import { trackCodec } from './trackCodec';

async function firstPacketsOf(sink: EncodedPacketSink, count: number): Promise<EncodedPacket[]> {
  const packets: EncodedPacket[] = [];
  let packet = await sink.getFirstPacket();
  while (packet && packets.push(packet) < count) packet = await sink.getNextPacket(packet);
  return packets;
}

/** Apps on Android often write the codec's configuration as if it were the first packet. */
async function isConfiguration({ data }: EncodedPacket, track: InputAudioTrack): Promise<boolean> {
  const description = (await track.getDecoderConfig())?.description as Uint8Array | undefined;
  return data.length === description?.length && data.every((byte, at) => byte === description[at]);
}

/** One sound track as its edits play it. It rejects with the reason why the track cannot be read. */
export async function openSoundTrack(
  movie: Movie,
  trak: Uint8Array,
  track: InputAudioTrack,
  aac: AacDecoding,
): Promise<MixedPart> {
  const sink = new EncodedPacketSink(track);
  const index = readPacketIndex(trak);
  // A packet of PCM is a whole chunk, and tells nothing about the codec.
  const isPcm = /^pcm|law$/.test((await track.getCodec()) ?? '');
  const packets = await firstPacketsOf(sink, isPcm ? 1 : SAMPLE_PACKETS);
  const last = await sink.getPacket(Infinity, { metadataOnly: true });
  if (!last || packets.length === 0) throw index.seconds > 0 || movie.isFragmented ? cutBeforeAudio() : noAudio();
  const [first] = packets;
  const firstSound = packets.length > 1 && (await isConfiguration(first, track)) ? packets[1] : first;
  // FAAC gives its first packet the time of the second, which leaves it no duration.
  const mediaStart = first.timestamp - (first.duration === 0 ? (index.packetSeconds ?? 0) : 0);
  const soundStart = firstSound === first ? mediaStart : firstSound.timestamp;
  const seconds = last.timestamp + last.duration - mediaStart;

  const firstPackets = packets.slice(packets.indexOf(firstSound)).map(({ data }) => data);
  const stsd = boxAt(trak, 'mdia/minf/stbl/stsd');
  const codec = await trackCodec({ track, stsd, firstPackets, seconds }, aac);
  const { sampleRate, channels } = codec;
  if (channels > 2) throw tooManyChannels(channels);
  const toFrames = (time: number): number => Math.round(time * sampleRate);
  const mediaFrames = toFrames(seconds);

  const packetFrames = (index.packetSeconds ?? NaN) * sampleRate;
  const lastsAsStated = ({ data }: EncodedPacket): boolean => Math.abs(codec.framesIn(data) - packetFrames) < 1e-6;
  const isSteady = !movie.isFragmented && (isPcm || packets.some(lastsAsStated));
  const skippedFrames = toFrames(soundStart - mediaStart);
  const runsFrom = packetRuns({ sink, codec, first: firstSound, start: soundStart, isSteady });

  const statedFrames = Math.max(mediaFrames, toFrames(index.seconds));
  const edits = readEdits(movie, trak, codec, statedFrames).map((edit) => {
    const shifted = (frame: number): number => Math.max(0, frame - skippedFrames);
    return edit.isPause ? edit : { start: shifted(edit.start), end: shifted(edit.end) };
  });
  const delayFrames = edits[0].isPause ? edits.splice(0, 1)[0].end : 0;
  const soundFrames = mediaFrames - skippedFrames;
  return {
    codec: codec.codec,
    sampleRate,
    channels,
    frames: sum(
      edits.map(({ start, end, isPause }) => Math.max(0, (isPause ? end : Math.min(end, soundFrames)) - start)),
    ),
    isEstimate: !isSteady,
    audioBytes: index.bytes,
    losses: { isCutShort: mediaFrames < statedFrames - 1 || index.isBroken },
    delaySeconds: delayFrames / sampleRate,
    async *decode(from) {
      for (const edit of rangesAfter(edits, from)) {
        if (edit.isPause) yield { frames: edit.end - edit.start, isDamage: false };
        else yield* decodeRange(codec, runsFrom, edit);
      }
    },
  };
}
