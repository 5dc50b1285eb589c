import { writeAudio } from '../formats/write/writeAudio';
import { MAX_BLOCK_FRAMES, type Block, type FilePorts } from '../ports';
import { playBand } from './band';
import { spoil } from './flaws';
import { SAMPLE_RATE } from './instruments';

async function* sampleBlocks(): AsyncIterable<Block> {
  const mix = spoil(playBand());
  for (let at = 0; at < mix[0].length; at += MAX_BLOCK_FRAMES)
    yield mix.map((channel) => channel.subarray(at, at + MAX_BLOCK_FRAMES));
}

/** Writes the "Try a sample" track: a short song with faults that Auto Wash can find. */
export function writeSample(files: FilePorts, path: string): Promise<void> {
  const metadata = { title: 'Sample song', artist: '', explicit: false, aiNote: '' };
  return writeAudio(files, path, { format: 'wav16', sampleRate: SAMPLE_RATE, channels: 2, metadata }, sampleBlocks());
}
