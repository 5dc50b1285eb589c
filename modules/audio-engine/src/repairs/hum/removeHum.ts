// Hum is rebuilt and subtracted. Notches would take the voice at each harmonic too, and ring on into the pauses.
import { fitHum, type HumFit, type HumPrior } from './fitHum';
import { HarmonicMeter, PARTS, powerOf, type Harmonics } from './harmonicMeter';
import type { Hum } from '../../analysis/noise/schema';
import { Fft, MAX_FFT_SIZE } from '../../dsp/fft';
import { dbToPower } from '../../dsp/level';
import { sum } from '../../dsp/statistics';
import type { Track } from '../../formats/track';
import type { Content } from '../../model/analysis';
import type { Block } from '../../ports';
import type { Repair } from '../repair';
import { blocksBetween, keptResults, segmentsOf, type Grid, type Segment } from '../segments';

/** The hum is fitted once a second, to the three seconds on either side. */
const SEGMENT_HOPS = 25;
const REACH_HOPS = 75;
/** Harmonics are sought this many times as high as analysis saw any, up to a limit. */
const BEYOND = { times: 12, highestHz: 8000 };
/** A frame with less than this share of the hum's usual power has none: it is muted, or the hum has stopped. */
const ABSENT = dbToPower(-14);
const LOUDER = dbToPower(6);

/** The fit at a segment's end, and whether there is hum at each hop from its start to its end. */
interface SegmentFit extends HumFit {
  presence: Uint8Array;
}

const fitsOf = keptResults<SegmentFit>();

/** The limits are tighter in music, where a held note can lie on a harmonic. */
function priorOf({ hz, lines }: Hum, content: Content, sampleRate: number): HumPrior {
  const known = lines.map(({ harmonic }) => harmonic);
  const powers = lines.map(({ levelDb }) => dbToPower(levelDb));
  const highestHz = Math.min(BEYOND.times * hz * Math.max(...known), BEYOND.highestHz, 0.48 * sampleRate);
  const unseen = content === 'speech' ? LOUDER * sum(powers) : Math.max(...powers) / 2;
  const limits = new Array<number>(Math.floor(highestHz / hz) + 1).fill(0).fill(unseen, 1);
  known.forEach((harmonic, at) => (limits[harmonic] = content === 'speech' ? Infinity : LOUDER * powers[at]));
  return { known, limits };
}

class HumFinder {
  readonly grid: Grid;
  readonly meter: HarmonicMeter;
  private readonly prior: HumPrior;
  private readonly leastPower: number;
  /** The frames that the last segment read, by their place in the track. The next shares most of them. */
  private frames = new Map<number, Harmonics | null>();

  constructor(hum: Hum, content: Content, sampleRate: number) {
    this.prior = priorOf(hum, content, sampleRate);
    this.meter = new HarmonicMeter(hum.hz, this.prior.limits.length - 1, sampleRate);
    this.leastPower = ABSENT * sum(hum.lines.map(({ levelDb }) => dbToPower(levelDb)));
    const { hop } = this.meter;
    this.grid = {
      before: (REACH_HOPS - SEGMENT_HOPS + 1) * hop,
      length: SEGMENT_HOPS * hop,
      after: (REACH_HOPS + 1) * hop,
    };
  }

  find({ index, samples }: Segment): SegmentFit {
    const first = (index + 1) * SEGMENT_HOPS - REACH_HOPS;
    const frames = Array.from({ length: 2 * REACH_HOPS + 1 }, (_, at) => {
      const kept = this.frames.get(first + at);
      return kept === undefined ? this.read(samples, at, first + at) : kept;
    });
    this.frames = new Map(frames.map((frame, at) => [first + at, frame]));
    const presence = new Uint8Array(SEGMENT_HOPS + 1).map((_, hop) => {
      const at = REACH_HOPS - SEGMENT_HOPS + hop;
      // The voice can cancel the hum for one frame.
      return frames[at] || (frames[at - 1] && frames[at + 1]) ? 1 : 0;
    });
    return { ...fitHum(frames, this.meter, this.prior), presence };
  }

