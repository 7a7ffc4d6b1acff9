import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { ErrorNotice } from './ErrorNotice';
import { Text } from './Text';
import { useAction } from '../../hooks/useAction';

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
  const { t } = useTranslation();
  const confirmation = useAction(async () => {
    await onConfirm();
    onClose();
  });

  // A confirmed operation cannot be cancelled, and closing the dialog would hide its failure.
  function cancelDialog(): void {
    if (!confirmation.isPending) onClose();
  }

  return (
    <Dialog title={title} onClose={cancelDialog}>
      <Text color="secondaryText">{message}</Text>
      <ErrorNotice error={confirmation.error} />
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        isBusy={confirmation.isPending}
        onPress={confirmation.execute}
      />
      <Button
        label={t('common.cancel')}
        variant="text"
        isDisabled={confirmation.isPending}
        onPress={cancelDialog}
      />
    </Dialog>
  );
}
