import { type ReactElement, useEffect, useState } from 'react';

import { clearAllProjects } from '@/src/actions/project';
import { storageUsed } from '@/src/actions/settings';
import { Callout } from '@/src/components/common/Callout';
import { ConfirmDialog } from '@/src/components/common/ConfirmDialog';
import { InsetGroup } from '@/src/components/common/InsetGroup';
import { InsetRow } from '@/src/components/common/InsetRow';
import { useAttempt } from '@/src/hooks/useAttempt';
import { useProjects } from '@/src/hooks/useLibrary';
import { formatBytes, NO_READING } from 'audio-engine';

export function StorageGroup(): ReactElement {
  const projects = useProjects();
  const clearing = useAttempt();
  const [used, setUsed] = useState(NO_READING);
  const [isAsking, setAsking] = useState(false);

  // Counted again whenever a project changes, since a job may finish while this screen is open.
  useEffect(() => {
    if (clearing.busy) return undefined;
    let isCurrent = true;
    void storageUsed()
      .then(formatBytes, () => 'Unknown')
      .then((words) => isCurrent && setUsed(words));
    return () => {
      isCurrent = false;
    };
  }, [projects, clearing.busy]);

  return (
    <>
      <InsetGroup title="Storage" footnote="The app’s copies of your audio, their previews and their exports.">
        <InsetRow testID="storage-used" title="Storage used" value={used} />
        <InsetRow
          title="Clear all projects"
          titleColor="failInk"
          disabled={clearing.busy || !projects?.length}
          onPress={() => setAsking(true)}
        />
      </InsetGroup>
      {clearing.error && <Callout tone="fail" message={clearing.error} />}
      <ConfirmDialog
        visible={isAsking}
        destructive
        title="Clear all projects?"
        message="Every project is deleted for good, with its exports. Your original files, and files that you saved or shared, stay as they are."
        confirmTitle="Clear all"
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          clearing.run(clearAllProjects);
        }}
      />
    </>
  );
}
