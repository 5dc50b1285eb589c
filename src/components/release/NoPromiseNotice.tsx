import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/src/components/common/Icon';
import { Label } from '@/src/components/common/Label';
import { PinnedNotes } from '@/src/components/common/PinnedNotes';
import { FooterBar } from '@/src/components/common/Screen';
import { NO_PROMISE_NOTICE } from '@/src/release/wording';
import { BAR_TEXT_SCALE } from '@/src/theme/typography';

/** Pinned under the checklist. It takes no props, so no state can hide it. */
export function NoPromiseNotice(): ReactElement {
  return (
    <FooterBar>
      <PinnedNotes contentContainerStyle={styles.notice}>
        <Icon name="info" size={18} color="blueInk" />
        <Label look="footnote" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.words}>
          {NO_PROMISE_NOTICE}
        </Label>
      </PinnedNotes>
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10 },
  words: { flex: 1 },
});