  private read(samples: Block, at: number, frame: number): Harmonics | null {
    const harmonics = this.meter.read(samples, (at + 1) * this.meter.hop, frame);
    return sum(this.prior.known.map((harmonic) => powerOf(harmonics, harmonic))) > this.leastPower ? harmonics : null;
  }
}

/** One cycle of the hum, for left and for right. It is valid until `fft` is used again. */
function cycleOf(fft: Fft, harmonics: Harmonics): Block {
  const [real, imaginary] = [fft.real.fill(0), fft.imaginary.fill(0)];
  for (let harmonic = 1; harmonic < harmonics.length / PARTS; harmonic++) {
    const [leftRe, leftIm, rightRe, rightIm] = harmonics.subarray(PARTS * harmonic);
    real[harmonic] = (leftRe + rightIm) / 2;
    imaginary[harmonic] = (rightRe - leftIm) / 2;
    real[fft.size - harmonic] = (leftRe - rightIm) / 2;
    imaginary[fft.size - harmonic] = (rightRe + leftIm) / 2;
  }
  fft.transform();
  return [real, imaginary];
}

/** Plays `cycle` through phases, in cycles, and gains that both run straight from one hop to the next. */
function subtract(samples: Float32Array, cycle: Float32Array, phases: number[], gains: number[]): void {
  const hop = samples.length / SEGMENT_HOPS;
  const last = cycle.length - 1;
  for (let corner = 0, at = 0; corner < SEGMENT_HOPS; corner++) {
    const slope = (gains[corner + 1] - gains[corner]) / hop;
    const step = (cycle.length * (phases[corner + 1] - phases[corner])) / hop;
    let place = cycle.length * (phases[corner] - Math.floor(phases[corner]));
    for (let gain = gains[corner], end = at + hop; at < end; at++, gain += slope, place += step) {
      const whole = place | 0;
      const earlier = cycle[whole & last];
      samples[at] -= gain * (earlier + (place - whole) * (cycle[(whole + 1) & last] - earlier));
    }
  }
}

async function* humless(input: Track, finder: HumFinder, fits: SegmentFit[], fromFrame: number): AsyncGenerator<Block> {
  const { grid, meter } = finder;
  const { before, length } = grid;
  const fft = new Fft(MAX_FFT_SIZE);
  const output = Array.from({ length: input.info.channels }, () => new Float32Array(length));
  const first = Math.floor(fromFrame / length);
  for await (const segment of segmentsOf(input, grid, first - 1)) {
    const { index, samples, frames } = segment;
    const { presence } = (fits[index + 1] ??= finder.find(segment));
    if (index < first) continue;
    output.forEach((channel, side) => channel.set(samples[side].subarray(before, before + length)));
    // The fit at the segment's start fades into the one at its end.
    for (const end of [0, 1]) {
      const { turn, bend, harmonics } = fits[index + end];
      const phases = Array.from(presence, (_, hop) => {
        const time = hop - end * SEGMENT_HOPS;
        return meter.cyclesAt(index * SEGMENT_HOPS + hop) + ((turn + bend * time) * time) / (2 * Math.PI);
      });
      const gains = Array.from(presence, (isThere, hop) => isThere * Math.abs(1 - end - hop / SEGMENT_HOPS));
      const cycles = cycleOf(fft, harmonics);
      output.forEach((channel, side) => subtract(channel, cycles[side], phases, gains));
    }
    yield* blocksBetween(output, fromFrame - index * length, frames);
  }
}

export const removeHum: Repair = (input, { profile: { content, detail } }) => {
  const { hum } = detail.traits;
  if (!hum) return input;
  const key = JSON.stringify([input.key, 'hum', content, hum]);
  return {
    ...input,
    key,
    blocks: (fromFrame = 0) =>
      humless(input, new HumFinder(hum, content, input.info.sampleRate), fitsOf(key), fromFrame),
  };
};
