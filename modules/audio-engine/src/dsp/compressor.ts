import { PowerDetector } from './filter';
import { powerToDb } from './level';
import { lufsToPower } from './loudnessScale';
import { CHUNK_CELLS, settled, type Lane, type Rack, type Stage } from './rack';

export interface CompressorSettings {
  /** The track's own loudness, which passes at unity gain. */
  trackLufs: number;
  thresholdLufs: number;
  /** dB of reduction for each dB over the threshold: 1 - 1/ratio. */
  slope: number;
  /** Under this level the gain is held, so that a pause does not swell with noise. */
  pauseLufs: number;
  attackMs: number;
}

const KNEE_DB = 8;
const RELEASE_MS = 350;
/** `Math.exp` takes a fifth of the time of `dbToGain`, which counts once a cell. */
const NEPERS_PER_DB = Math.LN10 / 20;

function reductionDb(overDb: number, slope: number): number {
  const intoKnee = Math.max(0, overDb + KNEE_DB / 2);
  return slope * (intoKnee < KNEE_DB ? intoKnee ** 2 / (2 * KNEE_DB) : overDb);
}

/** Feed-forward, stereo-linked and soft-kneed. It listens K-weighted, so that bass does not make it pump. */
export class Compressor implements Stage {
  private readonly detector: PowerDetector;
  private readonly gains: Lane;
  private readonly makeupDb: number;
  private power = 0;
  private takenDb: number;

  constructor(
    private readonly rack: Rack,
    private readonly settings: CompressorSettings,
  ) {
    this.detector = PowerDetector.loudness(rack);
    this.gains = rack.allocate(CHUNK_CELLS + 1).fill(1);
    this.makeupDb = reductionDb(settings.trackLufs - settings.thresholdLufs, settings.slope);
    this.takenDb = this.makeupDb;
  }

  process(channels: readonly Lane[]): void {
    this.follow(this.detector.read(channels));
    for (const lane of channels) this.rack.mixRamped(lane, this.gains, lane, 'replace');
  }

  private follow(powers: Lane): void {
    const { gains, makeupDb } = this;
    const { thresholdLufs, slope, pauseLufs, attackMs } = this.settings;
    const [window, attack, release] = [2 * attackMs, attackMs, RELEASE_MS].map((ms) =>
      this.rack.smoothingCoefficient(ms),
    );
    const threshold = lufsToPower(thresholdLufs);
    const pause = lufsToPower(pauseLufs);
    let { power, takenDb } = this;
    gains[0] = gains[CHUNK_CELLS];
    for (let cell = 0; cell < CHUNK_CELLS; cell++) {
      power += window * (powers[cell] - power);
      if (power > pause) {
        const wantedDb = reductionDb(powerToDb(power / threshold), slope);
        takenDb += (wantedDb > takenDb ? attack : release) * (wantedDb - takenDb);
      }
      gains[cell + 1] = Math.exp((makeupDb - takenDb) * NEPERS_PER_DB);
    }
    this.power = settled(power);
    this.takenDb = settled(takenDb);
  }
}
