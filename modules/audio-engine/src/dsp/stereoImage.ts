import { Filter } from './filter';
import { lowPass } from './filterShape';
import { clamp } from './level';
import { CHUNK_CELLS, settled, type Lane, type Rack, type Stage } from './rack';

const MID = 0;
const SIDE = 1;
const WINDOW_MS = 150;
/** The side's share of the bass over which it goes from being dropped to being moved into the middle. */
const FOLD_FROM = 0.5;
const FOLD_FULLY = 0.65;
/** How fast the level of the bass heard so far is forgotten, and by what factor in power what is removed may pass it. */
const HEARD_MS = 40;
const HEARD_MARGIN = 2;

/**
 * Takes the bass out of the side signal at 24 dB an octave, and leaves the middle as it is. The filter runs forwards
 * and then backwards, a chunk late, so that the side keeps its phase and no instrument changes place.
 * Such a filter would ring ahead of a kick, so what it removes is held to the level of the bass that has already come.
 * Bass that is mostly in the side, as when one channel is inverted, is moved into the middle instead of being lost.
 */
class MonoBass {
  private readonly forwards: Filter;
  private readonly backwards: Filter;
  private readonly bass: Lane[];
  private readonly waiting: Lane[];
  /** The side's bass in the chunk that waits, last sample first. */
  private readonly waitingBass: Lane;
  private readonly products: Lane[];
  private readonly gains: Lane;
  /** The power in each cell of `waitingBass`, first cell first. */
  private readonly waitingPowers = new Float32Array(CHUNK_CELLS);
  private readonly removalGains: Lane;
  private heardPower = 0;
  private midPower = 0;
  private sidePower = 0;
  private leaning = 0;
  private polarity = 1;

  constructor(
    private readonly rack: Rack,
    hz: number,
  ) {
    this.forwards = new Filter(rack, [lowPass(hz, rack.sampleRate)]);
    // Inverted, so that adding its output takes the bass away.
    this.backwards = new Filter(rack, [{ ...lowPass(hz, rack.sampleRate), low: -1 }]);
    this.waiting = rack.allocateLanes();
    this.waitingBass = rack.allocate();
    this.bass = rack.allocateLanes();
    this.products = [0, 1, 2].map(() => rack.allocate(CHUNK_CELLS));
    this.gains = rack.allocate(CHUNK_CELLS + 1);
    this.removalGains = rack.allocate(CHUNK_CELLS + 1);
  }

  process(channels: readonly Lane[]): void {
    const { rack, bass, waitingBass } = this;
    this.forwards.run(channels, bass);
    this.follow();
    rack.mixRamped(bass[SIDE], this.gains, channels[MID], 'add');
    channels.forEach((lane, channel) => {
      rack.scratch.set(lane);
      lane.set(this.waiting[channel]);
      this.waiting[channel].set(rack.scratch);
    });
    // Going back through the newer chunk first brings the filter to the state in which it meets the older one.
    this.backwards.run([rack.reverse(bass[SIDE])], [rack.scratch]);
    this.backwards.run([waitingBass], [rack.scratch]);
    rack.reverse(rack.scratch);
    waitingBass.set(bass[SIDE]);
    this.holdBackPreRing(rack.scratch);
    rack.mixRamped(rack.scratch, this.removalGains, channels[SIDE], 'add');
  }

  private holdBackPreRing(removal: Lane): void {
    const { rack, waitingPowers, removalGains: gains } = this;
    const [powers, sides] = this.products;
    rack.addProducts(removal, removal, powers.fill(0));
    const kept = 1 - rack.smoothingCoefficient(HEARD_MS);
    let heard = this.heardPower;
    gains[0] = gains[CHUNK_CELLS];
    for (let cell = 0; cell < CHUNK_CELLS; cell++) {
      heard = Math.max(kept * heard, HEARD_MARGIN * waitingPowers[cell]);
      gains[cell + 1] = heard > powers[cell] ? 1 : Math.sqrt(heard / (powers[cell] || 1));
    }
    this.heardPower = settled(heard);
    waitingPowers.set(sides);
  }

  private follow(): void {
    const { rack, bass, gains } = this;
    const [mids, sides, crossed] = this.products.map((lane) => lane.fill(0));
    rack.addProducts(bass[MID], bass[MID], mids);
    rack.addProducts(bass[SIDE], bass[SIDE], sides);
    rack.addProducts(bass[MID], bass[SIDE], crossed);
    const smoothing = rack.smoothingCoefficient(WINDOW_MS);
    const glide = rack.smoothingCoefficient(WINDOW_MS / 10);
    let { midPower, sidePower, leaning } = this;
    gains[0] = gains[CHUNK_CELLS];
    for (let cell = 0; cell < CHUNK_CELLS; cell++) {
      midPower += smoothing * (mids[cell] - midPower);
      sidePower += smoothing * (sides[cell] - sidePower);
      leaning += smoothing * (crossed[cell] - leaning);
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
  readonly delayChunks: number;
  private readonly monoBass: MonoBass | null;

  constructor(
    private readonly rack: Rack,
    private readonly width: number,
    monoBassHz: number,
  ) {
    this.monoBass = monoBassHz > 0 ? new MonoBass(rack, monoBassHz) : null;
    this.delayChunks = this.monoBass ? 1 : 0;
  }

  process([left, right]: readonly Lane[]): void {
    this.rack.sumAndDifference(left, right, 0.5, 0.5 * this.width);
    this.monoBass?.process([left, right]);
    this.rack.sumAndDifference(left, right, 1, 1);
  }
}
