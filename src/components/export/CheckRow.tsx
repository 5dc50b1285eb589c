import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/src/components/common/Badge';
import { Icon } from '@/src/components/common/Icon';
import { Label } from '@/src/components/common/Label';
import { GUTTER } from '@/src/theme/measures';
import { TONES } from '@/src/theme/tones';
import type { Verdict, VerificationCheck } from 'audio-engine';

const VERDICT_WORDS: Record<Verdict, string> = { pass: 'Pass', warn: 'Warning', fail: 'Fail' };

export function VerdictBadge({ verdict }: { verdict: Verdict }): ReactElement {
  return <Badge tone={verdict} text={VERDICT_WORDS[verdict]} />;
}

function Reading({ name, value }: { name: string; value: string }): ReactElement {
  return (
    <View style={styles.grow}>
      <Label look="tiny" color="mutedInk">
        {name}
      </Label>
      <Label look="secondary" figures>
        {value}
      </Label>
    </View>
  );
}

export function CheckRow({ check }: { check: VerificationCheck }): ReactElement {
  const { color, symbol } = TONES[check.verdict];
  return (
    <View accessible testID={`check-${check.id}`} style={styles.row}>
      <Icon name={symbol} color={color} />
      <View style={styles.words}>
        <View style={styles.title}>
          <Label look="row" style={styles.grow}>
            {check.label}
          </Label>
          <VerdictBadge verdict={check.verdict} />
        </View>
        <View style={styles.readings}>
          <Reading name="Measured" value={check.measured} />
          <Reading name="Expected" value={check.expected} />
        </View>
        <Label look="footnote" color="mutedInk">
          {check.meaning}
        </Label>
        {check.fix && (
          <Label look="chip" color={color}>
            {check.fix}
          </Label>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: GUTTER, paddingVertical: 12 },
  words: { flex: 1, gap: 6 },
  title: { flexDirection: 'row', alignItems: 'center' },
  readings: { flexDirection: 'row', gap: 12 },
  grow: { flex: 1 },
});
