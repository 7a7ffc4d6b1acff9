import { formatKilometres, getRaceCourse, type Race } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapArea } from './MapArea';
import { space } from '../../theme';
import { RouteMap } from '../map/RouteMap';
import { BulletItem, Card, IconCircle, Text } from '../ui';

const MIN_MAP_HEIGHT = 200;

function FreeRunHeadline(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.headline}>
      <IconCircle icon="stopwatch-outline" size={96} />
      <Text variant="title" align="center">
        {t('run.start.freeRunHeadline')}
      </Text>
    </View>
  );
}

/** GPS is off before Start, so this shows no position and no signal reading. */
export function StartInstructions({ race }: { race: Race | null }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      {race ? (
        <MapArea minHeight={MIN_MAP_HEIGHT}>
          {(height) => <RouteMap course={getRaceCourse(race)} height={height} />}
        </MapArea>
      ) : (
        <FreeRunHeadline />
      )}
      <Card>
        {race?.registration && (
          <Text variant="subheading">
            {t('run.start.raceFacts', {
              distance: formatKilometres(race.distanceM),
              bib: race.registration.bib,
            })}
          </Text>
        )}
        {race && <BulletItem icon="flag-outline" text={t('run.start.tips.checkpoints')} />}
        <BulletItem icon="lock-closed-outline" text={t('run.start.tips.pocket')} />
        <BulletItem icon="pause-circle-outline" text={t('run.start.tips.pause')} />
        <BulletItem icon="navigate-outline" text={t('run.start.tips.gps')} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
});
