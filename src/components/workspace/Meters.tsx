import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { Label } from '@/src/components/common/Label';
import { Tappable } from '@/src/components/common/Tappable';
import { GROUP_RADIUS } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import { useIsLargeText } from '@/src/theme/typography';
import { clamp, formatChange, formatLevel, METERS, type Analysis, type Meter, type TrackReport } from 'audio-engine';

import { Fact, FactRow } from './Disclosure';

const DOT_RADIUS = 5;
/** Leaves room for a dot at either end of the scale. */
const EDGE_PERCENT = 4;

interface Readings {
  meter: Meter;
  before: number | null;
  /** Absent until there is a result. */
  after?: number | null;
  /** It rests on too little audio. */
  isGuess: boolean;
}

const reading = ({ unit, digits }: Meter, value: number | null): string => formatLevel(value, unit, digits);

/** The meter's range, with its good part in green and a dot for each reading. */
function Scale({ meter: { min, max, good }, before, after }: Readings): ReactElement {
  const palette = usePalette();
  const percent = (value: number): number =>
    EDGE_PERCENT + clamp((value - min) / (max - min), 0, 1) * (100 - 2 * EDGE_PERCENT);
  const dot = (value: number | null | undefined, fill: string): ReactElement | false =>
    typeof value === 'number' && (
      <Circle cx={`${percent(value)}%`} cy={6} r={DOT_RADIUS} fill={fill} stroke={palette.well} strokeWidth={1.5} />
    );

  return (
    <View aria-hidden>
      <Svg width="100%" height={12}>
        <Rect y={4} width="100%" height={4} rx={2} fill={palette.hairline} opacity={0.6} />
        <Rect
          x={`${percent(good[0])}%`}
          y={4}
          width={`${percent(good[1]) - percent(good[0])}%`}
          height={4}
          rx={2}
          fill={palette.green}
        />
        {dot(before, after === undefined ? palette.ink : palette.grey)}
        {dot(after, palette.blue)}
      </Svg>
    </View>
  );
}

function Explanation(readings: Readings): ReactElement {
  const { meter, before, after, isGuess } = readings;
  const { good, digits, explanation } = meter;
  const hasAfter = after !== undefined;
  return (
    <View style={[styles.explanation, { backgroundColor: usePalette().well }]}>
      <Label look="secondary">{explanation}</Label>
      {isGuess && (
        <Label look="secondary" color="mutedInk">
          There is too little audio to measure this well.
        </Label>
      )}
      <Scale {...readings} />
      <FactRow>
        <Fact name={hasAfter ? 'Before' : 'This track'} text={reading(meter, before)} />
        {hasAfter && <Fact name="After" text={reading(meter, after)} />}
        {typeof after === 'number' && before !== null && (
          <Fact name="Change" text={formatChange(after - before, '', digits)} />
        )}
        <Fact name="Good range" text={`${formatLevel(good[0], '', digits)} to ${reading(meter, good[1])}`} />
      </FactRow>
    </View>
  );
}

interface CellProps extends Readings {
  withScale: boolean;
  open: boolean;
  onToggle: () => void;
}

function Cell({ withScale, open, onToggle, ...readings }: CellProps): ReactElement {
  const { meter, before, after, isGuess } = readings;
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const hasAfter = after !== undefined;
  const current = hasAfter ? after : before;
  const words = current === null ? 'Silent' : meter.describe(current);
  const onScale = clamp(current ?? meter.good[0], meter.min, meter.max);
  const isOff = onScale < meter.good[0] || onScale > meter.good[1];
  const figures = hasAfter
    ? `Before ${reading(meter, before)}, after ${reading(meter, after)}`
    : reading(meter, before);

  return (
    <Tappable
      testID={`meter-${meter.id}`}
      aria-label={`${meter.label}: ${words}${isGuess ? ', a guess' : ''}. ${figures}`}
      aria-expanded={open}
      accessibilityHint="Explains this meter"
      onPress={onToggle}
      style={[styles.cell, isLargeText && styles.half, open && { backgroundColor: palette.blueTint }]}
    >
      <Label look="tiny" color="mutedInk">
        {meter.label}
      </Label>
      <Label look="label" color={isOff ? 'warnInk' : 'ink'}>
        {words}
      </Label>
      <Label look="tiny" color={hasAfter ? 'blueInk' : 'mutedInk'} figures>
        {reading(meter, current)}
      </Label>
      {isGuess && (
        <Label look="tiny" color="mutedInk">
          A guess
        </Label>
      )}
      {withScale && (
        <View style={styles.scale}>
          <Scale {...readings} />
        </View>
      )}
    </Tappable>
  );
}

interface MetersProps {
  report: TrackReport;
  after?: Analysis;
  /** There is room to show the scales unopened. */
  withScales: boolean;
}

/** The four meters in one row, words over figures. Each opens to its scale and what it means. */
export function Meters({ report, after, withScales }: MetersProps): ReactElement {
  const [open, setOpen] = useState<Meter | null>(null);
  const isLargeText = useIsLargeText();
  const readingsOf = (meter: Meter): Readings => ({
    meter,
    before: report.analysis[meter.id],
    after: after?.[meter.id],
    isGuess: meter.id === 'integratedLufs' && report.analysis[meter.id] !== null && report.guesses.includes('loudness'),
  });
  return (
    <View>
      <View style={[styles.row, isLargeText && styles.wrapped]}>
        {METERS.map((meter) => (
          <Cell
            key={meter.id}
            {...readingsOf(meter)}
            withScale={withScales}
            open={meter === open}
            onToggle={() => setOpen(meter === open ? null : meter)}
          />
        ))}
      </View>
      {open && <Explanation {...readingsOf(open)} />}
    </View>
  );
}

const CELL_PADDING = 5;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -CELL_PADDING },
  wrapped: { flexWrap: 'wrap' },
  cell: { flexBasis: 0, flexGrow: 1, borderRadius: GROUP_RADIUS, paddingLeft: CELL_PADDING, paddingVertical: 4 },
  scale: { marginTop: 'auto', paddingTop: 2, paddingRight: 14 },
  half: { flexBasis: '40%' },
  explanation: { borderRadius: GROUP_RADIUS, padding: 12, gap: 10, marginTop: 6 },
});
