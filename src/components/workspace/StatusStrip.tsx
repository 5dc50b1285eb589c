import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { undoPreset } from '@/src/actions/wash';
import { Button } from '@/src/components/common/Button';
import { Callout } from '@/src/components/common/Callout';
import { Label } from '@/src/components/common/Label';
import { PinnedNotes } from '@/src/components/common/PinnedNotes';
import { useProjectJobKind } from '@/src/hooks/useProject';
import { GUTTER } from '@/src/theme/measures';
import { PRESETS } from 'audio-engine';

import { JobProgressLine } from './JobProgressLine';
import { useOpenProject, useShortfall } from './OpenProject';
import { ProjectError } from './ProjectError';

interface StatusStripProps {
  /** The controls are showing, and not the diagnosis, which has a missed target under its verdict. */
  forControls: boolean;
}

/** What became of the user's last change. It does not scroll away, so it is in view wherever they made that. */
export function StatusStrip({ forControls }: StatusStripProps): ReactElement {
  const { project, handSet } = useOpenProject();
  const shortfall = useShortfall();
  const isBusy = useProjectJobKind(project.id) !== null;
  const [dismissed, setDismissed] = useState<string>();
  if (project.errorMessage !== null)
    return (
      <PinnedNotes style={styles.message}>
        <ProjectError />
      </PinnedNotes>
    );
  if (isBusy)
    return (
      <View style={styles.line}>
        <JobProgressLine projectId={project.id} />
      </View>
    );

  return (
    <>
      {forControls && shortfall && shortfall !== dismissed && (
        <PinnedNotes style={styles.message}>
          <Callout tone="warn" message={shortfall} onDismiss={() => setDismissed(shortfall)} />
        </PinnedNotes>
      )}
      {handSet && (
        <View style={styles.line}>
          <Label look="footnote" color="mutedInk" inBar numberOfLines={2} style={styles.words}>
            {PRESETS[project.presetId].name} replaced your settings
          </Label>
          <Button kind="plain" inBar symbol="undo" title="Undo" onPress={() => void undoPreset(project.id)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { marginHorizontal: GUTTER, marginVertical: 4 },
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: GUTTER / 2 },
  words: { flex: 1 },
});
