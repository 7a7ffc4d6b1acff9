import type { RaceSummary } from '@chipless/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStartableRace } from '../../hooks/useStartableRace';
import { radius, space, useColors } from '../../theme';
import { Icon, IconCircle, Text, Touchable } from '../ui';

/** Leads to a race that can start now, so that it is not recorded as a free run by mistake. */
export function MainActionCard({ upcomingRaces }: { upcomingRaces: RaceSummary[] }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const race = useStartableRace(upcomingRaces);
  const kind = race ? 'race' : 'freeRun';
  const label = t(`home.mainAction.${kind}.label`);

  return (
    <Touchable
      label={label}
      accessibilityHint={race?.name}
      onPress={() => navigation.navigate('Run', { raceId: race?.id })}
      style={[styles.card, { backgroundColor: colors.primary }]}
    >
      <Text variant="overline" color="onPrimary">
        {t(`home.mainAction.${kind}.overline`)}
      </Text>
      <Text variant="title" color="onPrimary" numberOfLines={2}>
        {race?.name ?? t('home.mainAction.freeRun.title')}
      </Text>
      <View style={styles.action}>
        <IconCircle icon="play" color="primary" fill="onPrimary" />
        <Text variant="subheading" color="onPrimary" style={styles.label}>
          {label}
        </Text>
        <Icon name="arrow-forward" size={22} color="onPrimary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.lg, borderRadius: radius.lg },
  action: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginTop: space.md },
  label: { flex: 1 },
});
