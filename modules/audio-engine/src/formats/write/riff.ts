import { joinBytes } from '../bytes';

export type BytePart = string | ArrayLike<number>;

/** Joins parts, with text as UTF-8. */
export function bytesOf(...parts: BytePart[]): Uint8Array {
  return joinBytes(
    parts.map((part) => (typeof part === 'string' ? new TextEncoder().encode(part) : new Uint8Array(part))),
  );
}

export function littleEndian(value: number, bytes: 2 | 4): number[] {
  return Array.from({ length: bytes }, (_, at) => (value >>> (8 * at)) & 0xff);
}

/** The byte that keeps the next chunk on an even offset. */
export function padding(size: number): Uint8Array {
  return new Uint8Array(size % 2);
}

export function chunk(id: string, ...parts: BytePart[]): Uint8Array {
  const body = bytesOf(...parts);
  return bytesOf(id, littleEndian(body.length, 4), body, padding(body.length));
}
