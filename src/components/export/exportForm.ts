import { z } from 'zod';

import { MAX_NAME_LENGTH, type ExportOrder, type ProjectView } from '@/src/storage/records';
import { exportChoicesSchema, suggestedTags, type ExportFormat, type SourceTags } from 'audio-engine';

const text = (most: number): z.ZodString => z.string().trim().max(most, `Use at most ${most} characters.`);

export const exportFormSchema = exportChoicesSchema
  .extend({
    fileName: text(2 * MAX_NAME_LENGTH).min(1, 'Give the file a name.'),
    title: text(250),
    artist: text(250),
    explicit: z.boolean(),
    aiNote: text(1000),
  })
  .transform(({ format, rate, stereo, fileName, ...metadata }): ExportOrder => ({
    choices: { format, rate, stereo },
    fileName,
    metadata,
  }));

export type ExportFormValues = z.input<typeof exportFormSchema>;

/** In the form's order. */
export const FIELD_LABELS = {
  stereo: 'Export as stereo',
  fileName: 'File name',
  title: 'Title',
  artist: 'Artist',
  explicit: 'Explicit content',
  aiNote: 'AI-use note',
} satisfies Partial<Record<keyof ExportFormValues, string>>;

/**
 * An export that is under way or waits for Retry. Otherwise filled in so that one tap gives a tagged file: from the
 * last export, or else the source's tags and the project's name.
 */
export function initialExportValues(
  { project, pending, exports: [latest] }: Pick<ProjectView, 'project' | 'pending' | 'exports'>,
  tags: SourceTags,
  format: ExportFormat,
): ExportFormValues {
  const order = pending.export;
  if (order) return { ...order.choices, fileName: order.fileName, ...order.metadata };
  const suggested = suggestedTags(tags, project.name);
  const aiNote = latest?.metadata.aiNote || suggested.aiNote;
  return { format, rate: 'keep', stereo: false, fileName: project.name, ...(latest?.metadata ?? suggested), aiNote };
}
