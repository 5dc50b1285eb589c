import type { LevelEnvelope } from './envelope';
import { PowerDetector } from '../../dsp/filter';
import { dbToGain } from '../../dsp/level';
import { lufsToPower } from '../../dsp/loudnessScale';
import { PeakDetector } from '../../dsp/peakDetector';
import { CELL_FRAMES, CHUNK_CELLS, Rack } from '../../dsp/rack';
import type { MeterPair } from '../../metering/meter';
import type { Block } from '../../ports';

/** 16 MB, which holds every cell of 23 minutes at 48 kHz. */
const MAX_ENTRIES = 2 ** 21;
/** The loudest target under the lowest ceiling leaves peaks 7 dB over the loudness, less what limiting takes. */
const LOWEST_LIMITED = dbToGain(4);

interface EnvelopeSetup {
  sampleRate: number;
  channels: number;
  frames: number;
  sourceLufs: number;
}

/** Takes each chunk's cell powers, and reads its peaks. */
class EnvelopeMeter {
  private readonly envelope: LevelEnvelope;
  private readonly cells: number;
  private readonly pooling: number;
  private readonly sourcePower: number;
  private readonly peakDetector: PeakDetector;
  private poweredCells = 0;
  private peakedCells = -PeakDetector.DELAY_CELLS;
  private powerSum = 0;

  constructor({ sampleRate, channels, frames, sourceLufs }: EnvelopeSetup) {
    this.cells = Math.ceil(frames / CELL_FRAMES);
    this.pooling = Math.max(0, Math.ceil(Math.log2(this.cells / MAX_ENTRIES)));
    this.sourcePower = lufsToPower(sourceLufs);
    this.peakDetector = new PeakDetector(new Rack(sampleRate, channels));
    const entries = (this.cells >> this.pooling) + 1;
    this.envelope = {
      sampleRate,
      frames,
      entryFrames: CELL_FRAMES << this.pooling,
      peaks: new Float32Array(entries),
      floor: 0,
      powers: new Float32Array(entries),
      highestPeak: 0,
    };
  }

  take(cellPowers: Float32Array): void {
    const { poweredCells: first, cells, pooling } = this;
    const { powers } = this.envelope;
    const weight = 2 ** -pooling;
    let total = 0;
    for (let cell = 0; cell < CHUNK_CELLS && first + cell <= cells; cell++) {
      powers[(first + cell) >> pooling] += weight * cellPowers[cell];
      total += cellPowers[cell];
    }
    this.powerSum += total;
    this.poweredCells += CHUNK_CELLS;
  }

  push(chunk: Block): void {
    const { peakedCells: first, cells, pooling } = this;
    const { peaks } = this.envelope;
    let highest = this.envelope.highestPeak;
    // The chain can take most of the source's level away, so the floor also follows what has come through.
    const level = Math.sqrt(Math.min(this.sourcePower, this.powerSum / this.poweredCells));
    const floor = Math.min(highest, level * LOWEST_LIMITED);
    this.envelope.floor = Math.max(this.envelope.floor, floor);
    const cellPeaks = this.peakDetector.read(chunk, floor);
    for (let cell = 0; cell < CHUNK_CELLS && first + cell <= cells; cell++) {
      const peak = cellPeaks[cell];
      const entry = Math.max(0, first + cell) >> pooling;
      if (peak > peaks[entry]) peaks[entry] = peak;
      if (peak > highest) highest = peak;
    }
    this.envelope.highestPeak = highest;
    this.peakedCells += CHUNK_CELLS;
  }

  finish(): LevelEnvelope {
    return this.envelope;
  }
}

/** They take whole chunks. */
export const ENVELOPE_METERS: MeterPair<EnvelopeSetup, LevelEnvelope> = {
  first({ sampleRate, channels }, emit) {
    const rack = new Rack(sampleRate, channels);
    const [lanes, detector] = [rack.allocateLanes(), PowerDetector.loudness(rack)];
    return {
      push(chunk) {
        lanes.forEach((lane, channel) => lane.set(chunk[channel]));
        emit(detector.read(lanes));
      },
      finish: () => {},
    };
  },
  second: (setup) => new EnvelopeMeter(setup),
};
