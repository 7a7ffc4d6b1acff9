import { formatKilometres, getRaceCourse, type Race } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapArea } from './MapArea';
import { radius, space, useColors } from '../../theme';
import { RouteMap } from '../map/RouteMap';
import { Card, Icon, type IconName, Text } from '../ui';

const MIN_MAP_HEIGHT = 200;
const EMBLEM_SIZE = 96;

function Tip({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.tip}>
      <Icon name={icon} color="primaryText" />
      <Text style={styles.tipText}>{text}</Text>
    </View>
  );
}

function FreeRunHero(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.hero}>
      <View style={[styles.emblem, { backgroundColor: colors.primaryTint }]}>
        <Icon name="stopwatch-outline" size={52} color="primaryText" />
      </View>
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
        <FreeRunHero />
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
        {race && <Tip icon="flag-outline" text={t('run.start.tips.checkpoints')} />}
        <Tip icon="lock-closed-outline" text={t('run.start.tips.pocket')} />
        <Tip icon="pause-circle-outline" text={t('run.start.tips.pause')} />
        <Tip icon="navigate-outline" text={t('run.start.tips.gps')} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  tip: { flexDirection: 'row', gap: space.md },
  tipText: { flex: 1 },
});
