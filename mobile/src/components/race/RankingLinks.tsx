import type { RaceSummary } from '@chipless/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow, Card } from '../ui';
import { ShareLinkRow } from './ShareLinkRow';

export function RankingLinks({ race, slug }: { race: RaceSummary; slug: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <ActionRow
        icon="podium-outline"
        label={race.status === 'closed' ? t('races.detail.results') : t('races.detail.liveRanking')}
        onPress={() => navigation.navigate('Ranking', { slug, ownBib: race.registration?.bib })}
      />
      <ShareLinkRow slug={slug} />
    </Card>
  );
}
