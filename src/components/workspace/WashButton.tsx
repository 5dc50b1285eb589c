import type { ReactElement } from 'react';

import { choosePreset } from '@/src/actions/wash';
import { Button } from '@/src/components/common/Button';
import type { ProjectView } from '@/src/storage/records';
import { PRESETS } from 'audio-engine';

/** The first render: Auto Wash, or the preset that Settings gives new projects. */
export function WashButton({ view: { project, report } }: { view: ProjectView }): ReactElement {
  return (
    <Button
      kind="filled"
      symbol="wash"
      title={project.presetId === 'auto' ? 'Auto Wash' : PRESETS[project.presetId].name}
      disabled={!report}
      onPress={() => void choosePreset(project.id, project.presetId)}
    />
  );
}
