import type { RaceProgress } from '@chipless/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FinishControl } from './FinishControl';
import { RoundControl } from './RoundControl';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { getLastTransitionMs } from '../../services/recording/liveMetrics';
import type { OpenRun } from '../../services/tracking/types';
import { ConfirmDialog, ErrorNotice, Icon } from '../ui';

/** Start, Pause and Resume replace each other, so the second half of a double tap would undo the first. */
const DOUBLE_TAP_INTERVAL_MS = 500;

const MAIN_CONTROLS = {
  pause: { command: 'pauseRun', icon: 'pause', fill: 'warning', iconColor: 'onWarning' },
  resume: { command: 'resumeRun', icon: 'play', fill: 'primary', iconColor: 'onPrimary' },
  continue: { command: 'continueRun', icon: 'play', fill: 'primary', iconColor: 'onPrimary' },
} as const;

interface RunControlsProps {
  run: OpenRun;
  /** Null for a free run. */
  progress: RaceProgress | null;
  onDiscard: () => Promise<void>;
}

function getMainControlName({ isInterrupted, status }: OpenRun): keyof typeof MAIN_CONTROLS {
  if (isInterrupted) return 'continue';
  return status === 'paused' ? 'resume' : 'pause';
}

export function RunControls({ run, progress, onDiscard }: RunControlsProps): ReactNode {
  const { t } = useTranslation();
  const { device, recorder } = useServices();
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const isFinishing = run.status === 'finishing';
  const mainName = getMainControlName(run);
  const { command, icon, fill, iconColor } = MAIN_CONTROLS[mainName];

  const transition = useAction(async () => {
    const sinceTransitionMs = Date.now() + run.clockOffsetMs - getLastTransitionMs(run);
    if (Math.abs(sinceTransitionMs) < DOUBLE_TAP_INTERVAL_MS) return;
    device.haptics.playFeedback('impact');
    await recorder[command]();
  });
  const finish = useAction(async () => {
    device.haptics.playFeedback('impact');
    await recorder.finishRun();
  });

  function getDiscardMessage(): string {
    if (!progress) return t('run.discard.message');
    const hasFinished = progress.finishElapsedMs !== null;
    return hasFinished ? t('summary.delete.provisionalMessage') : t('run.discard.raceMessage');
  }

  return (
    <>
      <ErrorNotice error={finish.error ?? transition.error} />
      <View style={styles.row}>
        <RoundControl
          label={t('run.controls.discard')}
          fill="neutralTint"
          disabled={isFinishing}
          onPress={() => setIsDiscardOpen(true)}
        >
          <Icon name="trash-outline" size={24} />
        </RoundControl>
        <RoundControl
          label={t(`run.controls.${mainName}`)}
          fill={fill}
          isMain
          disabled={isFinishing}
          onPress={() => transition.execute()}
        >
          <Icon name={icon} size={38} color={iconColor} />
        </RoundControl>
        <FinishControl
          requiresHold={mainName === 'pause'}
          isBusy={isFinishing}
          onFinish={finish.execute}
        />
      </View>
      {isDiscardOpen && (
        <ConfirmDialog
          title={t('run.discard.title')}
          message={getDiscardMessage()}
          confirmLabel={t('run.discard.confirm')}
          onConfirm={onDiscard}
          onClose={() => setIsDiscardOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
