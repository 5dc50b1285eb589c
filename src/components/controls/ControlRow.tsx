import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { adjustableProps } from '@/src/components/common/adjustable';
import { Icon } from '@/src/components/common/Icon';
import { Label } from '@/src/components/common/Label';
import { Tappable } from '@/src/components/common/Tappable';
import { GUTTER, TOUCH_SIZE } from '@/src/theme/measures';
import { selectionHaptic } from '@/src/utils/haptics';
import { CONTROLS, formatControl, snapControl, type ControlId } from 'audio-engine';

import { Slider } from './Slider';

/** A key press or a screen reader's swipe crosses the range in about this many steps. */
const NUDGES = 20;

interface ControlRowProps {
  id: ControlId;
  value: number;
  /** What reset returns to. */
  resting: number;
  /** Why the control does nothing for this track. */
  idleReason?: string;
  onChange: (value: number) => void;
  onReset: () => void;
}

export function ControlRow({ id, value, resting, idleReason, onChange, onReset }: ControlRowProps): ReactElement {
  const { label, hint, min, max, step } = CONTROLS[id];
  const [dragged, setDragged] = useState<number | null>(null);
  // Holds the thumb where it was put until the stored value follows.
  const [released, setReleased] = useState<{ from: number; to: number } | null>(null);
  if (released && released.from !== value) setReleased(null);

  const shown = dragged ?? released?.to ?? value;
  const valueAt = (position: number): number => snapControl(id, min + position * (max - min));
  const nudge = Math.max(step, (max - min) / NUDGES);

  const commit = (next: number): void => {
    if (next === (released?.to ?? value)) return;
    selectionHaptic();
    setReleased({ from: value, to: next });
    onChange(next);
  };

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Label look="row" style={styles.grow}>
          {label}
        </Label>
        <Label look="row" color="blueInk" figures>
          {formatControl(id, shown)}
        </Label>
      </View>
      <Label look="footnote" color="mutedInk">
        {idleReason ?? hint}
      </Label>
      <View style={styles.line}>
        <Slider
          {...adjustableProps({
            label,
            valueText: formatControl(id, shown),
            value: shown,
            min,
            max,
            onStep: (direction) => idleReason ?? commit(snapControl(id, shown + direction * nudge)),
          })}
          position={(shown - min) / (max - min)}
          disabled={idleReason !== undefined}
          onDrag={(position) => setDragged(position === null ? null : valueAt(position))}
          onRelease={(position) => commit(valueAt(position))}
        />
        <Tappable aria-label={`Reset ${label}`} disabled={value === resting} onPress={onReset} style={styles.reset}>
          <Icon name="reset" size={20} color="blue" />
        </Tappable>
      </View>
      <View style={styles.range}>
        <Label look="tiny" color="mutedInk">
          {formatControl(id, min)}
        </Label>
        <Label look="tiny" color="mutedInk">
          {formatControl(id, max)}
        </Label>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  reset: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
  range: { flexDirection: 'row', justifyContent: 'space-between', marginRight: TOUCH_SIZE, marginTop: -4 },
});
