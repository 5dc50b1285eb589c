// How each band of a track behaves: how steady and how tonal it is, how it starts and dies away, and which others it
// moves with. That tells what is playing in the band, and an equalizer changes none of it.
import { Moments, type MomentsKernel, type Trait } from './moments';
import * as binary from '../../../generated/kernels/texture';
import { kernelFactory } from '../../dsp/kernel';
import { gainToDb } from '../../dsp/level';
import { TONE_GRID } from '../bandGrid';

/** Each list has a value for each band of TONE_GRID. After a change in this file, fit the norms again. */
export interface Texture {
  /** The average spectrum, in which quiet moments count too. */
  levelsDb: number[];
  /** Other ways to average it, against that one. A colouration shows in all of them, and a loud note only in some. */
  othersDb: number[][];
  traits: number[][];
}

const bandAt = (hz: number): number => TONE_GRID.within([hz, Infinity])[0];
/** Every sample rate carries these. */
const MIDDLE = { from: bandAt(125), to: bandAt(3600) };
const HIGHS = { from: bandAt(2000), to: bandAt(8000) };

type BandSignal = 'size' | 'root' | 'faintness' | 'flatness' | 'bed' | 'bend' | 'rise' | 'change' | 'growth' | 'drift';
type FrameSignal = 'allChange' | 'hit' | 'highHit' | 'tail';

const createKernel = kernelFactory<
  MomentsKernel &
    Record<BandSignal | FrameSignal | 'SLOW_FRAMES' | 'powers', WebAssembly.Global> & {
      takeFrame(from: number, to: number): number;
      readSignals(level: number, from: number, to: number, highFrom: number, highTo: number): void;
    }
>(binary);

function inDb(trait: Trait): Trait {
  return (band) => gainToDb(trait(band) + 1e-9);
}

/** How far a band stands out from a smooth curve through its neighbours, as a note does and a bell does not. */
function rippleOf(dbAt: Trait): Trait {
  const pair = (band: number, away: number): number =>
    dbAt(Math.max(0, band - away)) + dbAt(Math.min(TONE_GRID.count - 1, band + away));
  return (band) => Math.hypot(1, dbAt(band) - (4 * pair(band, 1) - pair(band, 2)) / 6);
}

/** Takes the frames of a `toneSpectrum`. */
export class TextureLog {
  private readonly kernel = createKernel();
  private readonly moments = new Moments(this.kernel);
  private readonly inputs = [this.kernel.powers, this.kernel.flatness].map(
    ({ value }) => new Float32Array(this.kernel.memory.buffer, value, TONE_GRID.count),
  );
  /** Of the last three frames. */
  private readonly levels = new Float64Array(3);
  /** A clip can begin in the middle of a note, which is no hit. */
  private readonly openingFrames: number = this.kernel.SLOW_FRAMES.value;
  private frames = 0;
  private readonly average = this.moments.mean(this.kernel.size);
  private readonly others = this.chooseOthers();
  private readonly traits = this.chooseTraits();

  add(powers: Float32Array, flatness: Float32Array): void {
    const { kernel, inputs, levels } = this;
    inputs[0].set(powers);
    inputs[1].set(flatness);
    levels[this.frames++ % levels.length] = kernel.takeFrame(MIDDLE.from, MIDDLE.to);
    const level = Math.max(levels[0], levels[1], levels[2]);
    if (this.frames <= this.openingFrames || level === 0) return;
    kernel.readSignals(level, MIDDLE.from, MIDDLE.to, HIGHS.from, HIGHS.to);
    this.moments.add(level ** 0.75);
  }

  finish(): Texture {
    this.moments.settle();
    const listed = (trait: Trait): number[] => TONE_GRID.centresHz.map((_, band) => trait(band));
    return { levelsDb: listed(inDb(this.average)), othersDb: this.others.map(listed), traits: this.traits.map(listed) };
  }

  /** In dB against the band's own level. The traits go with this `power` of it. */
  private against(power: number, traits: Trait[]): Trait[] {
    return traits.map((trait) => (band) => inDb(trait)(band) / power - inDb(this.average)(band));
  }

  private chooseOthers(): Trait[] {
    const { moments } = this;
    const { bend, bed, rise, hit } = this.kernel;
    return [
      ...this.against(1, [moments.mean(bend)]),
      ...this.against(0.5, [moments.mean(bed), moments.mean(rise, hit)]),
    ];
  }

  private chooseTraits(): Trait[] {
    const { moments, average } = this;
    const { size, root, faintness, flatness, bed, bend, rise, change, growth, drift } = this.kernel;
    const { allChange, highHit, tail } = this.kernel;
    return [
      ...this.against(1, [moments.mean(size, size), moments.mean(bend, bend)]),
      ...this.against(0.5, [moments.mean(root), moments.mean(root, tail), moments.mean(bed, bed)]),
      ...this.against(0.5, [moments.mean(rise), moments.mean(rise, rise), moments.mean(rise, highHit)]),
      ...this.against(-0.5, [moments.mean(faintness)]),
      ...[flatness, change, growth, drift].map((signal) => moments.mean(signal)),
      ...[3, 6].map((shift) => moments.correlation(root, root, shift)),
      ...[2, 6].map((shift) => moments.correlation(change, change, shift)),
      moments.correlation(rise, rise, 3),
      moments.correlation(change, allChange),
      ...[average, moments.mean(bend)].map((trait) => rippleOf(inDb(trait))),
    ];
  }
}
