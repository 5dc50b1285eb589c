import { fromBiquad, type FilterShape } from './filterShape';
import { kWeighting } from './loudness';
import { CHUNK_CELLS, type Lane, type Rack, type Stage } from './rack';

// A section's layout in the kernel: weights on the output, weights on the change of state, and the state.
const CHANGE_WEIGHTS = 24;
const STATE = 48;
const SECTION_LENGTH = 52;

/** The filter is linear, so the answer to each of four inputs and two states in turn is a column of weights. */
function sectionOf(rack: Rack, { corner, damping, high, band, low }: FilterShape): Lane {
  const section = rack.allocate(SECTION_LENGTH);
  for (let column = 0; column < 6; column++) {
    const unit = (index: number): number => (index === column ? 1 : 0);
    let bandState = unit(4);
    let lowState = unit(5);
    for (let at = 0; at < 4; at++) {
      const highOut = (unit(at) - (damping + corner) * bandState - lowState) / (1 + corner * (damping + corner));
      const bandOut = bandState + corner * highOut;
      const lowOut = lowState + corner * bandOut;
      bandState = bandOut + corner * highOut;
      lowState = lowOut + corner * bandOut;
      section[4 * column + at] = high * highOut + band * bandOut + low * lowOut;
    }
    section.set([bandState - unit(4), lowState - unit(5)], CHANGE_WEIGHTS + 4 * column);
  }
  return section;
}

/** Fixed filters in series, with a state for each channel. */
export class Filter implements Stage {
  private readonly sections: Lane[][];

  constructor(
    private readonly rack: Rack,
    shapes: readonly FilterShape[],
  ) {
    this.sections = Array.from({ length: rack.channels }, () => shapes.map((shape) => sectionOf(rack, shape)));
  }

  /** Gives `to`, or `from` where there is no filter. */
  run(channel: number, from: Lane, to: Lane): Lane {
    let signal = from;
    for (const section of this.sections[channel]) {
      this.rack.filter(section, signal, to);
      signal = to;
    }
    return signal;
  }

  process(channels: readonly Lane[]): void {
    channels.forEach((lane, channel) => this.run(channel, lane, lane));
  }

  /** Starts as if the input had always stood at `level`, so that an offset makes no thump. */
  settle(channel: number, level: number): void {
    this.sections[channel][0][STATE + 1] = level;
  }
}

/** The power in each cell, through a filter and summed over the channels. */
export class PowerDetector {
  private readonly filter: Filter;
  private readonly powers: Lane;

  constructor(
    private readonly rack: Rack,
    shapes: readonly FilterShape[],
  ) {
    this.filter = new Filter(rack, shapes);
    this.powers = rack.allocate(CHUNK_CELLS);
  }

  /** Weighted as BS.1770 weighs loudness. */
  static loudness(rack: Rack): PowerDetector {
    const values = kWeighting(rack.sampleRate);
    return new PowerDetector(rack, [fromBiquad(values), fromBiquad([1, -2, 1, ...values.slice(5)])]);
  }

  read(channels: readonly Lane[]): Lane {
    this.powers.fill(0);
    channels.forEach((lane, channel) => {
      const heard = this.filter.run(channel, lane, this.rack.scratch);
      this.rack.addProducts(heard, heard, this.powers);
    });
    return this.powers;
  }
}
