import { formatDateTime, formatKilometres, type RaceSummary } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTile } from './DateTile';
import { RaceStatusBadge } from './RaceStatusBadge';
import { RegistrationBadge } from './RegistrationBadge';
import { space } from '../../theme';
import { Card, Icon, type IconName, Text, Touchable } from '../ui';

function IconLabel({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <View style={styles.iconLabel}>
      <Icon name={icon} size={15} color="secondaryText" />
      <Text variant="label">{label}</Text>
    </View>
  );
}

export function RaceCard({ race, onPress }: { race: RaceSummary; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { name, status, registration, registrationCount, capacity } = race;
  const start = formatDateTime(race.startWindowFrom);
  const distance = t('common.kmValue', { value: formatKilometres(race.distanceM) });
  const hint = t('races.cardHint', {
    status: t(`races.status.${status}`),
    start,
    distance,
    registrationCount,
    capacity,
  });

  return (
    <Touchable label={name} accessibilityHint={hint} onPress={() => onPress()}>
      <Card style={styles.card}>
        <DateTile race={race} />
        <View style={styles.text}>
          <Text variant="itemTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {start}
          </Text>
          <View style={styles.facts}>
            <IconLabel icon="navigate-outline" label={distance} />
            <IconLabel
              icon="people-outline"
              label={t('races.capacity', { registrationCount, capacity })}
            />
            {(status === 'draft' || status === 'closed') && <RaceStatusBadge status={status} />}
            {registration && <RegistrationBadge status={registration.status} />}
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
    marginTop: space.xs,
  },
  iconLabel: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
