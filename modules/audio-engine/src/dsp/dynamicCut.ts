import { Filter, PowerDetector } from './filter';
import { removedBy, type FilterShape } from './filterShape';
import { dbToGain, dbToPower } from './level';
import { CHUNK_CELLS, settled, type Lane, type Rack, type Stage } from './rack';

export interface CutShape {
  /** The filter at its deepest, where it takes off `maxDb`. */
  cut: FilterShape;
  maxDb: number;
  /** The band is heard as what `cut` removes, narrowed by this. */
  focus: FilterShape;
}

export interface DynamicCutSettings extends CutShape {
  /** The band's share of the whole signal's power, in dB, above which it is held. */
  thresholdDb: number;
  /** Counts as part of the whole signal, so that hiss in a pause is not taken for a sharp sound. */
  floorPower: number;
  /** What is taken off under that floor. */
  pauseDb: number;
  attackMs: number;
  releaseMs: number;
}

const WINDOW_MS = 4;

/** The filters through which a dynamic cut hears its band, with unity gain where the cut is deepest. */
export function sidechainFilters({ cut, maxDb, focus }: CutShape): FilterShape[] {
  const scale = 1 / (1 - dbToGain(-maxDb));
  return [removedBy(cut), { ...focus, high: scale * focus.high, band: scale * focus.band, low: scale * focus.low }];
}

/**
 * Turns a band down while it stands out from the whole signal, on all channels alike. The filter itself never
 * moves: only the amount of its effect does, so a fast change cannot click.
 */
export class DynamicCut implements Stage {
  private readonly remover: Filter;
  private readonly removed: Lane[];
  private readonly band: PowerDetector;
  private readonly whole: PowerDetector;
  private readonly gains: Lane;
  private bandPower = 0;
  private wholePower = 0;
  private depth = 0;

  constructor(
    private readonly rack: Rack,
    private readonly settings: DynamicCutSettings,
  ) {
    const [remover, focus] = sidechainFilters(settings);
    this.remover = new Filter(rack, [remover]);
    this.removed = rack.allocateLanes();
    this.band = new PowerDetector(rack, [focus]);
    this.whole = new PowerDetector(rack, []);
    this.gains = rack.allocate(CHUNK_CELLS + 1);
  }

  process(channels: readonly Lane[]): void {
    const { rack, removed } = this;
    this.remover.run(channels, removed);
    this.follow(this.band.read(removed), this.whole.read(channels));
    channels.forEach((lane, channel) => rack.mixRamped(removed[channel], this.gains, lane, 'add'));
  }

  private follow(band: Lane, whole: Lane): void {
    const { maxDb, thresholdDb, floorPower, pauseDb, attackMs, releaseMs } = this.settings;
    const [window, attack, release] = [WINDOW_MS, attackMs, releaseMs].map((ms) => this.rack.smoothingCoefficient(ms));
    const threshold = dbToGain(thresholdDb) ** 2;
    const fullLoss = 1 - dbToGain(-maxDb);
    const fullGain = dbToPower(-maxDb);
    const pauseDepth = (1 - dbToGain(-pauseDb)) / fullLoss;
    let { bandPower, wholePower, depth } = this;
    this.gains[0] = -depth;
    for (let cell = 0; cell < CHUNK_CELLS; cell++) {
      bandPower += window * (band[cell] - bandPower);
      wholePower += window * (whole[cell] - wholePower);
      const allowed = (wholePower + floorPower) * threshold;
      let wanted = 1;
      if (bandPower * fullGain < allowed) {
        const held = bandPower > allowed ? (1 - Math.sqrt(allowed / bandPower)) / fullLoss : 0;
        wanted =
          wholePower < floorPower ? Math.max(held, pauseDepth * Math.min(1, 2 - (2 * wholePower) / floorPower)) : held;
      }
      depth += (wanted > depth ? attack : release) * (wanted - depth);
      this.gains[cell + 1] = -depth;
    }
    this.bandPower = settled(bandPower);
    this.wholePower = settled(wholePower);
    this.depth = settled(depth);
  }
}
