// Records what the page's audio elements really put out, after their volume, each on a track of its own.
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { decode, ffmpeg, meter } from '../../corpus/support/ffmpeg';
import { scratchFolder } from '../../corpus/support/recordings';

const RATE = 48_000;
/** -100 dBFS, which a hidden side stays under. */
const AUDIBLE = 1e-5;
export const FRAMES_PER_MS = RATE / 1000;

const folder = scratchFolder();

function installTap(sampleRate: number) {
  const TRACKS = 4;
  const context = new AudioContext({ sampleRate });
  const merger = context.createChannelMerger(TRACKS);
  const digests: Promise<ArrayBuffer>[] = [];
  let blocks: { frame: number; tracks: Float32Array[] }[] | null = null;
  let clicks: number[] = [];

  const processor = `registerProcessor('tap', class extends AudioWorkletProcessor {
    process([tracks]) { this.port.postMessage({ frame: currentFrame, tracks }); return true; }
  })`;
  context.audioWorklet.addModule(URL.createObjectURL(new Blob([processor], { type: 'text/javascript' }))).then(() => {
    const tap = new AudioWorkletNode(context, 'tap', { channelCount: TRACKS, channelCountMode: 'explicit' });
    tap.port.onmessage = ({ data }) => blocks?.push(data);
    merger.connect(tap).connect(context.destination);
  });

  let opened = 0;
  window.Audio = class extends Audio {
    constructor(source = '') {
      super(source);
      // The first one opened is Before, which stays; later renders take turns on the other tracks.
      const track = opened++ < TRACKS ? opened - 1 : 1 + ((opened - 2) % (TRACKS - 1));
      context.createMediaElementSource(this).connect(merger, 0, track);
      digests[track] = fetch(source).then(async (file) => crypto.subtle.digest('SHA-1', await file.arrayBuffer()));
    }
  };
  addEventListener('pointerdown', () => context.resume(), true);
  addEventListener('click', () => clicks.push(context.currentTime * sampleRate), true);

  const base64 = (parts: BlobPart[]) =>
    new Promise<string>((resolve) => {
      const reader = new FileReader();
      reader.onload = () => resolve(String(reader.result).split(',')[1]);
      reader.readAsDataURL(new Blob(parts));
    });
  const tap = {
    start: () => {
      blocks = [];
      clicks = [];
    },
    stop: async () => {
      const taken = blocks!;
      blocks = null;
      const tracks = digests.map(async (digest, track) => ({
        digest: await base64([await digest]),
        samples: await base64(taken.map(({ tracks }) => tracks[track] ?? new Float32Array(128)) as BlobPart[]),
      }));
      return { clicks: clicks.map((frame) => frame - taken[0].frame), tracks: await Promise.all(tracks) };
    },
  };
  Object.assign(window, { tap });
}

/** Call it before the page is opened. */
export function tapSound(page: Page) {
  // tsx, which runs the benchmark, wraps named functions in a helper that the page lacks.
  return page.addInitScript(`{ const __name = (named) => named; (${installTap})(${RATE}); }`);
}

/** Steady noise, so that any stretch has the loudness of the whole and tells where in the file it is from. */
export async function noiseFile(lufs: number, seconds = 30) {
  const [plain, file] = [join(folder, 'plain.wav'), join(folder, 'Noise.wav')];
  const noise = `anoisesrc=color=pink:seed=5:amplitude=0.5:r=${RATE}:d=${seconds}`;
  await ffmpeg('-f', 'lavfi', '-i', noise, '-af', 'highpass=150,lowpass=9000', '-ac', '2', plain);
  await ffmpeg('-i', plain, '-af', `volume=${lufs - (await meter(plain)).lufs}dB`, file);
  return file;
}

export interface HeardRun {
  /** `null` is silence, and `both` an overlap. */
  side: 'before' | 'after' | 'both' | null;
  track: number;
  from: number;
  to: number;
}

