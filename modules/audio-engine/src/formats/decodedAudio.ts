import { Reblocker } from '../dsp/reblocker';
import { MAX_BLOCK_FRAMES, type Block } from '../ports';
import { partOf } from './pieces';

/** A whole track's samples, gathered into full blocks. */
export class DecodedAudio {
  private readonly full: Block[] = [];
  private readonly last: Block;
  private readonly reblocker: Reblocker;

  constructor(channels: number) {
    this.last = Array.from({ length: channels }, () => new Float32Array(MAX_BLOCK_FRAMES));
    this.reblocker = new Reblocker(this.last);
  }

  get bytes(): number {
    return this.full.length * this.last.length * this.last[0].byteLength;
  }

  append(block: Block): void {
    for (const full of this.reblocker.push(block)) this.full.push(full.map((samples) => samples.slice()));
  }

  async *blocks(fromFrame: number): AsyncIterable<Block> {
    let skipped = fromFrame % MAX_BLOCK_FRAMES;
    for (let index = Math.floor(fromFrame / MAX_BLOCK_FRAMES); index <= this.full.length; index++, skipped = 0) {
      const frames = index < this.full.length ? MAX_BLOCK_FRAMES : this.reblocker.filled;
      if (skipped < frames) yield partOf(this.full[index] ?? this.last, skipped, frames);
    }
  }
}
