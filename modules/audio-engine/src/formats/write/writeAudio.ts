import type { AudioSpec } from './audioSpec';
import { writeM4a } from './m4a';
import { writeWav } from './wav';
import { storableTags } from '../../export/tags';
import type { Block, FilePorts } from '../../ports';

/** Writes a file that appears whole, or on any failure not at all. */
export async function writeAudio(
  files: FilePorts,
  path: string,
  spec: AudioSpec,
  blocks: AsyncIterable<Block>,
): Promise<void> {
  const write = spec.format === 'm4a' ? writeM4a : writeWav;
  const sink = await files.create(path);
  try {
    await write(sink, { ...spec, metadata: spec.metadata && storableTags(spec.metadata) }, blocks);
    await sink.commit();
  } catch (error) {
    await sink.discard();
    throw error;
  }
}
