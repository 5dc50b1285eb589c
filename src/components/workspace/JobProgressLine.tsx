import type { ReactElement } from 'react';

import { cancelJob } from '@/src/actions/project';
import { ProgressLine } from '@/src/components/common/ProgressLine';
import { useProjectJob } from '@/src/hooks/useProject';

/** The only part that redraws with each progress report. */
export function JobProgressLine({ projectId }: { projectId: string }): ReactElement {
  return (
    <ProgressLine progress={useProjectJob(projectId)?.progress ?? null} onCancel={() => void cancelJob(projectId)} />
  );
}
