import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { GROUP_RADIUS } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import { TONES, type Tone } from '@/src/theme/tones';

import { Icon } from './Icon';
import { Label } from './Label';

interface CalloutProps {
  tone: Tone;
  message: string;
  /** A button that answers it. */
  children?: ReactNode;
}

/** A message in the page. A failure is also announced to screen readers. */
export function Callout({ tone, message, children }: CalloutProps): ReactElement {
  const { color, symbol } = TONES[tone];
  const backgroundColor = `${usePalette()[color]}1A`;
  const isFailure = tone === 'fail';

  useEffect(() => {
    if (isFailure) AccessibilityInfo.announceForAccessibility(message);
  }, [isFailure, message]);

  return (
    <View role={isFailure ? 'alert' : undefined} style={[styles.callout, { backgroundColor }]}>
      <View style={styles.line}>
        <Icon name={symbol} size={19} color={color} />
        <Label look="secondary" style={styles.message}>
          {message}
        </Label>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { borderRadius: GROUP_RADIUS, padding: 12, gap: 10 },
  line: { flexDirection: 'row', gap: 10 },
  message: { flex: 1 },
});
