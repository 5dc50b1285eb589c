import { type ReactElement, useCallback, useRef, useState } from 'react';
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Label } from '@/src/components/common/Label';
import type { Project } from '@/src/storage/records';
import { GUTTER } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';

import { ProjectDialog, type ProjectStep } from './ProjectDialog';
import { ProjectRow } from './ProjectRow';

interface ProjectListProps {
  /** `undefined` while they load. */
  projects: Project[] | undefined;
  whenEmpty?: ReactElement;
}

/** The Library's title and rows. Only the rows near the screen are mounted. */
export function ProjectList({ projects, whenEmpty }: ProjectListProps): ReactElement {
  const palette = usePalette();
  const [dialog, setDialog] = useState<{ project: Project; firstStep: ProjectStep } | null>(null);
  const openRow = useRef<SwipeableMethods | null>(null);

  const onSwipe = useCallback((row: SwipeableMethods | null) => {
    if (openRow.current !== row) openRow.current?.close();
    openRow.current = row;
  }, []);
  const onStep = useCallback(
    (project: Project, firstStep: ProjectStep) => {
      onSwipe(null);
      setDialog({ project, firstStep });
    },
    [onSwipe],
  );
  const renderItem = useCallback<ListRenderItem<Project>>(
    ({ item }) => <ProjectRow project={item} onStep={onStep} onSwipe={onSwipe} />,
    [onStep, onSwipe],
  );

  return (
    <>
      <FlatList
        testID="project-list"
        data={projects}
        renderItem={renderItem}
        initialNumToRender={12}
        maxToRenderPerBatch={4}
        windowSize={5}
        onScrollBeginDrag={() => onSwipe(null)}
        contentContainerStyle={styles.content}
        ListEmptyComponent={projects && whenEmpty}
        ListHeaderComponent={
          <View style={[styles.heading, { borderColor: projects?.length ? palette.hairline : palette.page }]}>
            <Label look="largeTitle" role="heading" inBar>
              Library
            </Label>
            <Label look="secondary" color="mutedInk">
              {projects ? countOf(projects) : ' '}
            </Label>
          </View>
        }
      />
      {dialog && <ProjectDialog {...dialog} onClose={() => setDialog(null)} />}
    </>
  );
}

function countOf({ length }: Project[]): string {
  return `${length || 'No'} ${length === 1 ? 'project' : 'projects'}`;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  heading: { paddingHorizontal: GUTTER, paddingBottom: 12, borderBottomWidth: StyleSheet.hairlineWidth },
});
