import { getRaceCourse, type Course, type LinePosition } from '@chipless/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MapArea } from './MapArea';
import { useRace } from '../../hooks/useRace';
import { RouteMap } from '../map/RouteMap';
import { Card, Icon, Text } from '../ui';

const MIN_MAP_HEIGHT = 120;

interface LiveRouteProps {
  raceId?: string;
  route: LinePosition[][];
}

/** Tiles would cost battery and data, and tell the map provider where the runner is. */
function OpenRouteMap({ course, route }: { course?: Course; route: LinePosition[][] }): ReactNode {
  const { t } = useTranslation();
  if (course || route.some((line) => line.length > 0)) {
    return (
      <MapArea minHeight={MIN_MAP_HEIGHT}>
        {(height) => (
          <RouteMap course={course} route={route} height={height} showTiles={false} isRouteOpen />
        )}
      </MapArea>
    );
  }
  return (
    <Card style={styles.emptyMap}>
      <Icon name="map-outline" size={32} color="secondaryText" />
      <Text variant="label" color="secondaryText" align="center">
        {t('run.routePending')}
      </Text>
    </Card>
  );
}

function RaceRouteMap({ raceId, route }: Required<LiveRouteProps>): ReactNode {
  const race = useRace(raceId).data;
  return <OpenRouteMap course={race && getRaceCourse(race)} route={route} />;
}

export const LiveRoute = memo(function LiveRoute({ raceId, route }: LiveRouteProps): ReactNode {
  return raceId ? <RaceRouteMap raceId={raceId} route={route} /> : <OpenRouteMap route={route} />;
});

const styles = StyleSheet.create({
  emptyMap: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
