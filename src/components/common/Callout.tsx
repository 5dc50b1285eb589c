import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { GROUP_RADIUS } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import { TONES, type Tone } from '@/src/theme/tones';
import { BAR_TEXT_SCALE } from '@/src/theme/typography';

import { Icon } from './Icon';
import { Label } from './Label';
import { IconButton } from './RoundButton';

interface CalloutProps {
  tone: Tone;
  message: string;
  /** Gives it a close button. */
  onDismiss?: () => void;
  /** A button that answers it. */
  children?: ReactNode;
}

/** A message in the page. A failure, or news that can be dismissed, is also announced to screen readers. */
export function Callout({ tone, message, onDismiss, children }: CalloutProps): ReactElement {
  const { color, symbol } = TONES[tone];
  const backgroundColor = `${usePalette()[color]}1A`;
  const isAlert = tone === 'fail' || onDismiss !== undefined;

  useEffect(() => {
    if (isAlert) AccessibilityInfo.announceForAccessibility(message);
  }, [isAlert, message]);

  return (
    <View role={isAlert ? 'alert' : undefined} style={[styles.callout, { backgroundColor }]}>
      <View style={styles.line}>
        <Icon name={symbol} size={19} color={color} />
        {/* An alert is pinned in little room, which it shares with its buttons. */}
        <Label look="secondary" maxFontSizeMultiplier={isAlert ? BAR_TEXT_SCALE : undefined} style={styles.message}>
          {message}
        </Label>
        {onDismiss && (
          <IconButton
            symbol="close"
            label="Dismiss"
            size={17}
            color="mutedInk"
            onPress={onDismiss}
            style={styles.close}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { borderRadius: GROUP_RADIUS, padding: 12, gap: 10 },
  line: { flexDirection: 'row', gap: 10 },
  message: { flex: 1 },
  close: { margin: -12, marginLeft: -10 },
});
