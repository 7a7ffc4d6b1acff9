import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { ErrorNotice } from './ErrorNotice';
import { useAction } from '../../hooks/useAction';

interface FormDialogProps {
  title: string;
  submitLabel: string;
  submitVariant?: 'danger' | 'primary';
  /** The dialog keeps its fields and shows the error when this rejects. */
  onSubmit: () => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog({
  title,
  submitLabel,
  submitVariant,
  onSubmit,
  onClose,
  children,
}: FormDialogProps): ReactNode {
  const { t } = useTranslation();
  const submission = useAction(onSubmit);

  // A submitted operation cannot be cancelled, and closing the dialog would hide its failure.
  function cancelDialog(): void {
    if (!submission.isPending) onClose();
  }

  return (
    <Dialog title={title} onClose={cancelDialog}>
      {children}
      <ErrorNotice error={submission.error} />
      <Button
        label={submitLabel}
        variant={submitVariant}
        isBusy={submission.isPending}
        onPress={submission.execute}
      />
      <Button
        label={t('common.cancel')}
        variant="text"
        isDisabled={submission.isPending}
        onPress={cancelDialog}
      />
    </Dialog>
  );
}
