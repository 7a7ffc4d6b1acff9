import type { Run } from '@chipless/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { RacePicker } from '../race/RacePicker';
import { FormDialog, Text } from '../ui';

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
  async function submitRun(): Promise<void> {
    onSubmitted(await uploadQueue.submitRun(run.id, raceId));
    onClose();
  }

  return (
    <FormDialog
      title={t('summary.submit.open')}
      submitLabel={t('summary.submit.confirm')}
      onSubmit={submitRun}
      onClose={onClose}
    >
      <Text color="secondaryText">{t('summary.submit.message')}</Text>
      <RacePicker races={run.eligibleRaces} selectedId={raceId} onChange={setRaceId} />
    </FormDialog>
  );
}
