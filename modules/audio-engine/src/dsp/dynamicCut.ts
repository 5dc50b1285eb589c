import { Filter, PowerDetector } from './filter';
import { removedBy, type FilterShape } from './filterShape';
import { dbToGain, powerToDb } from './level';
import { CHUNK_CELLS, settled, type Lane, type Rack, type Stage } from './rack';

export interface DynamicCutSettings {
  /** The filter at its deepest, where it takes off `maxDb`. */
  cut: FilterShape;
  maxDb: number;
  /** Picks out the band to listen to. */
  detector: FilterShape[];
  /** The band's share of the whole signal's power, in dB, at which cutting starts. */
  thresholdDb: number;
  /** dB of cut for each dB over the threshold. */
  slope: number;
  /** Counts as part of the whole signal, so that hiss in a pause is not taken for a sharp sound. */
  floorPower: number;
  attackMs: number;
  releaseMs: number;
}

const WINDOW_MS = 4;

/**
 * Turns a band down while it stands out from the whole signal, on all channels alike. The filter itself never
 * moves: only the amount of its effect does, so a fast change cannot click.
 */
export class DynamicCut implements Stage {
  private readonly removed: Filter;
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
    this.removed = new Filter(rack, [removedBy(settings.cut)]);
    this.band = new PowerDetector(rack, settings.detector);
    this.whole = new PowerDetector(rack, []);
    this.gains = rack.allocate(CHUNK_CELLS + 1);
  }

  process(channels: readonly Lane[]): void {
    const { rack } = this;
    this.follow(this.band.read(channels), this.whole.read(channels));
    channels.forEach((lane, channel) =>
      rack.mixRamped(this.removed.run(channel, lane, rack.scratch), this.gains, lane, 'add'),
    );
  }

  private follow(band: Lane, whole: Lane): void {
    const { maxDb, thresholdDb, slope, floorPower, attackMs, releaseMs } = this.settings;
    const [window, attack, release] = [WINDOW_MS, attackMs, releaseMs].map((ms) => this.rack.pace(ms));
    const threshold = dbToGain(thresholdDb) ** 2;
    const fullAt = dbToGain(maxDb / slope) ** 2;
    const fullLoss = 1 - dbToGain(-maxDb);
    let { bandPower, wholePower, depth } = this;
    this.gains[0] = -depth;
    for (let cell = 0; cell < CHUNK_CELLS; cell++) {
      bandPower += window * (band[cell] - bandPower);
      wholePower += window * (whole[cell] - wholePower);
      const over = bandPower / ((wholePower + floorPower) * threshold);
      let wanted = 0;
      if (over >= fullAt) wanted = 1;
      else if (over > 1) wanted = (1 - dbToGain(-slope * powerToDb(over))) / fullLoss;
      depth += (wanted > depth ? attack : release) * (wanted - depth);
      this.gains[cell + 1] = -depth;
    }
    this.bandPower = settled(bandPower);
    this.wholePower = settled(wholePower);
    this.depth = settled(depth);
  }
}
