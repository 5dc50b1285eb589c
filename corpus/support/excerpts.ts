// Parts of recordings, decoded without the rest.
import { ffmpeg, type Decoded } from './ffmpeg';

/** The first `seconds`, mixed to one channel. */
export async function monoAt(file: string, sampleRate: number, seconds = 40): Promise<Decoded> {
  const bytes = await ffmpeg(
    '-t',
    `${seconds}`,
    '-i',
    file,
    '-vn',
    '-ac',
    '1',
    '-ar',
    `${sampleRate}`,
    '-f',
    'f32le',
    '-',
  );
  return { sampleRate, channels: [new Float32Array(new Uint8Array(bytes).buffer)] };
}
