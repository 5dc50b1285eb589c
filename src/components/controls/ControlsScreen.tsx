import type { ReactElement } from 'react';

import { ControlList } from './ControlList';
import { Screen } from '@/src/components/common/Screen';
import { ScrollColumn } from '@/src/components/common/ScrollColumn';
import { CompareSwitch } from '@/src/components/compare/CompareSwitch';
import { Transport } from '@/src/components/compare/Transport';
import { JobSpinner } from '@/src/components/workspace/JobSpinner';
import { useOpenProject } from '@/src/components/workspace/OpenProject';
import { PresetChips } from '@/src/components/workspace/PresetChips';
import { ProjectError } from '@/src/components/workspace/ProjectError';
import { ShortfallCallout } from '@/src/components/workspace/ShortfallCallout';

export function ControlsScreen(): ReactElement {
  const view = useOpenProject();
  return (
    <Screen title="Controls" grouped actions={<JobSpinner projectId={view.project.id} />}>
      <PresetChips view={view} />
      <ScrollColumn>
        <ProjectError />
        <ControlList view={view} />
        <ShortfallCallout view={view} />
      </ScrollColumn>
      <CompareSwitch view={view} />
      <Transport compact />
    </Screen>
  );
}
