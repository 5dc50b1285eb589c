import { chunk, bytesOf, type BytePart } from './riff';
import type { ExportMetadata } from '../../model/export';
import { syncsafe } from '../tags/id3';
import type { Cover } from '../track';

const UTF8 = [3];
const FRONT_COVER = 3;

function id3Frame(id: string, ...parts: BytePart[]): Uint8Array {
  const body = bytesOf(UTF8, ...parts);
  return bytesOf(id, syncsafe(body.length), [0, 0], body);
}

/**
 * Readers know one kind of WAV tag or the other, so both are written: LIST/INFO, and ID3v2.4, which names its
 * text encoding and has a place for the explicit flag and the cover.
 */
export function wavTagChunks({ title, artist, aiNote, explicit }: ExportMetadata, cover?: Cover): Uint8Array {
  const fields = [
    { text: title, infoId: 'INAM', id3Id: 'TIT2', id3Prefix: '' },
    { text: artist, infoId: 'IART', id3Id: 'TPE1', id3Prefix: '' },
    { text: aiNote, infoId: 'ICMT', id3Id: 'COMM', id3Prefix: 'eng\0' },
  ].filter(({ text }) => text !== '');
  const info = fields.map(({ text, infoId }) => chunk(infoId, text, [0]));
  const frames = bytesOf(
    ...fields.map(({ text, id3Id, id3Prefix }) => id3Frame(id3Id, id3Prefix, text)),
    id3Frame('TXXX', 'ITUNESADVISORY\0', explicit ? '1' : '0'),
    cover ? id3Frame('APIC', cover.mimeType, [0, FRONT_COVER, 0], cover.data) : [],
  );
  return bytesOf(
    info.length > 0 ? chunk('LIST', 'INFO', ...info) : [],
    chunk('id3 ', 'ID3', [4, 0, 0], syncsafe(frames.length), frames),
  );
}
