import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GROUP_RADIUS, GUTTER, TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import { selectionHaptic } from '@/src/utils/haptics';

import type { Choice } from './ChoiceGroup';
import { Label } from './Label';
import { Tappable } from './Tappable';

interface ChipRowProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function ChipRow<Value>({ label, choices, value, onChange, disabled }: ChipRowProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label={label}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Tappable
            key={choice.label}
            role="radio"
            aria-checked={isChosen}
            accessibilityHint={choice.detail}
            disabled={disabled}
            style={styles.target}
            onPress={() => {
              selectionHaptic();
              onChange(choice.value);
            }}
          >
            <View style={[styles.chip, { backgroundColor: isChosen ? palette.blueFill : palette.chip }]}>
              <Label look="chip" color={isChosen ? 'onFill' : 'ink'} inBar>
                {choice.label}
              </Label>
            </View>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: GUTTER, gap: 8 },
  target: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  chip: { borderRadius: GROUP_RADIUS, paddingHorizontal: 14, paddingVertical: 8 },
});
