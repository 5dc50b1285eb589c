import { createEngine } from '../createEngine';
import { nodeAac } from '../formats/aac/nodeAac';
import type { AudioEngine } from '../model/engine';
import { nodeFiles } from './nodeFiles';

/** The engine in this process, where a file is named by its path on disk. */
export function createNodeEngine(): AudioEngine {
  return createEngine({ files: nodeFiles, aac: nodeAac });
}
