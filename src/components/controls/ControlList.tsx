import type { ReactElement } from 'react';

import { autoWash, changeControl, resetControl, restingControls } from '@/src/actions/wash';
import { Button } from '@/src/components/common/Button';
import { InsetGroup } from '@/src/components/common/InsetGroup';
import { Label } from '@/src/components/common/Label';
import type { ProjectView } from '@/src/storage/records';
import type { PaletteColor } from '@/src/theme/palette';
import { CONTROL_IDS, PRESETS, type ControlId } from 'audio-engine';

import { ControlRow } from './ControlRow';

const STEREO_CONTROLS: ControlId[] = ['stereoWidth', 'monoBassHz'];

/** The nine sliders and Re-tune chain, for the Controls screen and the tablet's side column. */
export function ControlList({ view, fill }: { view: ProjectView; fill?: PaletteColor }): ReactElement {
  const { project, chain } = view;
  const { name, purpose } = PRESETS[project.presetId];
  const resting = restingControls(view);
  return (
    <>
      <Label look="footnote" color="mutedInk" centered>
        {chain.source === 'manual' ? `Adjusted from ${name}` : `${name}: ${purpose}`}
      </Label>
      <InsetGroup fill={fill}>
        {CONTROL_IDS.map((id) => (
          <ControlRow
            key={id}
            id={id}
            value={chain.controls[id]}
            resting={resting[id]}
            idleReason={
              project.channels === 1 && STEREO_CONTROLS.includes(id) ? 'Has no effect on a mono recording' : undefined
            }
            onChange={(value) => void changeControl(project.id, id, value)}
            onReset={() => void resetControl(project.id, id)}
          />
        ))}
      </InsetGroup>
      <Button title="Re-tune chain" symbol="wash" onPress={() => void autoWash(project.id)} />
      <Label look="footnote" color="mutedInk" centered>
        Re-tune chain has Auto Wash set all nine controls again, in place of your changes.
      </Label>
    </>
  );
}
