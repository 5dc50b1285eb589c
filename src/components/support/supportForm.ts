import { z } from 'zod';

const MAX_MESSAGE_LENGTH = 4000;

export const supportFormSchema = z.object({
  message: z
    .string()
    .trim()
    .min(1, 'Say what happened.')
    .max(MAX_MESSAGE_LENGTH, `Use at most ${MAX_MESSAGE_LENGTH} characters.`),
  withEngineCheck: z.boolean(),
  /** The project whose audio the user will be asked to confirm. */
  projectId: z.string().nullable(),
});

export type SupportFormValues = z.infer<typeof supportFormSchema>;
