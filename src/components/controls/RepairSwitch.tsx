import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { setRepair } from '@/src/actions/wash';
import { Label } from '@/src/components/common/Label';
import { Toggle } from '@/src/components/common/SwitchRow';
import { useOpenProject } from '@/src/components/workspace/OpenProject';
import { GUTTER, TOUCH_SIZE } from '@/src/theme/measures';
import { REPAIRS, type RepairId } from 'audio-engine';

/** A row of Controls, or a line of the card that calls for the repair. */
export function RepairSwitch({ id, onCard }: { id: RepairId; onCard?: boolean }): ReactElement {
  const { project, recipe } = useOpenProject();
  const { label, hint } = REPAIRS[id];
  return (
    <View style={[styles.line, !onCard && styles.row]}>
      <View style={styles.words}>
        <Label look={onCard ? 'label' : 'row'}>{label}</Label>
        <Label look="footnote" color="mutedInk">
          {hint}
        </Label>
      </View>
      <Toggle
        title={label}
        value={recipe?.repairs.includes(id) ?? false}
        onChange={(isOn) => void setRepair(project.id, id, isOn)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  row: { paddingHorizontal: GUTTER, paddingVertical: 10 },
  words: { flex: 1 },
});
