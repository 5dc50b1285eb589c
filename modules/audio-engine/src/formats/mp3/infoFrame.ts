import { codeAt, viewOf } from '../bytes';
import type { Mp3Header } from './frameHeader';

/** What an encoder says of the file in a first frame that holds no audio. */
export interface InfoFrame {
  /** Of the audio frames that follow; 0 where it was left unset. */
  count: number;
  /** Of all frames; 0 where it was left unset. */
  bytes: number;
  /** Samples that the encoder added at each end. */
  gapless: { delay: number; padding: number } | null;
}

const VBRI_START = 36;
/** The optional fields of a Xing header, in the order of their flags. */
const XING_FIELD_BYTES = [4, 4, 100, 4];

/** Reads a Xing, Info or VBRI header, and LAME's extension of the first two. */
export function parseInfoFrame(frame: Uint8Array, { bodyStart }: Mp3Header): InfoFrame | null {
  const view = viewOf(frame);
  const numberAt = (at: number): number => (at + 4 <= frame.length ? view.getUint32(at) : 0);
  if (codeAt(frame, VBRI_START) === 'VBRI') {
    return { count: numberAt(VBRI_START + 14), bytes: numberAt(VBRI_START + 10), gapless: null };
  }
  if (!/^(Xing|Info)$/.test(codeAt(frame, bodyStart))) return null;

  const flags = numberAt(bodyStart + 4);
  let at = bodyStart + 8;
  const [count, bytes] = XING_FIELD_BYTES.map((size, field) => {
    if (!(flags & (1 << field))) return 0;
    at += size;
    return numberAt(at - size);
  });
  const edges = numberAt(at + 20);
  const isLame = /^(LAME|Lavf|Lavc)$/.test(codeAt(frame, at));
  return { count, bytes, gapless: isLame ? { delay: (edges >> 12) & 0xfff, padding: edges & 0xfff } : null };
}
