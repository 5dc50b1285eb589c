import type { ReactElement } from 'react';

import { Button, ButtonRow } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmTitle: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  confirmTitle,
  destructive,
  onConfirm,
  onCancel,
  ...dialog
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog {...dialog} onClose={onCancel}>
      <ButtonRow>
        <Button title="Cancel" onPress={onCancel} />
        <Button title={confirmTitle} kind={destructive ? 'destructive' : 'filled'} onPress={onConfirm} />
      </ButtonRow>
    </Dialog>
  );
}
