import { getRaceCourse, type Run } from '@chipless/core';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRace } from '../../hooks/useRace';
import { RouteMap } from '../map/RouteMap';
import { Notice } from '../ui';

const MAP_HEIGHT = 250;

/** Shows the route alone until the course has loaded. */
function RaceRunMap({ raceId, route }: { raceId: string; route: Run['route'] }): ReactNode {
  const race = useRace(raceId).data;
  const course = useMemo(() => race && getRaceCourse(race), [race]);
  return <RouteMap course={course} route={route} height={MAP_HEIGHT} />;
}

export function RunMap({ run: { raceId, route } }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  if (route.length === 0) return <Notice icon="map-outline" message={t('summary.noRoute')} />;
  if (raceId === null) return <RouteMap route={route} height={MAP_HEIGHT} />;
  return <RaceRunMap raceId={raceId} route={route} />;
}
