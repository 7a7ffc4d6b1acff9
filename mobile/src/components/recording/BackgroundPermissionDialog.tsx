import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, Text } from '../ui';

interface BackgroundPermissionDialogProps {
  /** The run starts with either answer. */
  onAnswer: (shouldRequest: boolean) => void;
}

export function BackgroundPermissionDialog({
  onAnswer,
}: BackgroundPermissionDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={t('run.background.title')} onClose={() => onAnswer(false)}>
      <Text color="secondaryText">{t('run.background.message')}</Text>
      <Button label={t('run.background.accept')} onPress={() => onAnswer(true)} />
      <Button label={t('run.background.decline')} variant="text" onPress={() => onAnswer(false)} />
    </Dialog>
  );
}
