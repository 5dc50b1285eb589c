import { TONE_GRID } from '../bandGrid';

const BANDS = TONE_GRID.count;
/** About a ninth of a second, which fits between two words. */
const LULL_FRAMES = 4;
export const STRETCH_FRAMES = 45;

/** IEC 61672's A curve, as a share of power. It follows how plainly a faint noise is heard. */
function aWeight(hz: number): number {
  const under = (cornerHz: number): number => hz ** 2 / (hz ** 2 + cornerHz ** 2);
  return 1.585 * (under(20.6) * (1 - under(12_194))) ** 2 * under(107.7) * under(737.9);
}

const A_WEIGHTS = Float32Array.from(TONE_GRID.centresHz, aWeight);

/** The A-weighted power of a spectrum on the TONE_GRID. */
export function heardPower(powers: Float32Array): number {
  const weights = A_WEIGHTS;
  let heard = 0;
  for (let band = 0; band < weights.length; band++) heard += powers[band] * weights[band];
  return heard;
}

/** The quietest moment of a stretch of about a second. */
export interface Lull {
  powers: Float32Array;
  heard: number;
  /** The same reading of the stretch's loudest moment. */
  loudest: number;
}

export class LullLog {
  private readonly lulls: Lull[] = [];
  private readonly spectra = new Float32Array(STRETCH_FRAMES * BANDS);
  private readonly heard = new Float32Array(STRETCH_FRAMES);
  private frames = 0;

  add(powers: Float32Array): void {
    this.spectra.set(powers, this.frames * BANDS);
    this.heard[this.frames++] = heardPower(powers);
    if (this.frames === STRETCH_FRAMES) this.endStretch();
  }

  finish(): Lull[] {
    if (this.frames >= LULL_FRAMES) this.endStretch();
    return this.lulls;
  }

  private endStretch(): void {
    const { spectra, heard, frames } = this;
    let [least, most, first] = [Infinity, 0, 0];
    for (let start = 0; start <= frames - LULL_FRAMES; start++) {
      let total = 0;
      for (let frame = start; frame < start + LULL_FRAMES; frame++) total += heard[frame];
      if (total > most) most = total;
      if (total >= least) continue;
      least = total;
      first = start;
    }
    const powers = new Float32Array(BANDS);
    for (let at = first * BANDS; at < (first + LULL_FRAMES) * BANDS;) {
      for (let band = 0; band < BANDS; band++, at++) if (spectra[at] > 0) powers[band] += spectra[at] / LULL_FRAMES;
    }
    this.lulls.push({ powers, heard: Math.max(0, least) / LULL_FRAMES, loudest: most / LULL_FRAMES });
    this.frames = 0;
  }
}
