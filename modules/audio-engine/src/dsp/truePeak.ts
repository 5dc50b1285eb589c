import * as binary from '../../generated/kernels/truePeak';
import { MAX_BLOCK_FRAMES, type Block } from '../ports';
import { kernelFactory } from './kernel';

interface TruePeakKernel {
  input: WebAssembly.Global;
  delayFrames: WebAssembly.Global;
  scan(frames: number, record: number, alarm: number): number;
}

const createKernel = kernelFactory<TruePeakKernel>(binary);

/** ITU-R BS.1770 true peak, as a linear amplitude. It is never below the sample peak. */
export class TruePeakMeter {
  private readonly lanes: { kernel: TruePeakKernel; input: Float32Array }[];
  private record = 0;

  /** The oversampling is the same at every rate. */
  constructor(_sampleRate: number, channels: number) {
    this.lanes = Array.from({ length: channels }, () => {
      const kernel = createKernel();
      return { kernel, input: new Float32Array(kernel.memory.buffer, kernel.input.value, MAX_BLOCK_FRAMES) };
    });
  }

  /** Tells whether a peak in this block passed `alarm`. The meter runs 16 samples behind its input. */
  push(block: Block, alarm = Infinity): boolean {
    let hasPassed = false;
    for (let channel = 0; channel < this.lanes.length; channel++) {
      const { kernel, input } = this.lanes[channel];
      const samples = block[channel];
      for (let at = 0; at < samples.length; at += MAX_BLOCK_FRAMES) {
        const part = samples.length > MAX_BLOCK_FRAMES ? samples.subarray(at, at + MAX_BLOCK_FRAMES) : samples;
        input.set(part);
        const highest = kernel.scan(part.length, this.record, hasPassed ? Infinity : alarm);
        this.record = Math.max(this.record, highest);
        hasPassed ||= highest > alarm;
      }
    }
    return hasPassed;
  }

  /** Lets the last samples ring out, and gives the peak. */
  finish(): number {
    this.push(this.lanes.map(({ kernel }) => new Float32Array(2 * kernel.delayFrames.value)));
    return this.record;
  }
}
