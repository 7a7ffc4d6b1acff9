import { formatDuration, type RankingEntry } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PositionMarker } from './PositionMarker';
import { getCheckpointLabel } from '../../i18n/getCheckpointLabel';
import { space } from '../../theme';
import { RegistrationBadge } from '../race/RegistrationBadge';
import { Icon, ProgressBar, Text, Touchable } from '../ui';

interface RankingRowProps {
  entry: RankingEntry;
  finishOrder: number;
  isOwn: boolean;
  isExpanded: boolean;
  onPress: () => void;
}

export function RankingRow({
  entry,
  finishOrder,
  isOwn,
  isExpanded,
  onPress,
}: RankingRowProps): ReactNode {
  const { t } = useTranslation();
  const { position, name, categoryLabel, status, lastCheckpointOrder, elapsedSeconds } = entry;
  const isUnranked = status === 'dnf' || status === 'dq';
  const bib = t('common.bibValue', { bib: entry.bib });
  const time = elapsedSeconds === null ? null : formatDuration(elapsedSeconds);
  const checkpoint =
    lastCheckpointOrder === null ? null : getCheckpointLabel(lastCheckpointOrder, finishOrder, t);
  const statusLabel = t(`races.registrationStatus.${status}`);
  const labelParts = [
    position !== null && t('ranking.position', { position }),
    isOwn ? t('ranking.ownName', { name }) : name,
    bib,
    categoryLabel,
    checkpoint,
    time,
    position === null && statusLabel,
  ];
  // Secondary text has too little contrast on the tint of the viewer's row.
  const captionColor = isOwn ? 'primaryText' : 'secondaryText';

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={t('ranking.expandHint')}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={styles.row}
    >
      <PositionMarker position={position} />
      <View style={styles.content}>
        <View style={styles.line}>
          <Text variant="itemTitle" numberOfLines={2} style={styles.leading}>
            {name}
          </Text>
          {isUnranked ? (
            <RegistrationBadge status={status} />
          ) : (
            <Text variant="metricInline">{time}</Text>
          )}
        </View>
        <View style={styles.line}>
          <Text variant="caption" color={captionColor} style={styles.leading}>
            {bib} · {categoryLabel}
          </Text>
          <Text variant="caption" color={captionColor}>
            {isUnranked ? checkpoint : (checkpoint ?? statusLabel)}
          </Text>
        </View>
        <ProgressBar
          label={t('ranking.progress')}
          fraction={(lastCheckpointOrder ?? 0) / finishOrder}
          height={4}
        />
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  content: { flex: 1, gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  leading: { flex: 1, minWidth: 0 },
});
