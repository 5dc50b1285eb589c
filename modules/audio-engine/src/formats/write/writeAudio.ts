import type { AudioSpec } from './audioSpec';
import { writeM4a } from './m4a';
import { writeWav } from './wav';
import { storableTags } from '../../export/tags';
import { EXPORT_FORMATS } from '../../model/export';
import type { Block, FilePorts } from '../../ports';

/** Writes a file that appears whole, or on any failure not at all. */
export async function writeAudio(
  files: FilePorts,
  path: string,
  spec: AudioSpec,
  blocks: AsyncIterable<Block>,
): Promise<void> {
  const { sampleBytes } = EXPORT_FORMATS[spec.format];
  const storable = { ...spec, metadata: spec.metadata && storableTags(spec.metadata) };
  const sink = await files.create(path);
  try {
    await (sampleBytes ? writeWav(sink, storable, sampleBytes, blocks) : writeM4a(sink, storable, blocks));
    await sink.commit();
  } catch (error) {
    await sink.discard();
    throw error;
  }
}
