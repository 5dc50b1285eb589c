import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/src/components/common/Icon';
import { Tappable } from '@/src/components/common/Tappable';
import { usePlayer } from '@/src/components/compare/usePlayer';
import { ISSUE_STYLES } from '@/src/theme/issueStyles';
import { TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import { selectionHaptic } from '@/src/utils/haptics';
import { formatTime, type Issue } from 'audio-engine';

import { markerGroups } from './markerGroups';
import { RULER_HEIGHT, STRIP_HEIGHT, TOUCH_STOP } from './measures';
import { AtTime } from './placed';
import type { Neighbourhood, Viewport } from './viewport';

const RADIUS = 11;
const MOST_DRAWN = 3;
/** The top badge's centre in its target, and which way those under it peek out. */
const AT_FOOT = { x: TOUCH_SIZE / 2, y: 28, peekX: 5, peekY: 0 };
const IN_CORNER = { x: 17, y: 17, peekX: 0, peekY: 6 };
const DRAG_POINTS = 10;

interface MarkerStackProps {
  /** Worst first. */
  group: Issue[];
  selected?: Issue;
  onPress: (issue: Issue) => void;
}

/** One marker, or several that lie too close to tap apart; each press then goes on to the next. */
function MarkerStack({ group, selected, onPress }: MarkerStackProps): ReactElement {
  const palette = usePalette();
  const place = selected ? group.indexOf(selected) : -1;
  const fromTop = [...group.slice(Math.max(0, place)), ...group.slice(0, Math.max(0, place))];
  const [top] = fromTop;
  const { name, symbol } = ISSUE_STYLES[top.type];
  const { x, y, peekX, peekY } = top.wholeTrack ? IN_CORNER : AT_FOOT;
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
      accessibilityHint={place >= 0 && group.length > 1 ? 'Goes to the next one here' : 'Opens its card'}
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
              cx={x + depth * peekX}
              cy={y + depth * peekY}
              r={RADIUS}
              fill={palette[ISSUE_STYLES[type].color]}
              stroke={depth === 0 && place >= 0 ? palette.ink : palette.waveBand}
              strokeWidth={depth === 0 && place >= 0 ? 2 : 1.5}
            />
          ))
          .reverse()}
      </Svg>
      <View style={[styles.symbol, { left: x - RADIUS, top: y - RADIUS }]}>
        <Icon name={symbol} size={13} color="onFill" />
      </View>
    </Tappable>
  );
}

interface MarkersProps {
  issues: Issue[];
  selected?: Issue;
  viewport: SharedValue<Viewport>;
  near: Neighbourhood;
  onPress: (issue: Issue) => void;
}

/** Passage issues stand along the foot of the band. Those of the whole track have no place, and keep to its corner. */
export function Markers({ issues, selected, viewport, near, onPress }: MarkersProps): ReactElement {
  const { seekTo } = usePlayer();
  const groups = useMemo(() => markerGroups(issues, near), [issues, near]);
  const everywhere = issues.filter(({ wholeTrack }) => wholeTrack);
  const open = (issue: Issue): void => {
    if (!issue.wholeTrack) seekTo(issue.startMs);
    selectionHaptic();
    onPress(issue);
  };
  return (
    <>
      {everywhere.length > 0 && (
        <View style={styles.corner}>
          <MarkerStack group={everywhere} selected={selected} onPress={open} />
        </View>
      )}
      {groups.map((group) => (
        <AtTime
          key={issues.indexOf(group[0])}
          viewport={viewport}
          ms={group[0].startMs}
          width={TOUCH_SIZE}
          style={styles.foot}
        >
          <MarkerStack group={group} selected={selected} onPress={open} />
        </AtTime>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: STRIP_HEIGHT, left: 0 },
  foot: { bottom: RULER_HEIGHT },
  target: { ...TOUCH_STOP, width: TOUCH_SIZE, height: TOUCH_SIZE },
  symbol: {
    position: 'absolute',
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
