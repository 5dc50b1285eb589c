import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowShape } from '@/src/hooks/useWindowShape';
import { CARD_RADIUS, GUTTER } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';

import { AboveKeyboard } from './AboveKeyboard';
import { Label } from './Label';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  /** Android's Back, Escape, and a tap outside. */
  onClose: () => void;
  /** Keeps a stray tap outside from losing typed text. */
  sticky?: boolean;
  children: ReactNode;
}

/** A centred card. It stands in for `Alert`, which does nothing on the web. */
export function Dialog({ visible, title, message, onClose, sticky, children }: DialogProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isSideways = useWindowShape() === 'sideways';
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <AboveKeyboard style={[styles.fill, { backgroundColor: palette.scrim }]}>
        <View style={[styles.stage, { paddingTop: insets.top + GUTTER, paddingBottom: insets.bottom + GUTTER }]}>
          {!sticky && <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />}
          <View
            onAccessibilityEscape={onClose}
            style={[styles.card, isSideways && styles.wide, { backgroundColor: palette.surface }]}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, isSideways && styles.low]}
            >
              <Label look="headline" role="heading" centered>
                {title}
              </Label>
              {message && (
                <Label look="secondary" centered>
                  {message}
                </Label>
              )}
              {children}
            </ScrollView>
          </View>
        </View>
      </AboveKeyboard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: GUTTER },
  card: { width: '100%', maxWidth: 340, flexShrink: 1, borderRadius: CARD_RADIUS, overflow: 'hidden' },
  wide: { maxWidth: 480 },
  low: { paddingVertical: 12, gap: 4 },
  content: { padding: 20, gap: 12 },
});
