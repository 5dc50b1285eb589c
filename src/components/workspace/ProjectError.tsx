import { useState, type ReactElement } from 'react';

import { cancelJob, retryProject } from '@/src/actions/project';
import { Button, ButtonRow } from '@/src/components/common/Button';
import { Callout } from '@/src/components/common/Callout';
import { useReportOpener } from '@/src/components/export/useReportOpener';
import { ProjectDialog } from '@/src/components/library/ProjectDialog';

import { useOpenProject } from './OpenProject';

/** `onRetry` is for a screen that holds a newer request than the one that failed. */
export function ProjectError({ onRetry }: { onRetry?: () => void }): ReactElement | null {
  const { project, report } = useOpenProject();
  const openReport = useReportOpener(project.id);
  const [isRemoving, setRemoving] = useState(false);
  if (project.errorMessage === null) return null;

  const retry = onRetry ?? ((): void => void retryProject(project.id).then(openReport));
  return (
    <Callout tone="fail" message={project.errorMessage}>
      {project.isUnreadable ? (
        <Button title="Remove project" symbol="delete" onPress={() => setRemoving(true)} />
      ) : (
        <ButtonRow>
          {report && <Button title="Dismiss" kind="plain" onPress={() => void cancelJob(project.id)} />}
          <Button title="Retry" symbol="reset" onPress={retry} />
        </ButtonRow>
      )}
      {isRemoving && <ProjectDialog project={project} firstStep="delete" onClose={() => setRemoving(false)} />}
    </Callout>
  );
}
