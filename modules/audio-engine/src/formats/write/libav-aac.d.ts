/** The WebAssembly module inside @mediabunny/aac-encoder. scripts/build-engine-page.ts resolves the name. */
declare module 'libav-aac' {
  export interface Libav {
    HEAPU8: Uint8Array;
    _init_encoder(channels: number, sampleRate: number, bitRate: number): number;
    _get_encoder_frame_size(encoder: number): number;
    _get_encode_input_ptr(encoder: number, bytes: number): number;
    _send_frame(encoder: number, startFrame: bigint): number;
    /** The packet's size, 0 when there is none yet, or a negative error. */
    _receive_packet(encoder: number): number;
    _get_encoded_data(encoder: number): number;
    _close_encoder(encoder: number): void;
  }

  export default function loadLibav(): Promise<Libav>;
}
