import { CELL_FRAMES, CHUNK_CELLS, CHUNK_FRAMES, type Lane, type Rack } from './rack';

/** Gives the known peaks of a track's cells, as late as a PeakDetector would. */
export function replayedPeaks(peaks: Float32Array): Pick<PeakDetector, 'read'> {
  const chunk = new Float32Array(CHUNK_CELLS);
  let first = -PeakDetector.DELAY_CELLS;
  return {
    read() {
      chunk.fill(0).set(peaks.subarray(Math.max(0, first), first + CHUNK_CELLS), Math.max(0, -first));
      first += CHUNK_CELLS;
      return chunk;
    },
  };
}

/** The true peak of each cell over all channels. It runs one cell behind, since a peak depends on later samples. */
export class PeakDetector {
  static readonly DELAY_CELLS = 1;
  /** Each holds two cells of the last chunk, and then this one. */
  private readonly lines: Lane[];
  private readonly peaks: Lane;
  private hasStarted = false;

  constructor(private readonly rack: Rack) {
    this.lines = rack.allocateLanes(2 * CELL_FRAMES + CHUNK_FRAMES);
    this.peaks = rack.allocate(CHUNK_CELLS);
  }

  /** A peak under `floor` may read as 0, which spares most of the oversampling. */
  read(channels: readonly Lane[], floor: number): Lane {
    this.peaks.fill(0);
    this.lines.forEach((line, channel) => {
      line.copyWithin(0, CHUNK_FRAMES);
      line.set(channels[channel], 2 * CELL_FRAMES);
      if (!this.hasStarted) this.readMirroredOpening(line, floor);
      this.rack.raisePeaks(line.subarray(CELL_FRAMES), this.peaks, floor);
    });
    this.hasStarted = true;
    return this.peaks;
  }

  /** Some meters take a file to start from silence and others mirror its opening, so both peaks are held down. */
  private readMirroredOpening(line: Lane, floor: number): void {
    const start = 2 * CELL_FRAMES;
    for (let back = 1; back <= CELL_FRAMES; back++) line[start - back] = line[start + back];
    this.rack.raisePeaks(line.subarray(start), this.peaks.subarray(1), floor, 1);
    line.fill(0, 0, start);
  }
}
