// Hum is rebuilt and subtracted. Notches would take the voice at each harmonic too, and ring on into the pauses.
import { fitHum, type HumFit, type HumPrior } from './fitHum';
import { HarmonicMeter, powerOf, type Harmonics } from './harmonicMeter';
import { HumPlayer } from './humPlayer';
import type { Hum } from '../../analysis/noise/schema';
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
  const highestHz = Math.min(BEYOND.times * hz * Math.max(...known), BEYOND.highestHz, 0.48 * sampleRate);
  const powers = new Array<number>(Math.floor(highestHz / hz) + 1).fill(0);
  for (const { harmonic, levelDb } of lines) powers[harmonic] = dbToPower(levelDb);
  const unseen = content === 'speech' ? LOUDER * sum(powers) : Math.max(...powers) / 2;
  const limits = powers.map((power) => (power === 0 ? unseen : content === 'speech' ? Infinity : LOUDER * power));
  return { known, powers, limits: limits.fill(0, 0, 1) };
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

async function* humless(
  input: Track,
  finder: HumFinder,
  fits: SegmentFit[],
  fromFrame: number,
  totalFrames: number,
): AsyncGenerator<Block> {
  const { meter } = finder;
  const { length } = finder.grid;
  const first = Math.floor(fromFrame / length);
  const isFitted = fits.slice(first).filter(Boolean).length > Math.ceil(totalFrames / length) - first;
  // Only fitting needs the seconds around a segment.
  const grid = isFitted ? { before: 0, length, after: 0 } : finder.grid;
  const { before } = grid;
  const player = new HumPlayer(input.info.channels, length);
  for await (const segment of segmentsOf(input, grid, isFitted ? first : first - 1)) {
    const { index, samples, frames } = segment;
    const { presence } = (fits[index + 1] ??= finder.find(segment));
    if (index < first) continue;
    player.samples.forEach((channel, side) => channel.set(samples[side].subarray(before, before + length)));
    // The fit at the segment's start fades into the one at its end.
    for (const end of [0, 1]) {
      const { turn, bend, harmonics } = fits[index + end];
      const phases = Array.from(presence, (_, hop) => {
        const time = hop - end * SEGMENT_HOPS;
        return meter.cyclesAt(index * SEGMENT_HOPS + hop) + ((turn + bend * time) * time) / (2 * Math.PI);
      });
      const gains = Array.from(presence, (isThere, hop) => isThere * Math.abs(1 - end - hop / SEGMENT_HOPS));
      player.subtract(harmonics, phases, gains);
    }
    yield* blocksBetween(player.samples, fromFrame - index * length, frames);
  }
}

export const removeHum: Repair = (input, { profile: { source, content, detail } }) => {
  const { hum } = detail.traits;
  if (!hum) return input;
  const key = JSON.stringify([input.key, 'hum', content, hum]);
  return {
    ...input,
    key,
    blocks: (fromFrame = 0) =>
      humless(input, new HumFinder(hum, content, input.info.sampleRate), fitsOf(key), fromFrame, source.frames),
  };
};
