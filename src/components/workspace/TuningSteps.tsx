import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/common/Icon';
import { Label } from '@/src/components/common/Label';
import { CONTROLS, formatControl, type TuningStep } from 'audio-engine';

/** Each control as Auto Wash set it, with the reason. */
export function TuningSteps({ steps }: { steps: readonly TuningStep[] }): ReactElement {
  return (
    <>
      {steps.map(({ control, value, changed, reason }) => (
        <View key={control} accessible style={styles.step}>
          <Icon name={changed ? 'pass' : 'unchanged'} size={17} color={changed ? 'blue' : 'mutedInk'} />
          <View style={styles.grow}>
            <View style={styles.line}>
              <Label look="chip" style={styles.grow}>
                {CONTROLS[control].label}
              </Label>
              <Label look="chip" color={changed ? 'blueInk' : 'mutedInk'} figures>
                {formatControl(control, value)}
              </Label>
            </View>
            <Label look="footnote" color="mutedInk">
              {reason}
            </Label>
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 8 },
  line: { flexDirection: 'row' },
  grow: { flex: 1 },
});
