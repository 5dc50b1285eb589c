/** A compiled file of `assembly/`, as `npm run build:engine` writes it to `generated/kernels/`. */
export interface KernelBinary {
  wasmBase64: string;
}

export type KernelExports<Functions> = Functions & { memory: WebAssembly.Memory };

/**
 * Gives a factory of kernel instances. Each instance has its own memory and globals, which are its state,
 * so there is no allocator and nothing to free. Kernels use static memory only, so views stay valid.
 */
export function kernelFactory<Functions>({ wasmBase64 }: KernelBinary): () => KernelExports<Functions> {
  let compiled: WebAssembly.Module | undefined;
  return () => {
    compiled ??= new WebAssembly.Module(Uint8Array.from(atob(wasmBase64), (char) => char.charCodeAt(0)));
    return new WebAssembly.Instance(compiled).exports as KernelExports<Functions>;
  };
}
