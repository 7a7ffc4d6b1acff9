import type { ReactNode } from 'react';

import { FormDialog } from './FormDialog';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: 'danger' | 'primary';
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  async function confirmAndClose(): Promise<void> {
    await onConfirm();
    onClose();
  }

  return (
    <FormDialog
      title={title}
      submitLabel={confirmLabel}
      submitVariant={confirmVariant}
      onSubmit={confirmAndClose}
      onClose={onClose}
    >
      <Text color="secondaryText">{message}</Text>
    </FormDialog>
  );
}
