// FFmpeg's AAC encoder, as @mediabunny/aac-encoder builds it. The package's own interface takes no encoder options.
import loadLibav, { type Libav } from 'libav-aac';

import { AAC_BIT_RATE } from '../../model/export';

/**
 * The defaults suit low bit rates. Noise substitution leaves each player to invent whole drum hits, so no reading of
 * the file would hold for the next decoder. At 256 kbps the fast coder is also the closer one to the master.
 */
const OPTIONS: Record<string, number> = { aac_pns: 0, aac_is: 0, aac_coder: 1 };

/** Byte offsets in libavcodec's and libavutil's public structs, on wasm32. */
const LAYOUT = { privateData: 24, optionTable: 8, optionSize: 48, optionDefault: 16 };

/** The build leaves out `av_opt_set`, so the defaults are changed in the encoder's option table. */
function setDefaults(libav: Libav): void {
  const probe = libav._init_encoder(1, 48_000, AAC_BIT_RATE);
  const heap = new DataView(libav.HEAPU8.buffer);
  const pointerAt = (address: number): number => heap.getUint32(address, true);
  const textAt = (address: number): string =>
    String.fromCharCode(...libav.HEAPU8.subarray(address, libav.HEAPU8.indexOf(0, address)));

  const encoderClass = pointerAt(pointerAt(pointerAt(probe) + LAYOUT.privateData));
  const options = new Map<string, number>();
  for (let option = pointerAt(encoderClass + LAYOUT.optionTable); pointerAt(option); option += LAYOUT.optionSize) {
    options.set(textAt(pointerAt(option)), option);
  }
  for (const [name, value] of Object.entries(OPTIONS)) {
    const option = options.get(name);
    if (!option) throw new Error(`libavcodec has no option ${name}.`);
    heap.setBigInt64(option + LAYOUT.optionDefault, BigInt(value), true);
  }
  libav._close_encoder(probe);
}

/** Takes a whole number of packets' worth of interleaved samples, and gives the packets that are ready. */
export type EncodeSamples = (samples: Float32Array) => Uint8Array[];

export async function openLibavAac(sampleRate: number, channels: number): Promise<EncodeSamples> {
  const libav = await loadLibav();
  setDefaults(libav);
  const encoder = libav._init_encoder(channels, sampleRate, AAC_BIT_RATE);
  if (!encoder) throw new Error(`libavcodec cannot encode ${channels} channels at ${sampleRate} Hz.`);
  const packetFrames = libav._get_encoder_frame_size(encoder);
  const length = packetFrames * channels;
  const input = libav._get_encode_input_ptr(encoder, length * Float32Array.BYTES_PER_ELEMENT);
  const checked = (status: number): number => {
    if (status < 0) throw new Error(`libavcodec failed with ${status}.`);
    return status;
  };

  let framesFed = 0;
  return (samples) => {
    const packets: Uint8Array[] = [];
    for (let at = 0; at < samples.length; at += length, framesFed += packetFrames) {
      new Float32Array(libav.HEAPU8.buffer, input, length).set(samples.subarray(at, at + length));
      checked(libav._send_frame(encoder, BigInt(framesFed)));
      for (let size; (size = checked(libav._receive_packet(encoder))) > 0;) {
        const data = libav._get_encoded_data(encoder);
        packets.push(libav.HEAPU8.slice(data, data + size));
      }
    }
    return packets;
  };
}
