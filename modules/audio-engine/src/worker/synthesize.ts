import { fromBase64 } from '@exodus/bytes/base64.js';

import clips from './checkClips.json';
import { TEST_TONE, type Clip, type TestSignal } from './protocol';
import { writeAudio } from '../formats/write/writeAudio';
import type { Job } from '../job';
import type { Block, FilePorts } from '../ports';
import { writeSample } from '../sample/writeSample';

const SAMPLE_RATE = 48_000;
/** A whole number of the tone's cycles. */
const BLOCK_MS = 100;

async function* longTone(job: Job): AsyncIterable<Block> {
  const { amplitude, hz, longMs } = TEST_TONE;
  const length = (SAMPLE_RATE * BLOCK_MS) / 1000;
  const samples = Float32Array.from({ length }, (_, at) => amplitude * Math.sin((2 * Math.PI * hz * at) / SAMPLE_RATE));
  for (let ms = 0; ms < longMs; ms += BLOCK_MS) {
    await job.checkpoint({ stage: 'encoding', fraction: ms / longMs });
    yield [samples, samples];
  }
}

async function writeClip(files: FilePorts, path: string, clip: Clip): Promise<void> {
  const sink = await files.create(path);
  await sink.write(fromBase64(clips[clip]));
  await sink.commit();
}

export function synthesize(files: FilePorts, path: string, signal: TestSignal, job: Job): Promise<void> {
  if (signal === 'song') return writeSample(files, path);
  if (signal !== 'long-tone') return writeClip(files, path, signal);
  return writeAudio(
    files,
    path,
    { format: 'wav24', sampleRate: SAMPLE_RATE, channels: 2, metadata: null },
    longTone(job),
  );
}
