// A small convolutional network along the bands of a spectrum.
import { inner } from '../../dsp/statistics';

/** For each band, its values. */
export type Sheet = Float64Array[];

export interface Layer {
  /** For each output, a weight for each of what `surroundings` gives. All bands share them. */
  weights: Float64Array[];
  /** Each band has its own. */
  biases: Sheet;
}

/** Which rows of a sheet layer `depth` reads at a band. The last is the mean of all bands. */
export function reachOf(band: number, depth: number, bands: number): number[] {
  const step = Math.max(1, depth);
  return [Math.max(0, band - step), band, Math.min(bands - 1, band + step), bands];
}

/** For each band, the rows in its reach, end to end. */
function surroundings(sheet: Sheet, depth: number): Sheet {
  const overall = new Float64Array(sheet[0].length);
  for (const row of sheet) for (let at = 0; at < row.length; at++) overall[at] += row[at] / sheet.length;
  return sheet.map((_, band) => {
    const reach = reachOf(band, depth, sheet.length);
    const joined = new Float64Array(reach.length * overall.length);
    reach.forEach((row, at) => joined.set(sheet[row] ?? overall, at * overall.length));
    return joined;
  });
}

/** All layers but the last are rectified. `inputs` is what each layer read, which training needs. */
export function runNetwork(layers: Layer[], input: Sheet): { output: Sheet; inputs: Sheet[] } {
  const inputs: Sheet[] = [];
  const output = layers.reduce((sheet, { weights, biases }, depth) => {
    const least = depth < layers.length - 1 ? 0 : -Infinity;
    return (inputs[depth] = surroundings(sheet, depth)).map((values, band) => {
      const row = biases[band].slice();
      for (let at = 0; at < row.length; at++) row[at] = Math.max(least, row[at] + inner(weights[at], values));
      return row;
    });
  }, input);
  return { output, inputs };
}
