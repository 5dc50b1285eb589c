import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runNetwork } from 'audio-engine/analysis/tone/network';
import { seededRandom } from 'audio-engine/dsp/random';
import { mean } from 'audio-engine/dsp/statistics';

import { newNetwork, train } from './training';

test('a network learns a rule that needs its hidden layer and the mean of all bands', () => {
  const random = seededRandom(1);
  const layers = newNetwork(4, [1, 8, 1], random);
  const draw = () => {
    const values = Array.from({ length: 4 }, () => 4 * random() - 2);
    const wanted = values.map((value) => Math.abs(value) - mean(values.map(Math.abs)));
    return {
      input: values.map((value) => Float64Array.of(value)),
      gradientAt: (output) => output.map(([value], band) => Float64Array.of(value - wanted[band])),
    };
  };
  train(layers, 32_000, draw);
  const errors = Array.from({ length: 50 }, draw).flatMap(({ input, gradientAt }) =>
    gradientAt(runNetwork(layers, input).output),
  );
  assert.ok(mean(errors.map(([error]) => Math.abs(error))) < 0.05);
});
