import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';

import { AboveKeyboard } from './AboveKeyboard';
import { Label } from './Label';
import { RoundButton } from './RoundButton';

/** A screen opened by a link has nothing behind it, so Back leads to the Library. */
function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenProps {
  /** Centred in the header. Leave it out where the content starts with a large title. */
  title?: string;
  /** `null` shows no Back button. */
  onBack?: (() => void) | null;
  /** Round buttons at the header's end. */
  actions?: ReactNode;
  /** The darker page that inset groups lie on. */
  grouped?: boolean;
  children: ReactNode;
}

/** The page, its header and its safe edges. It shrinks for the keyboard, on edge-to-edge Android too. */
export function Screen({ title, onBack = goBack, actions, grouped, children }: ScreenProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const edges = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <AboveKeyboard style={[styles.fill, { backgroundColor: grouped ? palette.groupedPage : palette.page }]}>
      <View style={[styles.fill, edges]}>
        <View style={styles.header}>
          <View style={styles.side}>
            {onBack && <RoundButton symbol="back" label="Back" color="ink" onPress={onBack} />}
          </View>
          <View style={styles.fill}>
            {title !== undefined && (
              <Label look="headline" role="heading" centered inBar>
                {title}
              </Label>
            )}
          </View>
          <View style={styles.side}>{actions}</View>
        </View>
        {children}
      </View>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    zIndex: 1,
  },
  side: { flexDirection: 'row', gap: 12, minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
});
