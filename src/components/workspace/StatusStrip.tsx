import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Callout } from '@/src/components/common/Callout';
import { useProjectJobKind } from '@/src/hooks/useProject';
import { GUTTER } from '@/src/theme/measures';
import { describeMastering } from 'audio-engine';

import { JobProgressLine } from './JobProgressLine';
import { useOpenProject } from './OpenProject';
import { ProjectError } from './ProjectError';

/** The share of the window that a long message may take before it scrolls. */
const MOST_HEIGHT = 0.36;

/** What became of the user's last change. It stays over the presets, so it is in view wherever they have scrolled. */
export function StatusStrip(): ReactElement | null {
  const { project, report, render } = useOpenProject();
  const isBusy = useProjectJobKind(project.id) !== null;
  const maxHeight = useWindowDimensions().height * MOST_HEIGHT;
  const [dismissedAt, setDismissedAt] = useState<string>();
  const hasFailed = project.errorMessage !== null;
  const isNews = !isBusy && !hasFailed && report && render && render.createdAt !== dismissedAt;
  const shortfall = isNews && describeMastering(report, render.recipe, render).shortfall;
  if (!isBusy && !hasFailed && !shortfall) return null;

  return (
    <ScrollView testID="status-strip" style={[styles.strip, { maxHeight }]} contentContainerStyle={styles.content}>
      <ProjectError />
      {shortfall && <Callout tone="warn" message={shortfall} onDismiss={() => setDismissedAt(render.createdAt)} />}
      {isBusy && <JobProgressLine projectId={project.id} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 2 },
});
