import { type ReactElement, useState } from 'react';

import { deleteProject, renameProject } from '@/src/actions/project';
import { Button, ButtonRow } from '@/src/components/common/Button';
import { Callout } from '@/src/components/common/Callout';
import { Dialog } from '@/src/components/common/Dialog';
import { Icon } from '@/src/components/common/Icon';
import { InsetGroup } from '@/src/components/common/InsetGroup';
import { InsetRow } from '@/src/components/common/InsetRow';
import { TextField } from '@/src/components/common/TextField';
import { useAttempt } from '@/src/hooks/useAttempt';
import type { Project } from '@/src/storage/records';

export type ProjectStep = 'menu' | 'rename' | 'delete';

interface ProjectDialogProps {
  project: Project;
  firstStep: ProjectStep;
  onClose: () => void;
}

/** A project's menu, Rename and Delete share one dialog, since iOS cannot show a modal while another closes. */
export function ProjectDialog({ project, firstStep, onClose }: ProjectDialogProps): ReactElement {
  const [step, setStep] = useState(firstStep);
  const [name, setName] = useState(project.name);
  const attempt = useAttempt();
  const rename = (): void => attempt.run(() => renameProject(project.id, name).then(onClose));
  const remove = (): void => attempt.run(() => deleteProject(project.id).then(onClose));
  const cancel = <Button title="Cancel" onPress={onClose} />;

  switch (step) {
    case 'menu':
      return (
        <Dialog visible title={project.name} onClose={onClose}>
          <InsetGroup fill="groupedPage">
            <InsetRow title="Rename" leading={<Icon name="rename" />} onPress={() => setStep('rename')} />
            <InsetRow
              title="Delete"
              titleColor="failInk"
              leading={<Icon name="delete" color="failInk" />}
              onPress={() => setStep('delete')}
            />
          </InsetGroup>
          {cancel}
        </Dialog>
      );
    case 'rename':
      return (
        <Dialog visible sticky title="Rename project" onClose={onClose}>
          <InsetGroup fill="groupedPage">
            <TextField
              label="Name"
              value={name}
              error={attempt.error ?? undefined}
              autoFocus
              selectTextOnFocus
              returnKeyType="done"
              onChangeText={setName}
              onSubmitEditing={rename}
            />
          </InsetGroup>
          <ButtonRow>
            {cancel}
            <Button title="Save" kind="filled" busy={attempt.busy} onPress={rename} />
          </ButtonRow>
        </Dialog>
      );
    case 'delete':
      return (
        <Dialog
          visible
          title={`Delete “${project.name}”?`}
          message="The app’s copy of the audio and its exports are removed for good. Your original file, and files that you saved or shared, stay as they are."
          onClose={onClose}
        >
          {attempt.error && <Callout tone="fail" message={attempt.error} />}
          <ButtonRow>
            {cancel}
            <Button title="Delete" kind="destructive" busy={attempt.busy} onPress={remove} />
          </ButtonRow>
        </Dialog>
      );
  }
}
