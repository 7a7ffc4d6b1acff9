import type { RaceSummary } from '@chipless/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useOpenRunStatus } from '../../hooks/useOpenRunStatus';
import { useParticipation } from '../../hooks/useParticipation';
import { useStartableRace } from '../../hooks/useStartableRace';
import { radius, space, useColors } from '../../theme';
import { Button, Metric, Text } from '../ui';

/** The user's bib and category beside Start. Renders nothing unless the user is in `race`. */
export function BibFooter({ race }: { race: RaceSummary }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const canStart = useStartableRace([race]) !== undefined;
  const isWaiting = useParticipation(race) === 'waiting';
  const isRunOpen = useOpenRunStatus() !== null;
  const { registration } = race;
  if (!registration || registration.status === 'withdrawn') return null;

  return (
    <SafeAreaView
      edges={['bottom']}
      style={[styles.footer, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Metric
        label={t('races.entry.bib')}
        value={String(registration.bib)}
        isLarge
        style={[styles.bib, { borderColor: colors.primary }]}
      />
      <View style={styles.details}>
        <View accessible style={styles.category}>
          <Text variant="overline" color="secondaryText">
            {t('races.entry.category')}
          </Text>
          <Text variant="subheading" numberOfLines={2}>
            {registration.categoryLabel}
          </Text>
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
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
  },
  bib: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.md,
    borderWidth: 2,
  },
  details: { flex: 1, justifyContent: 'center', gap: space.sm },
  category: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
