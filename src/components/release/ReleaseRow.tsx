import Checkbox from 'expo-checkbox';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/src/components/common/Badge';
import { Icon } from '@/src/components/common/Icon';
import { Label } from '@/src/components/common/Label';
import { Tappable } from '@/src/components/common/Tappable';
import type { ReleaseFinding } from '@/src/release/findings';
import { ITEM_WORDING } from '@/src/release/wording';
import type { ReleaseItem } from '@/src/storage/records';
import { GUTTER, TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import type { SymbolName } from '@/src/theme/symbols';
import { TONES, type Tone } from '@/src/theme/tones';
import { useIsLargeText } from '@/src/theme/typography';

const FINDING_LOOKS: Record<ReleaseFinding['state'], { tone: Tone; symbol: SymbolName; word: string }> = {
  ok: { tone: 'pass', symbol: 'pass', word: 'OK' },
  warn: { tone: 'warn', symbol: 'warn', word: 'Check' },
  todo: { tone: 'quiet', symbol: 'todo', word: 'To do' },
};
const MARK_SIZE = 22;
const MARK_GAP = 12;

interface ReleaseRowProps {
  item: ReleaseItem;
  /** `null` for an item that the user ticks. */
  finding: ReleaseFinding | null;
  /** What is known about an item that the user ticks. */
  reminder: string | null;
  onTick: (ticked: boolean) => void;
  onDismiss: () => void;
}

export function ReleaseRow({ item, finding, reminder, onTick, onDismiss }: ReleaseRowProps): ReactElement {
  const palette = usePalette();
  const { title, advice, notice } = ITEM_WORDING[item.key];
  const headingStyle = [styles.heading, useIsLargeText() && styles.wholeLine];
  const isTicked = item.state === 'ok';
  const look = finding && FINDING_LOOKS[finding.state];
  const evidence = finding?.evidence ?? reminder;
  const heading = (
    <Label look="row" style={styles.title}>
      {title}
    </Label>
  );

  return (
    <View testID={`release-${item.key}`} style={styles.row}>
      <View style={styles.top}>
        {look ? (
          <View accessible style={headingStyle}>
            <Icon name={look.symbol} size={MARK_SIZE} color={TONES[look.tone].color} />
            <View style={styles.judged}>
              {heading}
              <Badge tone={look.tone} text={look.word} />
            </View>
          </View>
        ) : (
          // The whole line is the target, since the box alone is too small for a thumb.
          <Tappable
            role="checkbox"
            aria-checked={isTicked}
            aria-label={title}
            onPress={() => onTick(!isTicked)}
            style={headingStyle}
          >
            <View aria-hidden style={styles.inert}>
              {isTicked ? (
                <Checkbox value color={palette.blueFill} style={styles.box} />
              ) : (
                // Unticked, the library's box is solid white on the web, whatever the page's colour.
                <View style={[styles.box, styles.emptyBox, { borderColor: palette.grey }]} />
              )}
            </View>
            {heading}
          </Tappable>
        )}
        <Tappable aria-label={`Dismiss ${title}`} onPress={onDismiss} style={styles.dismiss}>
          <Label look="chip" color="blueInk">
            Dismiss
          </Label>
        </Tappable>
      </View>
      <View style={styles.words}>
        {evidence && <Label look="secondary">{evidence}</Label>}
        <Label look="secondary" color="mutedInk">
          {advice}
        </Label>
        {notice && (
          <Label look="footnote" style={[styles.notice, { borderColor: palette.blue }]}>
            {notice}
          </Label>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: GUTTER, paddingTop: 2, paddingBottom: 12 },
  // Under large text, Dismiss takes a line of its own.
  top: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  wholeLine: { minWidth: '100%' },
  heading: { flex: 1, minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: MARK_GAP },
  judged: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: MARK_GAP,
    rowGap: 2,
    paddingVertical: 6,
  },
  title: { flexShrink: 1 },
  inert: { pointerEvents: 'none' },
  box: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: 6, overflow: 'hidden' },
  emptyBox: { borderWidth: 2 },
  dismiss: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: GUTTER },
  words: { paddingLeft: MARK_SIZE + MARK_GAP, paddingRight: GUTTER, gap: 6 },
  notice: { borderLeftWidth: 2, paddingLeft: 8 },
});
