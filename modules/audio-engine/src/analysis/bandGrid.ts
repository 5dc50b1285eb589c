/** From and to, in Hz. */
export type Range = readonly [number, number];

/** Bands of equal width in octaves, with an edge or a centre at 1 kHz. */
export class BandGrid {
  readonly edgesHz: number[];
  readonly centresHz: number[];

  /** `firstEdge` counts bands from 1 kHz. */
  constructor(
    readonly perOctave: number,
    firstEdge: number,
    readonly count: number,
  ) {
    const hzAt = (band: number): number => 1000 * 2 ** ((firstEdge + band) / perOctave);
    this.edgesHz = Array.from({ length: count + 1 }, (_, band) => hzAt(band));
    this.centresHz = Array.from({ length: count }, (_, band) => hzAt(band + 0.5));
  }

  /** The bands whose centres lie in the range. */
  within([from, to]: Range): number[] {
    return [...this.centresHz.keys()].filter((band) => this.centresHz[band] >= from && this.centresHz[band] < to);
  }
}

/** Sixths of an octave from 44 Hz to 22.6 kHz. */
export const TONE_GRID = new BandGrid(6, -27, 54);
/** The same range in thirds: each is two of those bands. */
export const THIRDS_GRID = new BandGrid(3, -13.5, 27);
/** Thirds of an octave centred on 12.5 to 250 Hz. */
export const BASS_GRID = new BandGrid(3, -19.5, 14);

export function sumOver(values: ArrayLike<number>, bands: readonly number[]): number {
  let total = 0;
  for (let at = 0; at < bands.length; at++) total += values[bands[at]];
  return total;
}

/** Of spectra on TONE_GRID. */
export function meanPowers(moments: readonly { powers: Float32Array }[]): Float32Array {
  const means = new Float32Array(TONE_GRID.count);
  for (const { powers } of moments) {
    for (let band = 0; band < means.length; band++) means[band] += Math.max(0, powers[band]) / moments.length;
  }
  return means;
}
