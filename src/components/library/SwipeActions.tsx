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

const ACTION_WIDTH = 80;

interface SwipeActionsProps {
  /** Until a swipe starts only the space is kept, which makes a row cheaper to scroll in. */
  shown: boolean;
  onChoose: (step: ProjectStep) => void;
}

/** What a swipe uncovers. Screen readers and keyboards skip it, and use the row's menu. */
export function SwipeActions({ shown, onChoose }: SwipeActionsProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.actions}>
      {shown &&
        ACTIONS.map(({ step, title, fill }) => (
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
  actions: { width: ACTIONS.length * ACTION_WIDTH, flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
