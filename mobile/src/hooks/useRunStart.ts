import type { Race } from '@chipless/core';
import { useEffect, useState } from 'react';

import { type Action, useAction } from './useAction';
import { useServices } from './useServices';
import type { LocationIssue } from '../services/device/location';
import type { StartFailure } from '../services/tracking/types';

type AnswerExplanation = (shouldRequest: boolean) => void;

interface RunStart extends Action<[]> {
  /** Why the last attempt did not start a run. */
  failure: StartFailure | null;
  /** Set while the recorder waits for the answer to the explanation of background permission. */
  answerExplanation: AnswerExplanation | null;
}

export function isLocationIssue(failure: StartFailure | null): failure is LocationIssue {
  return (
    failure === 'permissionDenied' ||
    failure === 'approximateOnly' ||
    failure === 'servicesDisabled'
  );
}

export function useRunStart(race: Race | null): RunStart {
  const { device, recorder } = useServices();
  const [failure, setFailure] = useState<StartFailure | null>(null);
  const [answerExplanation, setAnswerExplanation] = useState<AnswerExplanation | null>(null);

  async function explainBackgroundPermission(): Promise<boolean> {
    const shouldRequest = await new Promise<boolean>((resolve) =>
      setAnswerExplanation(() => resolve),
    );
    setAnswerExplanation(null);
    return shouldRequest;
  }

  const start = useAction(async () => {
    setFailure(null);
    const result = await recorder.startRun({ race, explainBackgroundPermission });
    setFailure(result);
    device.haptics.playFeedback(result === null ? 'impact' : 'warning');
  });

  // A 401 can close the screen while the explanation is open, and the recorder needs an answer.
  useEffect(() => () => answerExplanation?.(false), [answerExplanation]);

  const hasLocationIssue = isLocationIssue(failure);
  useEffect(() => {
    if (!hasLocationIssue) return;
    return device.lifecycle.onForeground(async () =>
      setFailure(await device.location.getAccessIssue()),
    );
  }, [device, hasLocationIssue]);

  return { ...start, failure, answerExplanation };
}
