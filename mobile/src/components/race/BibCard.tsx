import type { RaceSummary, Registration } from '@chipless/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useClockValue } from '../../hooks/useClockValue';
import { useOpenRunStatus } from '../../hooks/useOpenRunStatus';
import { canStartRace } from '../../services/races/participation';
import { radius, space, useColors } from '../../theme';
import { Button, Card, Metric, Text } from '../ui';

interface BibCardProps {
  race: RaceSummary;
  registration: Registration;
  /** Start is shown, but disabled, until the start window opens. */
  isWaiting: boolean;
}

export function BibCard({ race, registration, isWaiting }: BibCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const canStart = useClockValue((nowMs) => canStartRace(race, nowMs));
  const isRunOpen = useOpenRunStatus() !== null;

  return (
    <Card style={styles.card}>
      <Metric
        label={t('races.entry.bib')}
        value={String(registration.bib)}
        isLarge
        style={[styles.bib, { borderColor: colors.primary }]}
      />
      <View style={styles.details}>
        <View accessible>
          <Text variant="overline" color="secondaryText">
            {t('races.entry.category')}
          </Text>
          <Text variant="subheading">{registration.categoryLabel}</Text>
        </View>
        {(canStart || isWaiting) && (
          <Button
            label={t('races.entry.start')}
            icon="play"
            isDisabled={!canStart || isRunOpen}
            onPress={() => navigation.navigate('Run', { raceId: race.id })}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.lg },
  bib: {
    minWidth: 96,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.md,
    borderWidth: 2,
  },
  details: { flex: 1, justifyContent: 'center', gap: space.md },
});
