import { z } from 'zod';

export const levelKinds = z.enum(['true-peak', 'sample-peak', 'loud', 'quiet', 'silent', 'lead', 'tail']);
export type LevelKind = z.infer<typeof levelKinds>;
