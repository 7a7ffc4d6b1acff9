import type { Run } from '@chipless/core';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SubmitRunDialog } from './SubmitRunDialog';
import { useServices } from '../../hooks/useServices';
import type { LoadedRun } from '../../services/runs/runQueries';
import { space } from '../../theme';
import { Button, ConfirmDialog } from '../ui';

interface RunActionsProps extends LoadedRun {
  onSubmitted: (run: Run) => void;
}

function getDeletionMessage({ run, isProvisional }: LoadedRun, t: TFunction): string {
  if (!run.result) return t('summary.delete.message');
  return t(isProvisional ? 'summary.delete.provisionalMessage' : 'summary.delete.officialMessage');
}

export function RunActions({ run, isProvisional, onSubmitted }: RunActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uploadQueue } = useServices();
  const [dialog, setDialog] = useState<'submit' | 'delete' | null>(null);
  const [firstEligibleRace] = run.eligibleRaces;

  async function deleteRun(): Promise<void> {
    await uploadQueue.deleteRun(run.id);
    navigation.goBack();
  }

  return (
    <View style={styles.actions}>
      {firstEligibleRace && (
        <Button
          label={t('summary.submit.open')}
          icon="flag-outline"
          onPress={() => setDialog('submit')}
        />
      )}
      <Button
        label={t('summary.makeSticker')}
        icon="image-outline"
        variant={firstEligibleRace ? 'outline' : 'primary'}
        onPress={() => navigation.navigate('Sticker', { runId: run.id })}
      />
      <Button
        label={t('summary.delete.open')}
        icon="trash-outline"
        variant="dangerText"
        onPress={() => setDialog('delete')}
      />
      {dialog === 'submit' && firstEligibleRace && (
        <SubmitRunDialog
          run={run}
          initialRaceId={firstEligibleRace.id}
          onSubmitted={onSubmitted}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={t('summary.delete.title')}
          message={getDeletionMessage({ run, isProvisional }, t)}
          confirmLabel={t('common.delete')}
          onConfirm={deleteRun}
          onClose={() => setDialog(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.md, marginTop: space.md },
});
