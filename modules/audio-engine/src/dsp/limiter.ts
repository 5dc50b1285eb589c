import { LimiterGain } from './limiterGain';
import { PeakDetector } from './peakDetector';
import { CELL_FRAMES, CHUNK_CELLS, CHUNK_FRAMES, type Lane, type Rack, type Stage } from './rack';

/** Applies a gain, and looks ahead to keep true peaks at or under a ceiling. It turns down smoothly and never clips. */
export class Limiter implements Stage {
  /** How far the output runs behind the input. */
  readonly delayFrames: number;
  private readonly threshold: number;
  private readonly limiterGain: LimiterGain;
  private readonly delayLines: Lane[];
  private readonly gains: Lane;

  /** `gain` and `ceiling` are amplitudes. */
  constructor(
    private readonly rack: Rack,
    private readonly detector: Pick<PeakDetector, 'read'>,
    private readonly gain: number,
    ceiling: number,
  ) {
    this.threshold = ceiling / gain;
    this.limiterGain = new LimiterGain(this.threshold, rack.sampleRate / CELL_FRAMES, CHUNK_CELLS);
    this.delayFrames = (PeakDetector.DELAY_CELLS + this.limiterGain.delayCells) * CELL_FRAMES;
    this.delayLines = rack.allocateLanes(this.delayFrames + CHUNK_FRAMES);
    this.gains = rack.allocate(CHUNK_CELLS + 1);
  }

  process(channels: readonly Lane[]): void {
    const { gains, gain, limiterGain } = this;
    const cells = this.detector.read(channels, this.threshold);
    gains[0] = gains[CHUNK_CELLS];
    limiterGain.run(cells);
    for (let cell = 0; cell < CHUNK_CELLS; cell++) gains[cell + 1] = gain * cells[cell];
    this.delayLines.forEach((line, channel) => {
      line.copyWithin(0, CHUNK_FRAMES);
      line.set(channels[channel], this.delayFrames);
      this.rack.mixRamped(line, gains, channels[channel], 'replace');
    });
  }
}
