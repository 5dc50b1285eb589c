/** The C interface of Xiph's RNNoise. */
interface Library {
  memory: WebAssembly.Memory;
  __wasm_call_ctors(): void;
  malloc(bytes: number): number;
  rnnoise_create(model: number): number;
  rnnoise_process_frame(state: number, output: number, input: number): number;
  rnnoise_destroy(state: number): void;
}

export const RNNOISE_RATE = 48_000;
const FRAME = 480;
const BUILT_IN_MODEL = 0;

function fail(): never {
  throw new Error('RNNoise stopped.');
}

/** A small recurrent network that was trained to tell speech from everything else. */
export class Rnnoise {
  private readonly library: Library;
  private readonly frame: Float32Array;

  constructor(wasm: Uint8Array<ArrayBuffer>) {
    const env = {
      emscripten_memcpy_big: (to: number, from: number, length: number) =>
        void heap.copyWithin(to, from, from + length),
      emscripten_resize_heap: fail,
      __assert_fail: fail,
    };
    this.library = new WebAssembly.Instance(new WebAssembly.Module(wasm), { env }).exports as unknown as Library;
    const heap = new Uint8Array(this.library.memory.buffer);
    this.library.__wasm_call_ctors();
    this.frame = new Float32Array(heap.buffer, this.library.malloc(FRAME * Float32Array.BYTES_PER_ELEMENT), FRAME);
  }

  /** Replaces mono samples, on the scale of 16-bit ones, by the speech in them. It remembers nothing of earlier calls. */
  keepSpeech(samples: Float32Array): void {
    const { library, frame } = this;
    const state = library.rnnoise_create(BUILT_IN_MODEL);
    for (let at = 0; at < samples.length + FRAME; at += FRAME) {
      frame.fill(0).set(samples.subarray(at, at + FRAME));
      library.rnnoise_process_frame(state, frame.byteOffset, frame.byteOffset);
      // Its output is one frame late.
      if (at > 0) samples.set(frame.subarray(0, samples.length - at + FRAME), at - FRAME);
    }
    library.rnnoise_destroy(state);
  }
}
