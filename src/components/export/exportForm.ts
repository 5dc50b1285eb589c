import { z } from 'zod';

import { MAX_NAME_LENGTH, type ProjectView } from '@/src/storage/records';
import { EXPORT_FORMAT_IDS, RATE_CHOICES, suggestedTags, type ExportFormat, type SourceTags } from 'audio-engine';

const text = (most: number): z.ZodString => z.string().trim().max(most, `Use at most ${most} characters.`);

export const exportFormSchema = z.object({
  choices: z.object({ format: z.enum(EXPORT_FORMAT_IDS), rate: z.literal(RATE_CHOICES), stereo: z.boolean() }),
  fileName: text(2 * MAX_NAME_LENGTH).min(1, 'Give the file a name.'),
  metadata: z.object({ title: text(250), artist: text(250), explicit: z.boolean(), aiNote: text(1000) }),
});

export type ExportFormValues = z.infer<typeof exportFormSchema>;

/** Filled in so that one tap gives a tagged file: from the last export, or else the source's tags and the project's name. */
export function initialExportValues(
  { project, exports: [latest] }: Pick<ProjectView, 'project' | 'exports'>,
  tags: SourceTags,
  format: ExportFormat,
): ExportFormValues {
  return {
    choices: { format, rate: 'keep', stereo: false },
    fileName: project.name,
    metadata: latest?.metadata ?? suggestedTags(tags, project.name),
  };
}
