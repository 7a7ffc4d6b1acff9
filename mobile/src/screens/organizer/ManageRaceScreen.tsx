import { getRaceCourse } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, ScrollScreen } from '../../components/layout';
import { RouteMap } from '../../components/map/RouteMap';
import { RaceCard } from '../../components/race/RaceCard';
import { ShareLinkRow } from '../../components/race/ShareLinkRow';
import { ActionRow, Card, Notice } from '../../components/ui';
import { useRace } from '../../hooks/useRace';
import type { ScreenProps } from '../../navigation/types';

const MAP_HEIGHT = 250;

export function ManageRaceScreen({ route, navigation }: ScreenProps<'ManageRace'>): ReactNode {
  const { t } = useTranslation();
  const { raceId } = route.params;
  const query = useRace(raceId);
  return (
    <QueryView query={query}>
      {(race) => (
        <ScrollScreen>
          {race.status === 'published' && (
            <Notice tone="primary" message={t('organizer.manage.published')} />
          )}
          <RaceCard race={race} onPress={() => navigation.navigate('RaceDetail', { raceId })} />
          <Card>
            {race.publicSlug !== null && <ShareLinkRow slug={race.publicSlug} />}
            <ActionRow
              icon="people-outline"
              label={t('organizer.manage.registrations')}
              description={t('organizer.manage.registrationsHint')}
              onPress={() => navigation.navigate('Registrations', { raceId })}
            />
            <ActionRow
              icon="podium-outline"
              label={t('organizer.manage.results')}
              description={t('organizer.manage.resultsHint')}
              onPress={() => navigation.navigate('Results', { raceId })}
            />
          </Card>
          <RouteMap course={getRaceCourse(race)} height={MAP_HEIGHT} />
        </ScrollScreen>
      )}
    </QueryView>
  );
}
