import type { Content } from 'audio-engine';

import { askProject } from './jobs/runJobs';
import { askForContent } from './rules/requests';

/** Analyzes the track again as music or speech, and then renders it again if it had been rendered. */
export function correctContent(id: string, content: Content): Promise<void> {
  return askProject(id, (state) => askForContent(state, content));
}
