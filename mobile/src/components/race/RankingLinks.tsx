import type { RaceSummary } from '@chipless/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { ActionRow, Card, ErrorNotice } from '../ui';

export function RankingLinks({ race, slug }: { race: RaceSummary; slug: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { apiUrl, sharing } = useServices().device;
  const share = useAction(() => sharing.shareText(`${apiUrl}/live/${slug}`));
  return (
    <Card>
      <ActionRow
        icon="podium-outline"
        label={race.status === 'closed' ? t('races.detail.results') : t('races.detail.liveRanking')}
        onPress={() => navigation.navigate('Ranking', { slug, ownBib: race.registration?.bib })}
      />
      <ActionRow
        icon="share-social-outline"
        label={t('races.detail.share')}
        description={t('races.detail.shareDescription')}
        onPress={share.execute}
      />
      <ErrorNotice error={share.error} />
    </Card>
  );
}