function stretchesOf(tracks: { isSource: boolean; samples: Float32Array }[], frames: number) {
  const stretches: HeardRun[] = [];
  for (let from = 0; from + FRAMES_PER_MS <= frames; from += FRAMES_PER_MS) {
    const to = from + FRAMES_PER_MS;
    const sounding = tracks.filter(({ samples }) =>
      samples.subarray(from, to).some((sample) => Math.abs(sample) > AUDIBLE),
    );
    const side = sounding.length > 1 ? 'both' : sounding[0] ? (sounding[0].isSource ? 'before' : 'after') : null;
    const track = tracks.indexOf(sounding[0]);
    const last = stretches.at(-1);
    if (last?.side === side && last.track === track) last.to = to;
    else stretches.push({ side, track, from, to });
  }
  return stretches;
}

/** The offset in `source` that best matches `clip`. Differences are compared, which sharpens the peak. */
function bestMatch(clip: Float32Array, source: Float32Array, from: number, to: number) {
  const edges = clip.slice(1).map((sample, at) => sample - clip[at]);
  const weights = clip.map((_, at) => (edges[at - 1] ?? 0) - (edges[at] ?? 0));
  let best = { score: -Infinity, at: 0 };
  for (let at = Math.max(0, from); at < Math.min(to, source.length - clip.length); at++) {
    let score = 0;
    for (let offset = 0; offset < weights.length; offset++) score += weights[offset] * source[at + offset];
    if (score > best.score) best = { score, at };
  }
  return best.at;
}

/** Records while `act` runs. `source` is the imported file, which is what tells Before from After. */
export async function record(page: Page, source: string, act: () => Promise<unknown>) {
  await page.evaluate('tap.start()');
  await act();
  const taken = await page.evaluate<{ clicks: number[]; tracks: { digest: string; samples: string }[] }>('tap.stop()');
  const sourceDigest = createHash('sha1').update(readFileSync(source)).digest('base64');
  const tracks = taken.tracks.map(({ digest, samples }) => ({
    isSource: digest === sourceDigest,
    samples: new Float32Array(new Uint8Array(Buffer.from(samples, 'base64')).buffer),
  }));
  const mix = tracks[0].samples.map((_, at) => tracks.reduce((sum, { samples }) => sum + samples[at], 0));
  const [original] = (await decode(source, `aresample=${RATE}`)).channels;
  const stretches = stretchesOf(tracks, mix.length);
  const heard = stretches.filter(({ side, from, to }) => side && side !== 'both' && to - from >= 30 * FRAMES_PER_MS);

  return {
    clicks: taken.clicks,
    stretches,
    /** The stretches of one side that are long enough to hear. */
    heard,
    /** Which sides were heard, in order, whatever the gaps. */
    sides: heard.map(({ side }) => side).filter((side, at, sides) => side !== sides[at - 1]),
    /** Of all of it, or of one turn of a loop that is `seconds` long. */
    async lufs(seconds = Infinity) {
      // A busy machine can starve the output, and those holes are not part of the level.
      const sounding = mix.filter((sample) => sample !== 0).subarray(0, seconds * RATE);
      // The meter underweighs a file's two ends, so once round would depend on where in the loop the recording began.
      writeFileSync(join(folder, 'heard.raw'), Buffer.concat(new Array(10).fill(Buffer.copyBytesFrom(sounding))));
      await ffmpeg(
        '-f',
        'f32le',
        '-ar',
        `${RATE}`,
        '-i',
        join(folder, 'heard.raw'),
        '-c:a',
        'pcm_f32le',
        join(folder, 'heard.wav'),
      );
      return (await meter(join(folder, 'heard.wav'))).lufs;
    },
    /** Where in the source one end of a stretch is from, found by correlation between two times. */
    positionMs({ from, to }: HeardRun, end: 'from' | 'to', [fromMs, toMs]: [number, number]) {
      const [inset, length] = [8 * FRAMES_PER_MS, 12 * FRAMES_PER_MS];
      const start = end === 'from' ? from + inset : to - inset - length;
      const range = [Math.round(fromMs * FRAMES_PER_MS), Math.round(toMs * FRAMES_PER_MS)] as const;
      const found = bestMatch(mix.subarray(start, start + length), original, ...range);
      return (found + (end === 'from' ? from : to) - start) / FRAMES_PER_MS;
    },
  };
}
