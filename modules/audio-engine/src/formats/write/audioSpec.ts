import type { ExportFormat, ExportMetadata } from '../../model/export';

export interface AudioSpec {
  format: ExportFormat;
  sampleRate: number;
  channels: number;
  /** `null` writes no tags. */
  metadata: ExportMetadata | null;
}
