import { router } from 'expo-router';
import { memo, type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Badge } from '@/src/components/common/Badge';
import { Icon } from '@/src/components/common/Icon';
import { Label } from '@/src/components/common/Label';
import { Tappable } from '@/src/components/common/Tappable';
import type { Project, ProjectStatus } from '@/src/storage/records';
import { GUTTER, TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import type { Tone } from '@/src/theme/tones';
import { dayAndTime } from '@/src/utils/dayAndTime';
import { formatTime } from 'audio-engine';

import type { ProjectStep } from './ProjectDialog';
import { SwipeActions } from './SwipeActions';

const BADGES: Record<ProjectStatus, { tone: Tone; text: string }> = {
  analyzing: { tone: 'quiet', text: 'Analyzing' },
  ready: { tone: 'quiet', text: 'Ready' },
  processing: { tone: 'info', text: 'Processing' },
  processed: { tone: 'info', text: 'Processed' },
  exported: { tone: 'pass', text: 'Exported' },
  error: { tone: 'fail', text: 'Error' },
};

interface ProjectRowProps {
  project: Project;
  onStep: (project: Project, step: ProjectStep) => void;
  /** Lets the list close the row that was open before. */
  onSwipe: (row: SwipeableMethods | null) => void;
}

export const ProjectRow = memo(function ProjectRow({ project, onStep, onSwipe }: ProjectRowProps): ReactElement {
  const palette = usePalette();
  const swipeable = useRef<SwipeableMethods>(null);
  // A swiped row ignores presses, since on the web letting go of the swipe is one.
  const [isSwiped, setSwiped] = useState(false);
  const badge = BADGES[project.status];
  const facts = `${dayAndTime(project.updatedAt)} · ${formatTime(project.durationMs)}`;
  const choose = (step: ProjectStep): void => onStep(project, step);

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={() => <SwipeActions shown={isSwiped} onChoose={choose} />}
      onSwipeableOpenStartDrag={() => {
        setSwiped(true);
        onSwipe(swipeable.current);
      }}
      onSwipeableClose={() => setSwiped(false)}
      containerStyle={[styles.frame, { borderColor: palette.hairline }]}
      childrenContainerStyle={[styles.row, { backgroundColor: palette.page }]}
    >
      <Tappable
        testID="project-row"
        aria-label={`${project.name}, ${badge.text}, edited ${facts}`}
        style={styles.words}
        onPress={() => isSwiped || router.navigate(`/project/${project.id}`)}
      >
        <Label look="row" numberOfLines={2}>
          {project.name}
        </Label>
        <View style={styles.facts}>
          <Label look="secondary" color="mutedInk">
            {facts}
          </Label>
          <Badge {...badge} />
        </View>
      </Tappable>
      <Tappable aria-label={`More for ${project.name}`} style={styles.more} onPress={() => isSwiped || choose('menu')}>
        <Icon name="more" color="mutedInk" />
      </Tappable>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  frame: { borderBottomWidth: StyleSheet.hairlineWidth },
  row: { flexDirection: 'row' },
  words: { flex: 1, paddingLeft: GUTTER, paddingVertical: 12, gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2 },
  more: { width: TOUCH_SIZE + 8, alignItems: 'center', justifyContent: 'center' },
});
