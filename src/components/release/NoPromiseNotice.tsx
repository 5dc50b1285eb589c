import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { FooterBar } from '@/src/components/common/FooterBar';
import { Icon } from '@/src/components/common/Icon';
import { Label } from '@/src/components/common/Label';
import { NO_PROMISE_NOTICE } from '@/src/release/wording';

/** Pinned under the checklist. It takes no props, so no state can hide it. */
export function NoPromiseNotice(): ReactElement {
  // Under very large text the notice scrolls in place, so that it does not push the checklist out.
  const maxHeight = useWindowDimensions().height / 3;
  return (
    <FooterBar>
      <ScrollView style={{ maxHeight }} contentContainerStyle={styles.notice}>
        <Icon name="info" size={18} color="blueInk" />
        <Label look="footnote" style={styles.words}>
          {NO_PROMISE_NOTICE}
        </Label>
      </ScrollView>
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10 },
  words: { flex: 1 },
});
