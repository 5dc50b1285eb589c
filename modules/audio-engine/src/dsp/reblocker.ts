import type { Block } from '../ports';

/** Gathers blocks of any size into windows of one size, in buffers that the caller owns. */
export class Reblocker {
  /**
   * @param buffers One for each channel, a window long.
   * @param overlap How many of a window's last frames also open the next.
   * @param filled The frames that the buffers hold. Above 0 at the start, it gives the first window a lead-in.
   */
  constructor(
    private readonly buffers: readonly Float32Array[],
    private readonly overlap = 0,
    public filled = 0,
  ) {}

  /** Yields the buffers each time that they are full. */
  *push(block: Block): Generator<Block> {
    const { buffers, overlap } = this;
    const size = buffers[0].length;
    for (let at = 0; at < block[0].length;) {
      const frames = Math.min(block[0].length - at, size - this.filled);
      for (let channel = 0; channel < buffers.length; channel++) {
        buffers[channel].set(block[channel].subarray(at, at + frames), this.filled);
      }
      at += frames;
      this.filled += frames;
      if (this.filled < size) return;
      yield buffers;
      if (overlap > 0) for (const buffer of buffers) buffer.copyWithin(0, size - overlap);
      this.filled = overlap;
    }
  }
}
