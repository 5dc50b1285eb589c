import { fromBiquad, type FilterShape } from './filterShape';
import { kWeighting } from './loudness';
import { CHUNK_CELLS, type Lane, type Rack, type Stage } from './rack';

// A section's layout in the kernel: three blocks of weights, and the state.
const BLOCK = 24;
const STATE = 3 * BLOCK;
const LOW_STATE = STATE + 2;
const SECTION_LENGTH = STATE + 4;

/** The filter is linear, so the answer to each of four inputs and two states in turn is a column of weights. */
function sectionOf(rack: Rack, { corner, damping, high, band, low }: FilterShape): Lane {
  const section = rack.allocate(SECTION_LENGTH);
  for (let column = 0; column < 6; column++) {
    const unit = (index: number): number => (index === column ? 1 : 0);
    const weights: number[] = [];
    let bandState = unit(4);
    let lowState = unit(5);
    for (let at = 0; at < 4; at++) {
      const highOut = (unit(at) - (damping + corner) * bandState - lowState) / (1 + corner * (damping + corner));
      const bandOut = bandState + corner * highOut;
      const lowOut = lowState + corner * bandOut;
      bandState = bandOut + corner * highOut;
      lowState = lowOut + corner * bandOut;
      weights.push(high * highOut + band * bandOut + low * lowOut);
    }
    weights.push(bandState - unit(4), lowState - unit(5));
    weights.forEach((weight, at) => section.set([weight, weight], BLOCK * (at >> 1) + 4 * column + 2 * (at & 1)));
  }
  return section;
}

/** Fixed filters in series, with a state for each channel. */
export class Filter implements Stage {
  private readonly sections: Lane[];

  constructor(
    private readonly rack: Rack,
    shapes: readonly FilterShape[],
  ) {
    this.sections = shapes.map((shape) => sectionOf(rack, shape));
  }

  /** Gives `to`, or `from` where there is no filter. */
  run(from: readonly Lane[], to: readonly Lane[]): readonly Lane[] {
    let signal = from;
    for (const section of this.sections) {
      this.rack.filter(section, signal, to);
      signal = to;
    }
    return signal;
  }

  process(channels: readonly Lane[]): void {
    this.run(channels, channels);
  }

  /** Starts as if the input had always stood at `level`, so that an offset makes no thump. */
  settle(channel: number, level: number): void {
    this.sections[0][LOW_STATE + channel] = level;
  }
}

/** The power in each cell, through a filter and summed over the channels. */
export class PowerDetector {
  private readonly filter: Filter;
  private readonly heard: Lane[];
  private readonly powers: Lane;

  constructor(
    private readonly rack: Rack,
    shapes: readonly FilterShape[],
  ) {
    this.filter = new Filter(rack, shapes);
    this.heard = rack.allocateLanes();
    this.powers = rack.allocate(CHUNK_CELLS);
  }

  /** Weighted as BS.1770 weighs loudness. */
  static loudness(rack: Rack): PowerDetector {
    const values = kWeighting(rack.sampleRate);
    return new PowerDetector(rack, [fromBiquad(values), fromBiquad([1, -2, 1, ...values.slice(5)])]);
  }

  read(channels: readonly Lane[]): Lane {
    this.powers.fill(0);
    for (const lane of this.filter.run(channels, this.heard)) this.rack.addProducts(lane, lane, this.powers);
    return this.powers;
  }
}
