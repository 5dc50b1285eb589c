import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { autoWash, changeControl, resetControl, restingControls } from '@/src/actions/wash';
import { Button } from '@/src/components/common/Button';
import { InsetGroup } from '@/src/components/common/InsetGroup';
import { Label } from '@/src/components/common/Label';
import { useOpenProject } from '@/src/components/workspace/OpenProject';
import type { PaletteColor } from '@/src/theme/palette';
import { CONTROL_IDS, PRESETS, repairsFor, type ControlId } from 'audio-engine';

import { ControlRow } from './ControlRow';
import { RepairSwitch } from './RepairSwitch';

const GROUP_OF: Record<ControlId, string> = {
  lowCutHz: 'Tone',
  mudCutDb: 'Tone',
  harshCutDb: 'Tone',
  deEssDb: 'Tone',
  compAmount: 'Dynamics',
  stereoWidth: 'Stereo',
  monoBassHz: 'Stereo',
  targetLufs: 'Level',
  ceilingDbtp: 'Level',
};
const GROUPS = [...new Set(Object.values(GROUP_OF))];

/** The nine sliders, the repairs and Re-tune chain, for the Controls screen and the Workspace's side column. */
export function ControlList({ fill }: { fill?: PaletteColor }): ReactElement {
  const view = useOpenProject();
  const { project, chain, report } = view;
  const { name, purpose } = PRESETS[project.presetId];
  const resting = restingControls(view);
  const repairs = report ? repairsFor(report) : [];
  return (
    <View style={styles.list}>
      <Label look="footnote" color="mutedInk" centered>
        {chain.source === 'manual' ? `Adjusted from ${name}` : purpose}
      </Label>
      {repairs.length > 0 && (
        <InsetGroup title="Repairs" fill={fill}>
          {repairs.map((id) => (
            <RepairSwitch key={id} id={id} />
          ))}
        </InsetGroup>
      )}
      {GROUPS.map((group) => (
        <InsetGroup key={group} title={group} fill={fill}>
          {CONTROL_IDS.filter((id) => GROUP_OF[id] === group).map((id) => (
            <ControlRow
              key={id}
              id={id}
              value={chain.controls[id]}
              resting={resting[id]}
              idleReason={
                project.channels === 1 && group === 'Stereo' ? 'Has no effect on a mono recording' : undefined
              }
              onChange={(value) => void changeControl(project.id, id, value)}
              onReset={() => void resetControl(project.id, id)}
            />
          ))}
        </InsetGroup>
      ))}
      <View style={styles.retune}>
        <Button title="Re-tune chain" symbol="wash" onPress={() => void autoWash(project.id)} />
        <Label look="footnote" color="mutedInk" centered>
          Re-tune chain has Auto Wash set all nine controls again, in place of your changes.
        </Label>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 16 },
  retune: { gap: 6 },
});
