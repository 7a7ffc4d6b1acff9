import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { RaceStartPanel } from '../../components/recording/RaceStartPanel';
import { RecordingPanel } from '../../components/recording/RecordingPanel';
import { StartLayout } from '../../components/recording/StartLayout';
import { StartPanel } from '../../components/recording/StartPanel';
import { EmptyState, Spinner } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';

export function RunScreen({ navigation, route }: ScreenProps<'Run'>): ReactNode {
  const { t } = useTranslation();
  const { recorder } = useServices();
  const { status, run } = useStore(recorder.store);
  const isDiscardingRef = useRef(false);

  // A run can also end with no tap on this screen, as it does after 48 h.
  useEffect(
    () =>
      recorder.store.subscribe((current, previous) => {
        if (!previous.run || current.run || current.status !== 'ready') return;
        if (isDiscardingRef.current) navigation.goBack();
        else navigation.replace('RunSummary', { runId: previous.run.id });
      }),
    [navigation, recorder],
  );

  async function discardRun(): Promise<void> {
    isDiscardingRef.current = true;
    try {
      await recorder.discardRun();
    } finally {
      isDiscardingRef.current = false;
    }
  }

  if (run) return <RecordingPanel run={run} onDiscard={discardRun} />;
  if (status === 'ready') {
    const raceId = route.params?.raceId;
    return raceId ? <RaceStartPanel raceId={raceId} /> : <StartPanel race={null} />;
  }
  return (
    <StartLayout>
      {status === 'loading' ? (
        <Spinner />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          title={t('run.unavailable.title')}
          message={t('run.unavailable.message')}
          action={{ label: t('common.retry'), onPress: () => recorder.restoreRun() }}
        />
      )}
    </StartLayout>
  );
}
