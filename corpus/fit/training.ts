// Trains a network by backpropagation, with AdamW (Loshchilov and Hutter 2019).
import { reachOf, runNetwork, type Layer, type Sheet } from 'audio-engine/analysis/tone/network';
import { inner, sum } from 'audio-engine/dsp/statistics';

export interface Example {
  input: Sheet;
  /** Of the loss, for each of the network's outputs. */
  gradientAt(output: Sheet): Sheet;
}

const BATCH = 32;
const MOST_RATE = 0.005;
const WARM_UP_SHARE = 0.1;
const DECAY = 0.5;
const MEMORY = { gradient: 0.9, square: 0.99 };
/** So that one odd recording cannot throw the network off. */
const MOST_GRADIENT = 10;

const rowsOf = (layers: Layer[]): Sheet => layers.flatMap(({ weights, biases }) => [...weights, ...biases]);
const zeros = (rows: number, width: number): Sheet => Array.from({ length: rows }, () => new Float64Array(width));

function addTo(target: Float64Array, times: number, values: Float64Array, from = 0): void {
  for (let at = 0; at < target.length; at++) target[at] += times * values[from + at];
}

/** `widths` runs from the input's to the output's. The last layer starts at nothing. */
export function newNetwork(bands: number, widths: number[], random: () => number): Layer[] {
  return widths.slice(1).map((width, depth) => {
    const inputs = reachOf(0, depth, bands).length * widths[depth];
    const size = depth < widths.length - 2 ? Math.sqrt(3 / inputs) : 0;
    return {
      weights: zeros(width, inputs).map((row) => row.map(() => size * (2 * random() - 1))),
      biases: zeros(bands, width),
    };
  });
}

function backpropagate(layers: Layer[], { input, gradientAt }: Example, gradients: Layer[]): void {
  const { output, inputs } = runNetwork(layers, input);
  const raw = gradientAt(output);
  const scale = Math.min(1, MOST_GRADIENT / Math.sqrt(sum(raw.map((row) => inner(row, row)))));
  let after = raw.map((row): Float64Array => row.map((value) => scale * value));
  for (let depth = layers.length - 1; depth >= 0; depth--) {
    const { weights } = layers[depth];
    const width = depth > 0 ? layers[depth - 1].weights.length : 0;
    const before = zeros(input.length + 1, width);
    const joined = new Float64Array(depth > 0 ? weights[0].length : 0);
    after.forEach((row, band) => {
      addTo(gradients[depth].biases[band], 1, row);
      joined.fill(0);
      for (let unit = 0; unit < row.length; unit++) {
        if (row[unit] === 0) continue;
        addTo(gradients[depth].weights[unit], row[unit], inputs[depth][band]);
        addTo(joined, row[unit], weights[unit]);
      }
      reachOf(band, depth, input.length).forEach((reached, at) => addTo(before[reached], 1, joined, at * width));
    });
    const overall = before.pop()!;
    after = before.map((row, band) => {
      addTo(row, 1 / input.length, overall);
      const own = inputs[depth][band].subarray(width);
      for (let unit = 0; unit < width; unit++) if (own[unit] === 0) row[unit] = 0;
      return row;
    });
  }
}

export function train(layers: Layer[], examples: number, draw: () => Example): void {
  const blank = (): Layer[] => {
    const copy = structuredClone(layers);
    for (const row of rowsOf(copy)) row.fill(0);
    return copy;
  };
  const gradients = blank();
  const [rows, slopes, means, squares] = [layers, gradients, blank(), blank()].map(rowsOf);
  const steps = examples / BATCH;
  for (let step = 0; step < steps; step++) {
    for (let count = 0; count < BATCH; count++) backpropagate(layers, draw(), gradients);
    const rate = MOST_RATE * Math.min(step / steps / WARM_UP_SHARE, (1 - step / steps) / (1 - WARM_UP_SHARE));
    rows.forEach((row, index) => {
      const [slope, mean, square] = [slopes[index], means[index], squares[index]];
      for (let at = 0; at < row.length; at++) {
        mean[at] += (1 - MEMORY.gradient) * (slope[at] - mean[at]);
        square[at] += (1 - MEMORY.square) * (slope[at] * slope[at] - square[at]);
        row[at] -= rate * (mean[at] / (Math.sqrt(square[at]) + 1e-8) + DECAY * row[at]);
      }
      slope.fill(0);
    });
  }
}
