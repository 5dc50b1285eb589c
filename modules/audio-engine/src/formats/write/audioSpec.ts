import type { ExportFormat, ExportMetadata } from '../../model/export';
import type { Cover } from '../track';

export interface AudioSpec {
  format: ExportFormat;
  sampleRate: number;
  channels: number;
  /** Trades speed for memory. */
  isLong?: boolean;
  /** `null` writes no tags. */
  metadata: ExportMetadata | null;
  /** Goes with the tags. */
  cover?: Cover;
  /** M4A only: must take every packet, as it is written. Rejecting discards the file. */
  readBack?: (audioSpecificConfig: Uint8Array, packets: AsyncIterable<Uint8Array>) => Promise<void>;
}
