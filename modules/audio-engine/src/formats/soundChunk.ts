// The size of a WAV's or AIFF's sound chunk is often wrong: a recorder was stopped before it wrote the last one, a
// program wrote to a pipe, or the header was counted in. So the sound's end is found from what really follows it.
import type { IndexRange, Losses } from './audioStream';
import type { ByteReader } from './byteReader';
import { codeAt } from './bytes';
import { afterPadding, chunksIn, type IffChunk, type IffFile } from './chunks';
import { unreadBytesIn } from './notices';
import { dot } from '../dsp/statistics';
import { packedStream, type PackedCodec } from './pcm/packedStream';

/** A program that writes to a pipe cannot go back, and leaves a size of about 2 or 4 GiB. */
const PLACEHOLDER_SIZE = 0x7f000000;
const SLIP_BYTES = 64;
/** How far from the file's end, or from the sound's stated end, tags are looked for. */
const SEARCH_BYTES = 64 * 1024;
const TRAILING_CHUNKS = /LIST|[iI][dD]3 |cue |bext|iXML|smpl|NAME|AUTH|ANNO|MARK|COMT/g;
/** Another file or sound chunk, joined on. */
const MORE_SOUND = /^\0?(RIFF|RF64|FORM|data|SSND)/;
/** Other data, played as sound, jumps by about this mean square from sample to sample. Loud music stays under it. */
const NOISE_ROUGHNESS = 0.03;
const TRIAL_BYTES = 16 * 1024;

export interface SoundExtent {
  range: IndexRange;
  /** The chunks that follow the sound. */
  trailing: IffChunk[];
  losses: Partial<Losses>;
  isAsStated: boolean;
}

function zeroShare(values: Uint8Array | Float32Array): number {
  return values.filter((value) => value === 0).length / values.length;
}

/** The mean square step between samples, at the start of a range of bytes. */
async function roughness(reader: ByteReader, range: IndexRange, codec: PackedCodec): Promise<number> {
  for await (const [samples] of packedStream(reader, range, codec).decode(0)) {
    if (codec.name.startsWith('pcm-f')) {
      // Other data makes floats that are mostly out of range, and those are read as silence.
      const bytes = await reader.read(range.start, samples.length * codec.unitBytes);
      if (zeroShare(samples) > 2 * zeroShare(bytes) + 0.1) return Infinity;
    }
    const steps = samples.subarray(1).map((sample, at) => sample - samples[at]);
    return dot(steps, steps) / samples.length;
  }
  return 0;
}

/** Whether the bytes from a sound's stated end up to `end` are more of the same. */
async function soundGoesOn(reader: ByteReader, stated: IndexRange, end: number, codec: PackedCodec): Promise<boolean> {
  if (MORE_SOUND.test(codeAt(await reader.read(stated.end, 5), 0, 5))) return false;
  const inUnits = (bytes: number): number => Math.floor(bytes / codec.unitBytes) * codec.unitBytes;
  const join = stated.start + inUnits(stated.end - stated.start);
  const before = await roughness(
    reader,
    { start: Math.max(stated.start, join - inUnits(TRIAL_BYTES)), end: join },
    codec,
  );
  return (await roughness(reader, { start: join, end }, codec)) <= Math.max(NOISE_ROUGHNESS, 2 * before);
}

/** The whole chunks in a row from `start`, and where they end. */
async function chunksFrom(file: IffFile, start: number): Promise<{ chunks: IffChunk[]; end: number }> {
  const chunks: IffChunk[] = [];
  let end = start;
  for await (const chunk of chunksIn(file, start)) {
    if (chunk.start + chunk.size > file.end || MORE_SOUND.test(chunk.id)) break;
    chunks.push(chunk);
    end = chunk.start + chunk.size;
  }
  return { chunks, end };
}

/** Where a row of known chunks that ends the file starts, close before `near`. */
async function findTrailing(file: IffFile, soundStart: number, near: number): Promise<number | undefined> {
  const from = Math.max(soundStart, near - SEARCH_BYTES);
  const text = new TextDecoder('latin1').decode(await file.reader.read(from, near - from + SLIP_BYTES));
  for (const { index } of text.matchAll(TRAILING_CHUNKS)) {
    if ((await chunksFrom(file, from + index)).end >= file.end - 1) return from + index;
  }
  return undefined;
}

/** `codec` is `null` for sound that comes in frames, whose reader tells them from other data by itself. */
export async function findSoundExtent(
  file: IffFile,
  stated: IndexRange,
  codec: PackedCodec | null,
): Promise<SoundExtent> {
  const { reader } = file;
  const { start } = stated;
  const size = stated.end - start;
  const over = stated.end - file.end;
  const following = await chunksFrom(file, await afterPadding(file, { start, size }));
  const unreadBytes = await unreadBytesIn(reader, { start: following.end, end: file.end });
  const asStated = { range: stated, trailing: following.chunks, losses: { unreadBytes }, isAsStated: true };
  if (following.chunks.length > 0 || over === 0) return asStated;

  const tagsStart =
    (over < 0 ? await findTrailing(file, start, stated.end) : undefined) ?? (await findTrailing(file, start, file.end));
  const end = tagsStart ?? file.end;
  if (size > 0 && end > stated.end && tagsStart === undefined) {
    if (unreadBytes === 0 || (codec && !(await soundGoesOn(reader, stated, end, codec)))) return asStated;
  }
  const missing = stated.end - end;
  const countsHeader = missing <= SLIP_BYTES || [missing, over].some((bytes) => bytes === start || bytes === start - 8);
  const isCutShort = !countsHeader && size < PLACEHOLDER_SIZE;
  return {
    range: { start, end },
    trailing: (await chunksFrom(file, end)).chunks,
    losses: { isCutShort },
    isAsStated: false,
  };
}
