import assert from 'node:assert/strict';

export function assertNear(actual: number | null, expected: number, tolerance: number, what = ''): void {
  const isNear = actual !== null && Math.abs(actual - expected) <= tolerance;
  assert.ok(isNear, `${what} ${actual} is not within ${tolerance} of ${expected}`);
}
