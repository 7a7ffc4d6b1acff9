import { getRaceCourse, type Race, type Run } from '@chipless/core';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteMap } from '../map/RouteMap';
import { Notice } from '../ui';

export function RunMap({ route, race }: { route: Run['route']; race?: Race }): ReactNode {
  const { t } = useTranslation();
  const course = useMemo(() => race && getRaceCourse(race), [race]);
  if (route.length === 0) return <Notice icon="map-outline" message={t('summary.noRoute')} />;
  return <RouteMap course={course} route={route} height={250} />;
}
