import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { usePlayer } from '@/src/components/compare/usePlayer';
import { TOUCH_SIZE } from '@/src/theme/measures';
import { selectionHaptic } from '@/src/utils/haptics';
import type { Issue } from 'audio-engine';

import { AtTime } from './AtTime';
import { markerGroups } from './markerGroups';
import { MarkerStack } from './MarkerStack';
import { RULER_HEIGHT, STRIP_HEIGHT } from './measures';
import type { Neighbourhood, Viewport } from './viewport';

interface MarkersProps {
  issues: Issue[];
  selected: number | null;
  viewport: SharedValue<Viewport>;
  near: Neighbourhood;
  onPress: (index: number) => void;
}

/** Passage issues stand along the foot of the band. Those of the whole track have no place, and keep to its corner. */
export function Markers({ issues, selected, viewport, near, onPress }: MarkersProps): ReactElement {
  const { seekTo } = usePlayer();
  const groups = useMemo(() => markerGroups(issues, near), [issues, near]);
  const everywhere = issues.flatMap(({ wholeTrack }, index) => (wholeTrack ? [index] : []));
  const open = (index: number): void => {
    seekTo(issues[index].startMs);
    selectionHaptic();
    onPress(index);
  };
  return (
    <>
      {everywhere.length > 0 && (
        <View style={styles.corner}>
          <MarkerStack issues={issues} group={everywhere} selected={selected} centreY={17} onPress={open} />
        </View>
      )}
      {groups.map((group) => (
        <AtTime key={group[0]} viewport={viewport} ms={issues[group[0]].startMs} width={TOUCH_SIZE} style={styles.foot}>
          <MarkerStack issues={issues} group={group} selected={selected} centreY={28} onPress={open} />
        </AtTime>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: STRIP_HEIGHT, left: 14 },
  foot: { bottom: RULER_HEIGHT },
});
