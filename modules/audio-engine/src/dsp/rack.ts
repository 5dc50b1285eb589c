import * as binary from '../../generated/kernels/chain';
import { MAX_BLOCK_FRAMES } from '../ports';
import { kernelFactory } from './kernel';

/** Detectors read, and gains are set, once a cell. A gain runs straight from one cell's edge to the next. */
export const CELL_FRAMES = 32;
/** The chain always works on this many frames, which is why its output cannot depend on block size. */
export const CHUNK_FRAMES = MAX_BLOCK_FRAMES;
export const CHUNK_CELLS = CHUNK_FRAMES / CELL_FRAMES;

/** Memory inside the kernel, from `Rack.allocate`. A stage changes a chunk's lanes in place. */
export type Lane = Float32Array;

export interface Stage {
  /** How many chunks late its output comes. */
  readonly delayChunks?: number;
  process(channels: readonly Lane[]): void;
}

interface ChainKernel {
  arena: WebAssembly.Global;
  filter(section: number, left: number, right: number, leftTo: number, rightTo: number, cells: number): void;
  addProducts(first: number, second: number, totals: number, cells: number): void;
  mixRamped(from: number, gains: number, to: number, kept: number, cells: number): void;
  sumAndDifference(first: number, second: number, sumGain: number, differenceGain: number, cells: number): void;
  reverse(samples: number, cells: number): void;
  raisePeaks(from: number, peaks: number, floor: number, cells: number): void;
}

const createKernel = kernelFactory<ChainKernel>(binary);

/** The memory and the vector operations that the stages of one pass share. Each operation covers one chunk. */
export class Rack {
  private readonly kernel = createKernel();
  private nextByte: number = this.kernel.arena.value;
  /** For any stage to use within one call. */
  readonly scratch = this.allocate();

  constructor(
    readonly sampleRate: number,
    readonly channels: number,
  ) {}

  allocate(length = CHUNK_FRAMES): Lane {
    const lane = new Float32Array(this.kernel.memory.buffer, this.nextByte, length);
    this.nextByte += Math.ceil(length / 4) * 16;
    return lane;
  }

  /** One for each channel. */
  allocateLanes(length = CHUNK_FRAMES): Lane[] {
    return Array.from({ length: this.channels }, () => this.allocate(length));
  }

  /** The share of the way that a smoother with this time constant goes in one cell. */
  smoothingCoefficient(ms: number): number {
    return 1 - Math.exp((-1000 * CELL_FRAMES) / (this.sampleRate * ms));
  }

  filter(section: Lane, [left, right = left]: readonly Lane[], [leftTo, rightTo = leftTo]: readonly Lane[]): void {
    this.kernel.filter(
      section.byteOffset,
      left.byteOffset,
      right.byteOffset,
      leftTo.byteOffset,
      rightTo.byteOffset,
      CHUNK_CELLS,
    );
  }

  /** Adds each cell's mean of `first` times `second` to `totals`. */
  addProducts(first: Lane, second: Lane, totals: Lane): void {
    this.kernel.addProducts(first.byteOffset, second.byteOffset, totals.byteOffset, CHUNK_CELLS);
  }

  /** `gains` has an entry for each cell's start, and one for the last cell's end. */
  mixRamped(from: Lane, gains: Lane, to: Lane, mode: 'add' | 'replace'): void {
    this.kernel.mixRamped(from.byteOffset, gains.byteOffset, to.byteOffset, mode === 'add' ? 1 : 0, CHUNK_CELLS);
  }

  sumAndDifference(first: Lane, second: Lane, sumGain: number, differenceGain: number): void {
    this.kernel.sumAndDifference(first.byteOffset, second.byteOffset, sumGain, differenceGain, CHUNK_CELLS);
  }

  reverse(lane: Lane): Lane {
    this.kernel.reverse(lane.byteOffset, CHUNK_CELLS);
    return lane;
  }

  /** Reads half a cell on each side of `from`. A cell that cannot pass `floor` may be left as it was. */
  raisePeaks(from: Lane, peaks: Lane, floor: number, cells = CHUNK_CELLS): void {
    this.kernel.raisePeaks(from.byteOffset, peaks.byteOffset, floor, cells);
  }
}

/** Stops a smoother that decays in silence before it reaches denormal numbers, which are many times slower. */
export function settled(value: number): number {
  return Math.abs(value) < 1e-20 ? 0 : value;
}
