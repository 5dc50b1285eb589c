import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSize } from '@/src/hooks/useSize';
import { GUTTER, READING_WIDTH, TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';

import { AboveKeyboard } from './AboveKeyboard';
import { Label } from './Label';
import { RoundButton } from './RoundButton';

const GAP = 10;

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

/** The page, its header and its safe edges. */
export function Screen({ title, onBack = goBack, actions, grouped, children }: ScreenProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [actionsSize, measureActions] = useSize(TOUCH_SIZE);
  const headerWidth = useWindowDimensions().width - insets.left - insets.right - 2 * GUTTER;
  const titleRoom = headerWidth - TOUCH_SIZE - actionsSize.width - 2 * GAP;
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
          {/* As wide as the actions, which centres the title, until the title needs the room. */}
          <View style={[styles.side, styles.yielding, { flexBasis: actionsSize.width }]}>
            {onBack && <RoundButton symbol="back" label="Back" color="ink" onPress={onBack} />}
          </View>
          <View style={[styles.title, { maxWidth: titleRoom }]}>
            {title !== undefined && (
              <Label look="headline" role="heading" centered inBar>
                {title}
              </Label>
            )}
          </View>
          <View onLayout={measureActions} style={styles.side}>
            {actions}
          </View>
        </View>
        {children}
      </View>
    </AboveKeyboard>
  );
}

/** The scrolling body of a form or report, kept to a readable width on a tablet. */
export function ScrollColumn({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.column, styles.body]}>
      {children}
    </ScrollView>
  );
}

/** Stays in view under a ScrollColumn. */
export function FooterBar({ children }: { children: ReactNode }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.bar, { borderColor: palette.hairline }]}>
      <View style={[styles.column, styles.footer]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    zIndex: 1,
  },
  title: { flexGrow: 1 },
  yielding: { flexShrink: 1 },
  side: { flexDirection: 'row', gap: GAP, minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  column: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center', paddingHorizontal: GUTTER },
  body: { paddingTop: GUTTER, paddingBottom: 32, gap: 22 },
  bar: { borderTopWidth: StyleSheet.hairlineWidth, flexShrink: 0 },
  footer: { paddingVertical: 10, gap: 8 },
});
