// The independent meter: every figure here comes from ffmpeg, none from our engine.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const run = promisify(execFile);
const LIMITS = { maxBuffer: 2 ** 31 - 1 };

/** Runs ffmpeg quietly, overwriting its output, and gives what it wrote to standard output. */
export async function ffmpeg(...args: string[]): Promise<Buffer> {
  const { stdout } = await run('ffmpeg', ['-nostdin', '-v', 'error', '-y', ...args], { ...LIMITS, encoding: 'buffer' });
  return stdout;
}

export interface MeterReading {
  lufs: number;
  loudnessRangeLu: number;
  truePeakDbtp: number;
}

/** The last frame's metadata, which has more digits than `ebur128`'s summary. */
async function lastReadings(file: string, filters: string): Promise<(key: string) => number[]> {
  const output = await ffmpeg(
    '-i',
    file,
    '-vn',
    '-af',
    `${filters}:metadata=1,ametadata=print:file=-`,
    '-f',
    'null',
    '-',
  );
  const text = output.toString();
  const frame = text.slice(text.lastIndexOf('frame:', text.lastIndexOf('r128.I=')));
  return (key) => [...frame.matchAll(new RegExp(`r128\\.${key}=(\\S+)`, 'g'))].map((match) => Number(match[1]));
}

export async function meter(file: string): Promise<MeterReading> {
  // Only whole 100 ms frames carry metadata, so the peak pass is padded to take in the file's last samples.
  const [loudness, peaks] = await Promise.all([
    lastReadings(file, 'ebur128=peak=none'),
    lastReadings(file, 'apad=pad_dur=0.2,ebur128=peak=true'),
  ]);
  return {
    lufs: loudness('I')[0],
    loudnessRangeLu: loudness('LRA')[0],
    truePeakDbtp: 20 * Math.log10(Math.max(...peaks('true_peaks_ch\\d'))),
  };
}

export interface Probe {
  codec: string;
  sampleRate: number;
  channels: number;
  /** Keys in lower case. */
  tags: Record<string, string>;
}

interface ProbeJson {
  streams: { codec_name: string; sample_rate: string; channels: number }[];
  format: { tags?: Record<string, string> };
}

export async function ffprobe(file: string): Promise<Probe> {
  const args = ['-v', 'error', '-select_streams', 'a:0', '-show_streams', '-show_format', '-of', 'json', file];
  const {
    streams: [stream],
    format,
  } = JSON.parse((await run('ffprobe', args, LIMITS)).stdout) as ProbeJson;
  return {
    codec: stream.codec_name,
    sampleRate: Number(stream.sample_rate),
    channels: stream.channels,
    tags: Object.fromEntries(Object.entries(format.tags ?? {}).map(([key, value]) => [key.toLowerCase(), value])),
  };
}

export interface Decoded {
  sampleRate: number;
  channels: Float32Array[];
}

/** Decodes a whole file, through `filters` if given. They must keep its rate and channel count. */
export async function decode(file: string, filters = 'anull'): Promise<Decoded> {
  const [{ sampleRate, channels: count }, bytes] = await Promise.all([
    ffprobe(file),
    ffmpeg('-i', file, '-vn', '-af', `aformat=flt,${filters}`, '-f', 'f32le', '-'),
  ]);
  const interleaved = new Float32Array(new Uint8Array(bytes).buffer);
  const channels = Array.from({ length: count }, (_, channel) => {
    const samples = new Float32Array(interleaved.length / count);
    for (let at = 0; at < samples.length; at++) samples[at] = interleaved[at * count + channel];
    return samples;
  });
  return { sampleRate, channels };
}
