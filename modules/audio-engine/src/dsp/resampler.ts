import * as binary from '../../generated/kernels/resample';
import { MAX_BLOCK_FRAMES, type Block } from '../ports';
import { kernelFactory } from './kernel';
import { resampledLength } from './resampledLength';
import { designFilter, type PolyphaseFilter } from './resamplerFilter';

const PAGE_BYTES = 65_536;

const createKernel = kernelFactory<{
  FREE_MEMORY: WebAssembly.Global;
  configure(table: number, taps: number, rows: number, up: number, down: number): void;
  filter(input: number, phase: number, output: number, count: number, stride: number): void;
}>(binary);

export class Resampler {
  private readonly kernel = createKernel();
  private readonly inputs: Float32Array[];
  private readonly outputs: Float32Array[];
  /** Frames waiting in `inputs`. It starts with half a window of silence, which cancels the filter's delay. */
  private held: number;
  /** Where the next output's window starts in `inputs`, in units of 1 / up frames. */
  private position = 0;
  private written = 0;

  constructor(
    private readonly design: PolyphaseFilter,
    channels: number,
  ) {
    const { memory, FREE_MEMORY, configure } = this.kernel;
    const { weights, taps, rows, up, down } = design;
    const inputFrames = MAX_BLOCK_FRAMES + 2 * taps;
    let free = 64 * Math.ceil(FREE_MEMORY.value / 64);
    memory.grow(Math.ceil((free + 4 * (weights.length + channels * (inputFrames + MAX_BLOCK_FRAMES))) / PAGE_BYTES));
    const allocate = (length: number): Float32Array => {
      free += 4 * length;
      return new Float32Array(memory.buffer, free - 4 * length, length);
    };
    const table = allocate(weights.length);
    table.set(weights);
    configure(table.byteOffset, taps, rows, up, down);
    const lanes = Array.from({ length: channels }, () => [allocate(inputFrames), allocate(MAX_BLOCK_FRAMES)]);
    this.inputs = lanes.map(([input]) => input);
    this.outputs = lanes.map(([, output]) => output);
    this.held = taps / 2 - 1;
  }

  *push(block: Block, totalFrames = Infinity): Generator<Block> {
    const { taps, up, down } = this.design;
    const [left, right = left] = this.inputs;
    this.inputs.forEach((input, channel) => input.set(block[channel], this.held));
    this.held += block[0].length;
    for (;;) {
      const ready = Math.ceil(((this.held - taps + 1) * up - this.position) / down);
      const count = Math.min(ready, MAX_BLOCK_FRAMES, totalFrames - this.written);
      if (count <= 0) break;
      const start = left.byteOffset + 4 * Math.floor(this.position / up);
      this.kernel.filter(
        start,
        this.position % up,
        this.outputs[0].byteOffset,
        count,
        right.byteOffset - left.byteOffset,
      );
      this.position += count * down;
      this.written += count;
      yield this.outputs.map((output) => output.subarray(0, count));
    }
    const used = Math.floor(this.position / up);
    for (const input of this.inputs) input.copyWithin(0, used, this.held);
    this.held -= used;
    this.position -= used * up;
  }

  /** Fills `target` with the sound of `clip`, as if no other had gone before. */
  convert(clip: Float32Array, target: Float32Array): void {
    this.inputs[0].fill(0);
    this.held = this.design.taps / 2 - 1;
    this.position = 0;
    this.written = 0;
    for (let at = 0; this.written < target.length; at += MAX_BLOCK_FRAMES) {
      const part = [clip.subarray(at, at + MAX_BLOCK_FRAMES)];
      for (const [samples] of at < clip.length ? this.push(part, target.length) : this.finish(target.length)) {
        target.set(samples, this.written - samples.length);
      }
    }
  }

  finish(totalFrames: number): Generator<Block> {
    return this.push(
      this.inputs.map(() => new Float32Array(this.design.taps)),
      totalFrames,
    );
  }
}

/** The same sound at another rate: no delay, and exactly `resampledLength` frames. Equal rates pass through. */
export async function* resampled(
  blocks: AsyncIterable<Block>,
  channels: number,
  fromRate: number,
  toRate: number,
): AsyncGenerator<Block> {
  if (fromRate === toRate) {
    yield* blocks;
    return;
  }
  const resampler = new Resampler(designFilter(fromRate, toRate), channels);
  let frames = 0;
  for await (const block of blocks) {
    frames += block[0].length;
    yield* resampler.push(block);
  }
  yield* resampler.finish(resampledLength(frames, fromRate, toRate));
}
