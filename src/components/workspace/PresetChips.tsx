import type { ReactElement } from 'react';

import { choosePreset } from '@/src/actions/wash';
import { ChipRow } from '@/src/components/common/ChipRow';
import type { ProjectView } from '@/src/storage/records';
import { PRESET_IDS, PRESETS } from 'audio-engine';

const CHOICES = PRESET_IDS.map((id) => ({ value: id, label: PRESETS[id].name, detail: PRESETS[id].purpose }));

export function PresetChips({ view: { project, chain, report } }: { view: ProjectView }): ReactElement {
  return (
    <ChipRow
      label="Preset"
      choices={CHOICES}
      value={chain.source === 'manual' ? null : project.presetId}
      disabled={!report}
      onChange={(presetId) => void choosePreset(project.id, presetId)}
    />
  );
}
