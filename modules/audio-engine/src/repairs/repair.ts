import type { Track } from '../formats/track';
import type { MasterRequest } from '../model/render';

/**
 * The track with one kind of fault mended, at the same rate, length, timing and channel count. It works as its blocks
 * are asked for. Its `key` is the input's plus whatever of the request changes the audio.
 */
export type Repair = (input: Track, request: MasterRequest) => Track;
