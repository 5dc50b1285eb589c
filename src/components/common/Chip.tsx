import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GROUP_RADIUS, TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';

import { Label } from './Label';
import { Tappable, type TappableProps } from './Tappable';

interface ChipProps extends Omit<TappableProps, 'children' | 'style'> {
  title: string;
  chosen: boolean;
}

/** One choice of a radio group. */
export function Chip({ title, chosen, ...tappable }: ChipProps): ReactElement {
  const palette = usePalette();
  return (
    <Tappable role="radio" aria-checked={chosen} {...tappable} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: chosen ? palette.blueFill : palette.chip }]}>
        <Label look="chip" color={chosen ? 'onFill' : 'ink'} inBar>
          {title}
        </Label>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  chip: { borderRadius: GROUP_RADIUS, paddingHorizontal: 14, paddingVertical: 8 },
});
