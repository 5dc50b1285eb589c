// Files that ffmpeg makes from a synthetic signal, one for each way in which audio is packed.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { seededRandom } from 'audio-engine/dsp/random';

import { ffmpeg } from '../support/ffmpeg';
import { scratchFolder } from '../support/recordings';

const folder = scratchFolder();

/** Two different channels with a noisy part, after a quarter second of digital silence. */
const SIGNAL = 'aevalsrc=gte(t\\,0.25)*(0.4*sin(2000*t*t)+0.05*random(0))|gte(t\\,0.25)*0.3*sin(2764*t):s=44100';

/** A name and ffmpeg's options for it. With `-f`, the file is written to a pipe, so its sizes stay unset. */
export const PACKINGS = [
  ...['u8', 's16le', 's24le', 's32le', 'f32le', 'f64le', 'mulaw', 'alaw'].map((pcm) => `${pcm}.wav -c:a pcm_${pcm}`),
  ...['s8', 's24be', 's16le', 'f32be', 'f64be', 'alaw'].map((pcm) => `${pcm}.aiff -c:a pcm_${pcm}`),
  'ima.wav -c:a adpcm_ima_wav',
  'ms.wav -c:a adpcm_ms',
  'rf64.wav -rf64 always -write_bext 1',
  'piped.wav -f wav',
  'ima.aiff -c:a adpcm_ima_qt',
  '16.flac -sample_fmt s16',
  '24.flac -compression_level 12',
  'fixed.flac -compression_level 0 -ar 37000',
  'piped.flac -f flac',
  'vbr.mp3 -q:a 4',
  'mpeg2.mp3 -ar 22050 -ac 1',
  'piped.mp3 -f mp3',
  'alac16.m4a -c:a alac -sample_fmt s16p',
  'alac24.m4a -c:a alac -ar 96000',
  'alac-plain.m4a -c:a alac -compression_level 0 -ac 1',
  'alac.mov -c:a alac',
  'aac.m4a -c:a aac',
  'aac-22k.m4a -ar 22050 -ac 1 -movflags faststart',
  'fragments.m4a -movflags empty_moov -frag_duration 200000 -f mp4',
  'adts.aac -ar 16000',
  'note.opus -ac 1 -b:a 64k -page_duration 200000',
  'opus.mp4 -c:a libopus',
  'mp3.mp4 -c:a libmp3lame',
  ...['s16le', 's24be', 'f32le', 'mulaw'].map((pcm) => `${pcm}.mov -c:a pcm_${pcm}`),
];

export async function generate(packing: string, seconds = 1.5, ...more: string[]): Promise<string> {
  const [name, ...options] = packing.split(' ');
  const file = join(folder, name);
  const isPiped = options.at(-2) === '-f';
  const output = await ffmpeg('-f', 'lavfi', '-i', `${SIGNAL}:d=${seconds}`, ...more, ...options, isPiped ? '-' : file);
  return isPiped ? saved(name, output) : file;
}

export async function bytesOf(packing: string, seconds?: number): Promise<Buffer> {
  return readFileSync(await generate(packing, seconds));
}

export function saved(name: string, ...parts: Uint8Array[]): string {
  const file = join(folder, name);
  writeFileSync(file, Buffer.concat(parts));
  return file;
}

/**
 * HE-AAC as ADTS signals it: not at all. ffmpeg cannot encode it, so each AAC-LC packet is given an empty SBR element,
 * which makes decoders double the rate.
 */
export async function generateHeAac(): Promise<string> {
  const adts = readFileSync(await generate('core.aac -ar 22050 -ac 1'));
  const frames: Buffer[] = [];
  for (let at = 0; at < adts.length;) {
    const frame = adts.subarray(at, (at += (adts.readUInt32BE(at + 3) >>> 13) & 0x1fff));
    const bits = [...frame].map((byte) => byte.toString(2).padStart(8, '0')).join('');
    const extended = bits.replace(/1110*$/, '110' + '0010' + '1101'.padEnd(16, '0') + '111');
    const bytes = Buffer.from(extended.match(/.{1,8}/g)!.map((byte) => parseInt(byte.padEnd(8, '0'), 2)));
    bytes.writeUInt32BE(((bytes.readUInt32BE(3) & ~(0x1fff << 13)) | (bytes.length << 13)) >>> 0, 3);
    frames.push(bytes);
  }
  return saved('he.aac', ...frames);
}

/** Seeded bytes that are not audio. */
export function junk(length: number): Uint8Array {
  const random = seededRandom(length);
  return new Uint8Array(length).map(() => 256 * random());
}
