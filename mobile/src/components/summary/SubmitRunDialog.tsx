import type { Run } from '@chipless/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { RacePicker } from '../race/RacePicker';
import { Button, Dialog, ErrorNotice, Text } from '../ui';

interface SubmitRunDialogProps {
  run: Run;
  initialRaceId: string;
  /** Receives the run as the server judged it, whether valid or rejected. */
  onSubmitted: (run: Run) => void;
  onClose: () => void;
}

export function SubmitRunDialog({
  run,
  initialRaceId,
  onSubmitted,
  onClose,
}: SubmitRunDialogProps): ReactNode {
  const { t } = useTranslation();
  const { uploadQueue } = useServices();
  const [raceId, setRaceId] = useState(initialRaceId);
  const submission = useAction(async () => {
    onSubmitted(await uploadQueue.submitRun(run.id, raceId));
    onClose();
  });
  return (
    <Dialog title={t('summary.submit.open')} onClose={onClose}>
      <Text color="secondaryText">{t('summary.submit.message')}</Text>
      <RacePicker races={run.eligibleRaces} selectedId={raceId} onChange={setRaceId} />
      <ErrorNotice error={submission.error} />
      <Button
        label={t('summary.submit.confirm')}
        isBusy={submission.isPending}
        onPress={submission.execute}
      />
      <Button label={t('common.cancel')} variant="text" onPress={onClose} />
    </Dialog>
  );
}
