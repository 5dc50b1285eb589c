/** An evenly spaced sample of a stream of spectra, in fixed memory: when it is full, every other one goes. */
export class FrameSample {
  private readonly store: Float32Array;
  private count = 0;
  private seen = 0;
  private stride = 1;

  constructor(
    private readonly bands: number,
    private readonly capacity: number,
  ) {
    this.store = new Float32Array(bands * capacity);
  }

  add(frame: Float32Array): void {
    if (this.seen++ % this.stride !== 0) return;
    const { store, bands } = this;
    store.set(frame, this.count++ * bands);
    if (this.count < this.capacity) return;
    this.count /= 2;
    this.stride *= 2;
    for (let at = 1; at < this.count; at++) store.copyWithin(at * bands, 2 * at * bands, (2 * at + 1) * bands);
  }

  frames(): Float32Array[] {
    return Array.from({ length: this.count }, (_, at) => this.store.subarray(at * this.bands, (at + 1) * this.bands));
  }
}
