export type BytePart = string | ArrayLike<number>;

/** Joins parts, with text as UTF-8. */
export function joinBytes(...parts: BytePart[]): Uint8Array {
  const pieces = parts.map((part) => (typeof part === 'string' ? new TextEncoder().encode(part) : part));
  const whole = new Uint8Array(pieces.reduce((size, piece) => size + piece.length, 0));
  let at = 0;
  for (const piece of pieces) {
    whole.set(piece, at);
    at += piece.length;
  }
  return whole;
}

export function littleEndian(value: number, bytes: 2 | 4): number[] {
  return Array.from({ length: bytes }, (_, at) => (value >>> (8 * at)) & 0xff);
}

/** The byte that keeps the next chunk on an even offset. */
export function padding(size: number): Uint8Array {
  return new Uint8Array(size % 2);
}

export function chunk(id: string, ...parts: BytePart[]): Uint8Array {
  const body = joinBytes(...parts);
  return joinBytes(id, littleEndian(body.length, 4), body, padding(body.length));
}
