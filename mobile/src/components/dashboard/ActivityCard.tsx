import { formatDuration, formatKilometres, formatPace } from '@chipless/core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space, type Tone } from '../../theme';
import { Badge, Card, Icon, IconCircle, type IconName, Text, Touchable } from '../ui';

export interface ActivityStatus {
  label: string;
  tone: Tone;
}

interface ActivityTotals {
  distanceM: number | null;
  movingSeconds: number;
  avgPaceSecPerKm: number | null;
}

interface ActivityCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  totals: ActivityTotals | undefined;
  status: ActivityStatus | undefined;
  /** Without it, the card is not a control. */
  onPress: (() => void) | undefined;
}

function formatTotals(totals: ActivityTotals, t: TFunction): string[] {
  const { distanceM, movingSeconds, avgPaceSecPerKm } = totals;
  return [
    distanceM === null ? null : t('common.kmValue', { value: formatKilometres(distanceM) }),
    formatDuration(movingSeconds),
    avgPaceSecPerKm === null ? null : t('common.paceValue', { value: formatPace(avgPaceSecPerKm) }),
  ].filter((text) => text !== null);
}

/** A run or a workout in a list. */
export function ActivityCard({
  icon,
  title,
  subtitle,
  totals,
  status,
  onPress,
}: ActivityCardProps): ReactNode {
  const { t } = useTranslation();
  const totalTexts = totals ? formatTotals(totals, t) : [];
  const label = [title, subtitle, ...totalTexts, status?.label].filter(Boolean).join(', ');
  const card = (
    <Card style={styles.card}>
      <IconCircle icon={icon} size={36} />
      <View style={styles.text}>
        <Text variant="itemTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="secondaryText">
          {subtitle}
        </Text>
        <View style={styles.totals}>
          {totalTexts.map((text) => (
            <Text key={text} variant="metricInline">
              {text}
            </Text>
          ))}
        </View>
        {status && (
          <View style={styles.status}>
            <Badge {...status} />
          </View>
        )}
      </View>
      {onPress && <Icon name="chevron-forward" color="secondaryText" />}
    </Card>
  );
  return onPress ? (
    <Touchable label={label} onPress={onPress}>
      {card}
    </Touchable>
  ) : (
    <View accessible aria-label={label}>
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  text: { flex: 1 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, marginTop: space.xs },
  status: { alignSelf: 'flex-start', marginTop: space.sm },
});
