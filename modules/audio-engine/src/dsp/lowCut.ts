import { Filter } from './filter';
import type { FilterShape } from './filterShape';
import type { Lane, Rack, Stage } from './rack';
import { mean } from './statistics';

const OPENING_SECONDS = 0.1;

/** A high-pass that starts from the track's opening offset, since a step down from it would be a thump. */
export class LowCut implements Stage {
  private readonly filter: Filter;
  private hasStarted = false;

  constructor(
    private readonly rack: Rack,
    shapes: readonly FilterShape[],
    private readonly hasOffset: boolean,
  ) {
    this.filter = new Filter(rack, shapes);
  }

  process(channels: readonly Lane[]): void {
    if (this.hasOffset && !this.hasStarted) {
      const opening = Math.ceil(this.rack.sampleRate * OPENING_SECONDS);
      channels.forEach((lane, channel) => this.filter.settle(channel, mean(lane.subarray(0, opening))));
    }
    this.hasStarted = true;
    this.filter.process(channels);
  }
}
