import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER } from '@/src/theme/measures';
import type { SymbolName } from '@/src/theme/symbols';
import { TONES, type Tone } from '@/src/theme/tones';

import { Icon } from './Icon';
import { Label } from './Label';
import { Screen } from './Screen';

interface CenteredMessageProps {
  symbol: SymbolName;
  tone?: Tone;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills a page that has one thing to say. */
export function CenteredMessage({ symbol, tone, title, message, children }: CenteredMessageProps): ReactElement {
  return (
    <View style={styles.page}>
      <Icon name={symbol} size={56} color={tone ? TONES[tone].color : 'blue'} />
      <Label look="title" role="heading" aria-live="polite" centered style={styles.words}>
        {title}
      </Label>
      <Label look="secondary" color="mutedInk" centered style={styles.words}>
        {message}
      </Label>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** A screen that a link led to. Its buttons are the way out, since nothing may lie behind it. */
export function MessageScreen(message: ComponentProps<typeof CenteredMessage>): ReactElement {
  return (
    <Screen onBack={null}>
      <ScrollView contentContainerStyle={styles.content}>
        <CenteredMessage {...message} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: GUTTER, paddingBottom: 72, gap: 8 },
  words: { width: '100%', maxWidth: 360 },
  actions: { width: '100%', maxWidth: 280, marginTop: GUTTER, gap: 10 },
  content: { flexGrow: 1 },
});
