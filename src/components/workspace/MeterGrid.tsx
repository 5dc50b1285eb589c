import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/src/components/common/Button';
import { Dialog } from '@/src/components/common/Dialog';
import { Icon } from '@/src/components/common/Icon';
import { Label } from '@/src/components/common/Label';
import { Tappable } from '@/src/components/common/Tappable';
import { CARD_RADIUS } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import { formatChange, formatLevel, METERS, type Analysis, type Meter } from 'audio-engine';

import { Fact } from './Fact';
import { MeterScale } from './MeterScale';

interface MeterTileProps {
  meter: Meter;
  before: number | null;
  /** Absent until there is a result. */
  after?: number | null;
}

function MeterTile({ meter, before, after }: MeterTileProps): ReactElement {
  const { label, unit, digits, good } = meter;
  const palette = usePalette();
  const isLargeText = useWindowDimensions().fontScale > 1.3;
  const [isExplained, setExplained] = useState(false);
  const hasAfter = after !== undefined;
  const current = hasAfter ? after : before;
  const words = current === null ? 'Silent' : meter.describe(current);
  const change = typeof after === 'number' && before !== null ? after - before : null;
  const reading = (value: number | null): string => formatLevel(value, unit, digits);

  return (
    <>
      <Tappable
        testID={`meter-${meter.id}`}
        aria-label={`${label}: ${words}. ${hasAfter ? `Before ${reading(before)}, after ${reading(after)}` : reading(before)}`}
        accessibilityHint="Explains this meter"
        onPress={() => setExplained(true)}
        style={[styles.tile, isLargeText && styles.wide, { backgroundColor: palette.well }]}
      >
        <View style={styles.line}>
          <Label look="chip" color="mutedInk" style={styles.grow}>
            {label}
          </Label>
          <Icon name="info" size={14} color="mutedInk" />
        </View>
        <Label look="headline">{words}</Label>
        <Label look="footnote" color="mutedInk" figures>
          {hasAfter && `${formatLevel(before, '', digits)} → `}
          <Label look="chip" color={hasAfter ? 'blueInk' : 'ink'} figures>
            {reading(current)}
          </Label>
        </Label>
        {hasAfter && (
          <Label look="tiny" color="mutedInk" figures>
            Change {formatChange(change, '', digits)}
          </Label>
        )}
        <MeterScale meter={meter} before={before} after={after} />
      </Tappable>
      <Dialog visible={isExplained} title={label} message={meter.explanation} onClose={() => setExplained(false)}>
        <Fact name="Good range" text={`${formatLevel(good[0], '', digits)} to ${reading(good[1])}`} />
        <Fact name={hasAfter ? 'Before' : 'This track'} text={reading(before)} />
        {hasAfter && <Fact name="After" text={reading(after)} />}
        <Button title="Done" onPress={() => setExplained(false)} />
      </Dialog>
    </>
  );
}

export function MeterGrid({ before, after }: { before: Analysis; after?: Analysis }): ReactElement {
  return (
    <View style={styles.grid}>
      {METERS.map((meter) => (
        <MeterTile key={meter.id} meter={meter} before={before[meter.id]} after={after?.[meter.id]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, flexBasis: 150, borderRadius: CARD_RADIUS, paddingHorizontal: 12, paddingVertical: 10, gap: 1 },
  wide: { flexBasis: '100%' },
  line: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
});
