import { kernelFactory } from './kernel';
import * as binary from '../../generated/kernels/limiterGain';

/** Peaks that follow each other within this are one sound, down to a 20 Hz wave or beat, and the gain holds across. */
const BRIDGE_MS = 50;
/** Ramps this long move the gain too slowly to be heard as distortion. */
const SLOW_RAMP_MS = 40;
/** The share of each depth that they take. More would pull down what lies round a drum hit, which is heard as pumping. */
const SLOW_SHARE = 0.7;
/** The ramps that take the rest. */
const FAST_RAMP_MS = 4;

/** Higher than any peak, and finite in single precision. */
const NO_THRESHOLD = 1e30;

const createKernel = kernelFactory<{
  cells: WebAssembly.Global;
  restart(): void;
  run(
    count: number,
    kept: number,
    threshold: number,
    bridge: number,
    halfSlow: number,
    slowShare: number,
    halfFast: number,
  ): void;
}>(binary);

/** How many values a ramp drops from the front. It drops one more from the back. */
const reachOf = (halfRamp: number): number => 2 * halfRamp - 2;

/**
 * A limiter's gain, from the peak of each cell. It looks ahead, so its release follows the material: it holds through
 * a bass note or a chord, and lets go at once after a lone hit. It touches no audio, so the loudness solve runs it on
 * stored peaks.
 */
export class LimiterGain {
  /** A gain belongs to the end of the cell this far back, and depends on no cell further than this from it. */
  readonly delayCells: number;
  private readonly bridge: number;
  private readonly halfSlow: number;
  private readonly halfFast: number;
  private readonly kernel: ReturnType<typeof createKernel>;
  private readonly cells: Float32Array;

  /** It takes over the kernel of a `spent` one. */
  constructor(
    private readonly threshold: number,
    cellsPerSecond: number,
    batchCells: number,
    spent?: LimiterGain,
  ) {
    this.kernel = spent?.kernel ?? createKernel();
    this.kernel.restart();
    const cellsIn = (ms: number): number => Math.max(1, Math.round((ms * cellsPerSecond) / 1000));
    this.bridge = cellsIn(BRIDGE_MS);
    this.halfSlow = cellsIn(SLOW_RAMP_MS / 2);
    this.halfFast = cellsIn(FAST_RAMP_MS / 2);
    this.delayCells = this.bridge + reachOf(this.halfSlow) + reachOf(this.halfFast) + 1;
    this.cells = new Float32Array(this.kernel.memory.buffer, this.kernel.cells.value, batchCells);
  }

  /** Turns the next `batchCells` peaks into gains, in place. */
  run(values: Float32Array): void {
    const { cells, threshold, bridge, halfSlow, halfFast, delayCells } = this;
    cells.set(values);
    this.kernel.run(
      cells.length,
      2 * delayCells - 2,
      Math.min(threshold, NO_THRESHOLD),
      bridge,
      halfSlow,
      SLOW_SHARE,
      halfFast,
    );
    values.set(cells);
  }
}
