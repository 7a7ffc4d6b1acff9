import { type Challenge, formatKilometres, formatPlainDate } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../hooks/useToday';
import { getChallengeState } from '../../services/challenges/getChallengeState';
import { space } from '../../theme';
import { Badge, Card, IconCircle, ProgressBar, Text } from '../ui';

interface ChallengeCardProps {
  challenge: Challenge;
  /** Shown while the challenge can be joined. */
  joinButton?: ReactNode;
}

export function ChallengeCard({ challenge, joinButton }: ChallengeCardProps): ReactNode {
  const { t } = useTranslation();
  const state = getChallengeState(challenge, useToday());
  const { name, targetKm, from, to, entry } = challenge;

  return (
    <Card>
      <View style={styles.row}>
        <IconCircle icon={state === 'completed' ? 'checkmark' : 'trophy-outline'} />
        <View accessible style={styles.text}>
          <Text variant="itemTitle">{name}</Text>
          <Text variant="caption" color="secondaryText">
            {t('challenges.dates', { from: formatPlainDate(from), to: formatPlainDate(to) })}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <Text variant="heading" style={styles.text}>
          {entry
            ? t('challenges.progress', {
                kmDone: formatKilometres(Math.round(entry.kmDone * 1000)),
                targetKm,
              })
            : t('common.kmValue', { value: targetKm })}
        </Text>
        {state !== 'active' && (
          <Badge
            label={t(`challenges.state.${state}`)}
            tone={state === 'completed' ? 'primary' : 'neutral'}
          />
        )}
      </View>
      {entry && (
        <ProgressBar
          label={t('challenges.progressLabel', { name })}
          fraction={entry.kmDone / targetKm}
        />
      )}
      {!entry && state !== 'ended' && joinButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
