import { createEngine } from '../createEngine';
import { nodeFiles } from './nodeFiles';
import { nodeAac } from '../formats/aac/nodeAac';
import type { AudioEngine } from '../model/engine';

/** The engine in this process, where a file is named by its path on disk. */
export function createNodeEngine(): AudioEngine {
  return createEngine({ files: nodeFiles, aac: nodeAac });
}
