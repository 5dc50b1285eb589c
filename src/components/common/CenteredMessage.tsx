import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '@/src/theme/measures';
import type { SymbolName } from '@/src/theme/symbols';
import { type Tone, TONES } from '@/src/theme/tones';

import { Icon } from './Icon';
import { Label } from './Label';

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

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: GUTTER, paddingBottom: 72, gap: 8 },
  words: { width: '100%', maxWidth: 360 },
  actions: { width: '100%', maxWidth: 280, marginTop: GUTTER, gap: 10 },
});
