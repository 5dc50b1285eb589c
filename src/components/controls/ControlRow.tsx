import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { adjustableProps } from '@/src/components/common/adjustable';
import { Label } from '@/src/components/common/Label';
import { IconButton } from '@/src/components/common/RoundButton';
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

  const end = (limit: number): ReactElement => (
    <Label look="tiny" color="mutedInk" inBar>
      {formatControl(id, limit)}
    </Label>
  );

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Label look="row">{label}</Label>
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
        <IconButton
          symbol="reset"
          label={`Reset ${label}`}
          size={20}
          color={value === resting ? 'mutedInk' : 'blue'}
          disabled={value === resting}
          onPress={onReset}
        />
      </View>
      <View style={styles.range}>
        {end(min)}
        {end(max)}
      </View>
    </View>
  );
}

/** Brings the reset's symbol in line with the value above it. */
const RESET_OVERHANG = 12;

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingVertical: 10 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  line: { flexDirection: 'row', alignItems: 'center', marginRight: -RESET_OVERHANG },
  range: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginRight: TOUCH_SIZE - RESET_OVERHANG,
  },
});
