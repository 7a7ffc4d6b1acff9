import { getRaceCourse, type Race, type Run } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteMap } from '../map/RouteMap';
import { Notice } from '../ui';

const MAP_HEIGHT = 250;

export function RunMap({ route, race }: { route: Run['route']; race?: Race }): ReactNode {
  const { t } = useTranslation();

  if (route.length === 0) return <Notice icon="map-outline" message={t('summary.noRoute')} />;
  return <RouteMap course={race && getRaceCourse(race)} route={route} height={MAP_HEIGHT} />;
}
