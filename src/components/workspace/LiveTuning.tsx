import type { ReactElement } from 'react';

import { Label } from '@/src/components/common/Label';
import { useProjectJob } from '@/src/hooks/useProject';
import { formatLevel } from 'audio-engine';

import { TuningSteps } from './TuningSteps';

/** What Auto Wash has decided so far. Each line appears when the engine reports it. */
export function LiveTuning({ projectId }: { projectId: string }): ReactElement | null {
  const job = useProjectJob(projectId);
  if (!job?.tuning) return null;
  return (
    <>
      <Label look="headline" role="heading">
        Auto Wash is tuning
      </Label>
      {job.progress?.rounds?.map(({ lufs, truePeakDbtp }, round) => (
        <Label key={round} look="footnote" figures>
          Round {round + 1} measured {formatLevel(lufs, 'LUFS')}, peaking at {formatLevel(truePeakDbtp, 'dBTP')}
        </Label>
      ))}
      <TuningSteps steps={job.tuning} />
    </>
  );
}
