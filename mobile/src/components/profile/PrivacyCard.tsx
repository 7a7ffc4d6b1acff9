import { formatDate } from '@chipless/core';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentExplanation } from './ConsentExplanation';
import { useAction } from '../../hooks/useAction';
import { useOpenRunStatus } from '../../hooks/useOpenRunStatus';
import { useServices } from '../../hooks/useServices';
import { useAccount } from '../../hooks/useSession';
import { joinSentences } from '../../i18n/joinSentences';
import { ActionRow, Button, Card, ConfirmDialog, ErrorNotice, Notice, Text } from '../ui';

export function PrivacyCard(): ReactNode {
  const { t } = useTranslation();
  const { session, accountActions } = useServices();
  const { locationConsent, consentAt } = useAccount().user;
  const isRunOpen = useOpenRunStatus() !== null;
  const [dialog, setDialog] = useState<'consent' | 'tracks' | null>(null);
  const [areTracksDeleted, setAreTracksDeleted] = useState(false);
  const consentGrant = useAction(() => session.updateUser({ locationConsent: true }));

  // On another screen the user can record or import a new track.
  useFocusEffect(useCallback(() => setAreTracksDeleted(false), []));

  async function deleteTracks(): Promise<void> {
    await accountActions.deleteTracks();
    setAreTracksDeleted(true);
  }

  return (
    <Card>
      <Text variant="subheading" role="heading">
        {t('profile.consent.title')}
      </Text>
      {locationConsent ? (
        <ActionRow
          icon="location-outline"
          label={t('profile.consent.withdraw')}
          description={
            consentAt ? t('profile.consent.givenOn', { date: formatDate(consentAt) }) : undefined
          }
          onPress={() => setDialog('consent')}
        />
      ) : (
        <>
          <Notice tone="warning" message={t('profile.consent.missing')} />
          <ConsentExplanation />
          <ErrorNotice error={consentGrant.error} />
          <Button
            label={t('profile.consent.give')}
            isBusy={consentGrant.isPending}
            onPress={consentGrant.execute}
          />
        </>
      )}
      <ActionRow
        icon="map-outline"
        label={t('profile.tracks.delete')}
        description={t('profile.tracks.description')}
        onPress={() => setDialog('tracks')}
      />
      {areTracksDeleted && <Notice tone="primary" message={t('profile.tracks.deleted')} />}

      {dialog === 'consent' && (
        <ConfirmDialog
          title={t('profile.consent.confirmTitle')}
          message={joinSentences(
            isRunOpen && t('profile.openRunWarning'),
            t('profile.consent.confirmMessage'),
          )}
          confirmLabel={t('profile.consent.confirm')}
          onConfirm={accountActions.withdrawConsent}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'tracks' && (
        <ConfirmDialog
          title={t('profile.tracks.confirmTitle')}
          message={t('profile.tracks.confirmMessage')}
          confirmLabel={t('profile.tracks.confirm')}
          onConfirm={deleteTracks}
          onClose={() => setDialog(null)}
        />
      )}
    </Card>
  );
}
