import { storableTags } from '../../export/tags';
import type { Block, FilePorts } from '../../ports';
import type { AudioSpec } from './audioSpec';
import { writeWav } from './wav';

/** Writes a file that appears whole, or on any failure not at all. */
export async function writeAudio(
  files: FilePorts,
  path: string,
  spec: AudioSpec,
  blocks: AsyncIterable<Block>,
): Promise<void> {
  const sink = await files.create(path);
  try {
    await writeWav(sink, { ...spec, metadata: spec.metadata && storableTags(spec.metadata) }, blocks);
    await sink.commit();
  } catch (error) {
    await sink.discard();
    throw error;
  }
}
