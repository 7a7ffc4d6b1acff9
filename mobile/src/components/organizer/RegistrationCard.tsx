import type { Registration } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AthleteButton } from './AthleteButton';
import { radius, space, useColors } from '../../theme';
import { RegistrationBadge } from '../race/RegistrationBadge';
import { Card, Text } from '../ui';

interface RegistrationCardProps {
  registration: Registration;
  onRenumber: () => void;
  onWithdraw: () => void;
}

export function RegistrationCard({
  registration: { bib, name, categoryLabel, status },
  onRenumber,
  onWithdraw,
}: RegistrationCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const hasActions = status !== 'withdrawn';
  return (
    <Card style={hasActions && styles.cardWithActions}>
      <View accessible style={styles.athlete}>
        <View style={[styles.bib, { backgroundColor: colors.neutralTint }]}>
          <Text variant="metricInline" aria-label={t('common.bibValue', { bib })}>
            {bib}
          </Text>
        </View>
        <View style={styles.details}>
          <Text variant="itemTitle">{name}</Text>
          <View style={styles.statusRow}>
            <Text variant="caption" color="secondaryText">
              {categoryLabel}
            </Text>
            <RegistrationBadge status={status} />
          </View>
        </View>
      </View>
      {hasActions && (
        <View style={styles.actions}>
          <AthleteButton
            label={t('organizer.registrations.renumber')}
            icon="create-outline"
            athleteName={name}
            onPress={onRenumber}
          />
          <AthleteButton
            label={t('organizer.registrations.withdraw')}
            icon="person-remove-outline"
            athleteName={name}
            isDestructive
            onPress={onWithdraw}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cardWithActions: { gap: 0, paddingBottom: 0 },
  athlete: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  bib: { minWidth: 44, alignItems: 'center', padding: space.md, borderRadius: radius.md },
  details: { flex: 1 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xxl },
});
