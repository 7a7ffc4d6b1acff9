import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { Button, Dialog, ErrorNotice } from '../ui';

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
  return (
    <Dialog title={title} onClose={onClose}>
      {children}
      <ErrorNotice error={submission.error} />
      <Button
        label={submitLabel}
        variant={submitVariant}
        isBusy={submission.isPending}
        onPress={submission.execute}
      />
      <Button label={t('common.cancel')} variant="text" onPress={onClose} />
    </Dialog>
  );
}
