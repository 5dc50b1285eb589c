import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/src/components/common/Icon';
import { Tappable } from '@/src/components/common/Tappable';
import { ISSUE_STYLES } from '@/src/theme/issueStyles';
import { TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import { formatTime, type Issue } from 'audio-engine';

const RADIUS = 11;
const PEEK = 5;
const MOST_DRAWN = 3;
const MIDDLE = TOUCH_SIZE / 2;
const DRAG_POINTS = 10;

interface MarkerStackProps {
  issues: Issue[];
  /** Indices into `issues`, worst first. */
  group: number[];
  selected: number | null;
  /** Where in its 44 pt target the badge's centre lies. */
  centreY: number;
  onPress: (index: number) => void;
}

/** One marker, or several that lie too close to tap apart; each press then goes on to the next. */
export function MarkerStack({ issues, group, selected, centreY, onPress }: MarkerStackProps): ReactElement {
  const palette = usePalette();
  const place = selected === null ? -1 : group.indexOf(selected);
  const fromTop = [...group.slice(Math.max(0, place)), ...group.slice(0, Math.max(0, place))].map((at) => issues[at]);
  const [top] = fromTop;
  const { name, symbol } = ISSUE_STYLES[top.type];
  const where = top.wholeTrack ? 'in the whole track' : `at ${formatTime(top.startMs)}`;
  const among = group.length > 1 ? `, ${Math.max(0, place) + 1} of ${group.length} here` : '';

  // The web sends a click even after a drag that began here and has already moved the playhead.
  const downX = useRef(NaN);
  const press = ({ nativeEvent }: GestureResponderEvent): void => {
    const dragged = Math.abs(nativeEvent.pageX - downX.current) > DRAG_POINTS;
    downX.current = NaN;
    if (!dragged) onPress(group[(place + 1) % group.length]);
  };

  return (
    <Tappable
      aria-label={`${name} marker ${where}, ${top.severity} severity${among}`}
      accessibilityHint={place >= 0 && group.length > 1 ? 'Goes to the next one here' : 'Goes there and opens its card'}
      onPointerDown={({ nativeEvent }) => (downX.current = nativeEvent.pageX)}
      onPress={press}
      style={styles.target}
    >
      <Svg width={TOUCH_SIZE} height={TOUCH_SIZE}>
        {fromTop
          .slice(0, MOST_DRAWN)
          .map(({ type }, depth) => (
            <Circle
              key={depth}
              cx={MIDDLE + depth * PEEK}
              cy={centreY}
              r={RADIUS}
              fill={palette[ISSUE_STYLES[type].color]}
              stroke={depth === 0 && place >= 0 ? palette.ink : palette.waveBand}
              strokeWidth={depth === 0 && place >= 0 ? 2 : 1.5}
            />
          ))
          .reverse()}
      </Svg>
      <View style={[styles.symbol, { top: centreY - RADIUS }]}>
        <Icon name={symbol} size={13} color="onFill" />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH_SIZE, height: TOUCH_SIZE },
  symbol: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2 * RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
