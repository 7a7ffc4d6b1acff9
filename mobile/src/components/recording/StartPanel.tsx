import type { Race } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BackgroundPermissionDialog } from './BackgroundPermissionDialog';
import { OpenRaceNotice } from './OpenRaceNotice';
import { StartInstructions } from './StartInstructions';
import { StartIssuesCard } from './StartIssuesCard';
import { StartLayout } from './StartLayout';
import { isLocationIssue, useRunStart } from '../../hooks/useRunStart';
import { useAccount } from '../../hooks/useSession';
import { useStartableRace } from '../../hooks/useStartableRace';
import { ParticipationNotice } from '../race/ParticipationNotice';
import { Button, ErrorNotice, Notice, Text } from '../ui';

const START_BUTTON_HEIGHT = 62;

/** `race` is null for a free run. */
export function StartPanel({ race }: { race: Race | null }): ReactNode {
  const { t } = useTranslation();
  const hasConsent = useAccount().user.locationConsent;
  const startableRace = useStartableRace(race ? [race] : []);
  const isRaceBlocked = race !== null && startableRace === undefined;
  const { failure, answerExplanation, ...start } = useRunStart(race);

  const footer = (
    <>
      {(failure === 'gpsRefused' || failure === 'storageFailed') && (
        <Notice tone="error" message={t(`run.start.failures.${failure}`)} />
      )}
      <ErrorNotice error={start.error} />
      {race && isRaceBlocked ? (
        <ParticipationNotice race={race} />
      ) : (
        <Text variant="label" color="secondaryText" align="center">
          {race ? t('run.start.raceTiming') : t('run.start.timing')}
        </Text>
      )}
      <Button
        label={t('run.start.button')}
        icon="play"
        isBusy={start.isPending}
        isDisabled={!hasConsent || isRaceBlocked}
        onPress={start.execute}
        style={styles.startButton}
      />
    </>
  );

  return (
    <StartLayout title={race?.name ?? t('run.freeRun')} footer={footer}>
      <StartIssuesCard
        hasConsent={hasConsent}
        locationIssue={isLocationIssue(failure) ? failure : null}
      />
      {race === null && <OpenRaceNotice />}
      <StartInstructions race={race} />
      {answerExplanation && <BackgroundPermissionDialog onAnswer={answerExplanation} />}
    </StartLayout>
  );
}

const styles = StyleSheet.create({
  startButton: { minHeight: START_BUTTON_HEIGHT },
});
