import { MAX_BLOCK_FRAMES, type Block } from '../ports';

/** A whole track's samples, gathered into full blocks. */
export class DecodedAudio {
  private readonly stored: Float32Array[][] = [];
  private frames = 0;

  get bytes(): number {
    return this.frames * (this.stored[0]?.length ?? 0) * Float32Array.BYTES_PER_ELEMENT;
  }

  append(block: Block): void {
    for (let from = 0; from < block[0].length;) {
      const filled = this.frames % MAX_BLOCK_FRAMES;
      if (filled === 0) this.stored.push(block.map(() => new Float32Array(MAX_BLOCK_FRAMES)));
      const count = Math.min(MAX_BLOCK_FRAMES - filled, block[0].length - from);
      const last = this.stored[this.stored.length - 1];
      block.forEach((samples, channel) => last[channel].set(samples.subarray(from, from + count), filled));
      from += count;
      this.frames += count;
    }
  }

  async *blocks(): AsyncIterable<Block> {
    for (const [index, block] of this.stored.entries()) {
      yield block.map((samples) => samples.subarray(0, this.frames - index * MAX_BLOCK_FRAMES));
    }
  }
}
