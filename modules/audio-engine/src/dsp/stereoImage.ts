import { Filter } from './filter';
import { cornerAt } from './filterShape';
import { clamp } from './level';
import { CHUNK_CELLS, settled, type Lane, type Rack, type Stage } from './rack';

const MID = 0;
const SIDE = 1;
const WINDOW_MS = 150;
/** The side's share of the bass over which it goes from being dropped to being moved into the middle. */
const FOLD_FROM = 0.55;
const FOLD_FULLY = 0.75;

/**
 * Takes the bass out of the side signal at 18 dB an octave, and leaves the middle as it is. Bass that is mostly
 * in the side, as when one channel is inverted, would be lost that way, so it is moved into the middle instead.
 */
class MonoBass {
  /** The sum and the difference of these two all-passes are a third-order Butterworth pair, which keeps power. */
  private readonly allPasses: Filter[];
  private readonly bass: Lane[];
  private readonly products: Lane[];
  private readonly gains: Lane;
  private midPower = 0;
  private sidePower = 0;
  private leaning = 0;
  private polarity = 1;

  constructor(
    private readonly rack: Rack,
    hz: number,
  ) {
    const corner = cornerAt(hz, rack.sampleRate);
    this.allPasses = [
      new Filter(rack, [{ corner, damping: 1, high: 1, band: -1, low: 1 }]),
      new Filter(rack, [{ corner, damping: 2, high: -1, band: 0, low: 1 }]),
    ];
    this.bass = rack.allocateLanes();
    this.products = [0, 1, 2].map(() => rack.allocate(CHUNK_CELLS));
    this.gains = rack.allocate(CHUNK_CELLS + 1);
  }

  process(mid: Lane, side: Lane): void {
    this.split(MID, mid, this.rack.scratch);
    this.split(SIDE, side, side);
    this.follow();
    this.rack.mixRamped(this.bass[SIDE], this.gains, mid, 'add');
  }

  private split(channel: number, from: Lane, highs: Lane): void {
    const bass = this.allPasses[0].run(channel, from, this.bass[channel]);
    this.rack.sumAndDifference(bass, this.allPasses[1].run(channel, from, highs), 0.5, 0.5);
  }

  private follow(): void {
    const { rack, bass, gains } = this;
    const [mids, sides, crossed] = this.products.map((lane) => lane.fill(0));
    rack.addProducts(bass[MID], bass[MID], mids);
    rack.addProducts(bass[SIDE], bass[SIDE], sides);
    rack.addProducts(bass[MID], bass[SIDE], crossed);
    const pace = rack.pace(WINDOW_MS);
    const glide = rack.pace(WINDOW_MS / 10);
    let { midPower, sidePower, leaning } = this;
    gains[0] = gains[CHUNK_CELLS];
    for (let cell = 0; cell < CHUNK_CELLS; cell++) {
      midPower += pace * (mids[cell] - midPower);
      sidePower += pace * (sides[cell] - sidePower);
      leaning += pace * (crossed[cell] - leaning);
      const total = midPower + sidePower || 1;
      const fold = clamp((sidePower / total - FOLD_FROM) / (FOLD_FULLY - FOLD_FROM), 0, 1);
      // Follows the stronger channel, so that the two basses add. It changes sides only on a clear lead.
      if ((this.polarity * leaning) / total < -0.2) this.polarity = -this.polarity;
      gains[cell + 1] = settled(gains[cell] + glide * (this.polarity * fold - gains[cell]));
    }
    this.midPower = settled(midPower);
    this.sidePower = settled(sidePower);
    this.leaning = settled(leaning);
  }
}

/** Width, then mono bass, on the middle and side of a stereo signal. */
export class StereoImage implements Stage {
  private readonly monoBass: MonoBass | null;

  constructor(
    private readonly rack: Rack,
    private readonly width: number,
    monoBassHz: number,
  ) {
    this.monoBass = monoBassHz > 0 ? new MonoBass(rack, monoBassHz) : null;
  }

  process([left, right]: readonly Lane[]): void {
    this.rack.sumAndDifference(left, right, 0.5, 0.5 * this.width);
    this.monoBass?.process(left, right);
    this.rack.sumAndDifference(left, right, 1, 1);
  }
}
