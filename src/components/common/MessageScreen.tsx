import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CenteredMessage } from './CenteredMessage';
import { Screen } from './Screen';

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
  content: { flexGrow: 1 },
});
