// A pop is a puff of air on the microphone: a short burst under the pitch of any voice.
import { PowerDetector } from '../../dsp/filter';
import { highPass, steepLowPass } from '../../dsp/filterShape';
import { dbToPower, powerToDb } from '../../dsp/level';
import { lufsToPower } from '../../dsp/loudnessScale';
import { CELL_FRAMES, CHUNK_CELLS, Rack, type Lane } from '../../dsp/rack';
import { Reblocker } from '../../dsp/reblocker';
import { percentile } from '../../dsp/statistics';
import { HEARD_POP_DB } from '../../faults/voice';
import { grouped, lengthOf, spanOf, type Span } from '../../model/span';
import type { Block } from '../../ports';
import type { Gathered } from '../detector';

const BAND_HZ = { from: 15, to: 72 };
/** One this strong against the voice switches the repair on, which then takes the weaker ones too. */
const PLAIN_POP_DB = -1;
/** Hum, rumble and a very deep voice fill the band much of the time. A pop stands out from that. */
const OVER_USUAL = { rank: 0.75, db: 12 };
/** A pop has died away at this level against the voice. */
const TAIL_DB = -18;
/** The filters' delay, and the rise of a pop before it is seen. */
const LEAD_MS = 20;
const LONGEST_MS = 400;
/** Speech falls this far within this time on each side. The music of an intro, whose drums thump too, does not. */
const PAUSE = { withinMs: 4000, underDb: 14, overFloorDb: 5 };

/** The power under the voice, about a hundred times a second. */
export class PopLog {
  private readonly cellMs: number;
  private readonly lanes: Lane[];
  private readonly reblocker: Reblocker;
  private readonly detector: PowerDetector;
  private readonly chunks: Float32Array[] = [];
  private cells = new Float32Array(0);

  constructor(lowRate: number, channels: number) {
    const rack = new Rack(lowRate, channels);
    this.cellMs = (1000 * CELL_FRAMES) / lowRate;
    this.lanes = rack.allocateLanes();
    this.reblocker = new Reblocker(this.lanes);
    this.detector = new PowerDetector(rack, [highPass(BAND_HZ.from, lowRate), ...steepLowPass(BAND_HZ.to, lowRate)]);
  }

  push(lows: Block): void {
    for (const chunk of this.reblocker.push(lows)) this.chunks.push(this.detector.read(chunk).slice());
  }

  finish(): void {
    const last = this.detector.read(this.lanes).subarray(0, this.reblocker.filled / CELL_FRAMES);
    this.cells = new Float32Array(this.chunks.length * CHUNK_CELLS + last.length);
    [...this.chunks, last].forEach((cells, at) => this.cells.set(cells, at * CHUNK_CELLS));
  }

  /** The strongest moment in a span, against the loudness of the voice. */
  strengthDb({ startMs, endMs }: Span, lufs: number): number {
    let highest = Number.MIN_VALUE;
    for (let at = Math.floor(startMs / this.cellMs); at < endMs / this.cellMs; at++)
      highest = Math.max(highest, this.powerAt(at));
    return powerToDb(highest) - powerToDb(lufsToPower(lufs));
  }

  pops({ loudness: { stepPowers, stepFrames }, source }: Gathered, lufs: number): Span[] {
    const voice = lufsToPower(lufs);
    const powers = this.cells.map((_, at) => this.powerAt(at));
    const usualDb = powerToDb(percentile(powers, OVER_USUAL.rank) / voice);
    const leastDb = Math.max(HEARD_POP_DB, usualDb + OVER_USUAL.db);
    const tail = voice * dbToPower(Math.max(TAIL_DB, usualDb + OVER_USUAL.db / 3));
    const pause = Math.max(
      voice * dbToPower(-PAUSE.underDb),
      percentile(stepPowers, 0.1) * dbToPower(PAUSE.overFloorDb),
    );
    const stepAt = (ms: number): number => Math.max(0, (ms * source.sampleRate) / (1000 * stepFrames));
    const hasPause = (fromMs: number, toMs: number): boolean =>
      stepPowers.slice(stepAt(fromMs), stepAt(toMs)).some((power) => power < pause);
    const isInSpeech = ({ startMs, endMs }: Span): boolean => {
      const [fromMs, toMs] = [startMs - PAUSE.withinMs, endMs + PAUSE.withinMs];
      const [before, after] = [hasPause(fromMs, startMs), hasPause(endMs, toMs)];
      return (before && (after || toMs > source.durationMs)) || (after && fromMs < 0);
    };
    const bursts: Span[] = [];
    powers.forEach((power, at) => {
      if (power > tail) bursts.push({ startMs: at * this.cellMs, endMs: (at + 1) * this.cellMs });
    });
    const pops = grouped(bursts, 2 * LEAD_MS)
      .map(spanOf)
      .filter((span) => lengthOf(span) <= LONGEST_MS && this.strengthDb(span, lufs) > leastDb && isInSpeech(span))
      .map(({ startMs, endMs }) => ({ startMs: Math.max(0, Math.round(startMs - LEAD_MS)), endMs: Math.round(endMs) }));
    return pops.some((pop) => this.strengthDb(pop, lufs) >= PLAIN_POP_DB) ? pops : [];
  }

  /** Over two cells, which is about one wave of a pop. */
  private powerAt(cell: number): number {
    return ((this.cells[cell - 1] ?? 0) + (this.cells[cell] ?? 0)) / 2;
  }
}
