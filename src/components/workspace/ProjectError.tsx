import type { ReactElement } from 'react';

import { cancelJob, retryProject } from '@/src/actions/project';
import { Button } from '@/src/components/common/Button';
import { ButtonRow } from '@/src/components/common/ButtonRow';
import { Callout } from '@/src/components/common/Callout';
import { useReportOpener } from '@/src/components/export/useReportOpener';

import { useOpenProject } from './OpenProject';

export function ProjectError(): ReactElement | null {
  const { project, report } = useOpenProject();
  const openReport = useReportOpener(project.id);
  if (project.errorMessage === null) return null;

  return (
    <Callout tone="fail" message={project.errorMessage}>
      <ButtonRow>
        {report && <Button title="Dismiss" kind="plain" onPress={() => void cancelJob(project.id)} />}
        <Button title="Retry" symbol="reset" onPress={() => void retryProject(project.id).then(openReport)} />
      </ButtonRow>
    </Callout>
  );
}
