import type { ExportFormat, ExportMetadata } from '../../model/export';

export interface AudioSpec {
  format: ExportFormat;
  sampleRate: number;
  channels: number;
  /** `null` writes no tags. */
  metadata: ExportMetadata | null;
  /** M4A only: must take every packet, as it is written. Rejecting discards the file. */
  readBack?: (audioSpecificConfig: Uint8Array, packets: AsyncIterable<Uint8Array>) => Promise<void>;
}
