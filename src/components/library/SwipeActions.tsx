import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/common/Icon';
import { Label } from '@/src/components/common/Label';
import { Tappable } from '@/src/components/common/Tappable';
import { usePalette } from '@/src/theme/palette';

import type { ProjectStep } from './ProjectDialog';

const ACTIONS = [
  { step: 'rename', title: 'Rename', fill: 'blueFill' },
  { step: 'delete', title: 'Delete', fill: 'redFill' },
] as const;

/** What a swipe uncovers. Screen readers and keyboards skip it, and use the row's menu. */
export function SwipeActions({ onChoose }: { onChoose: (step: ProjectStep) => void }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.actions}>
      {ACTIONS.map(({ step, title, fill }) => (
        <Tappable
          key={step}
          testID={`swipe-${step}`}
          tabIndex={-1}
          style={[styles.action, { backgroundColor: palette[fill] }]}
          onPress={() => onChoose(step)}
        >
          <Icon name={step} size={20} color="onFill" />
          <Label look="chip" color="onFill" inBar>
            {title}
          </Label>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { width: 80, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
