import type { Checkpoint } from '@chipless/core';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { getCheckpointLabel } from '../../i18n/getCheckpointLabel';
import { space } from '../../theme';
import { ChoiceButton } from '../ui';

const ITEM_WIDTH = 56;
const ITEM_STRIDE = ITEM_WIDTH + space.sm;

interface CheckpointListProps {
  checkpoints: Checkpoint[];
  selectedOrder: number;
  onSelect: (order: number) => void;
}

/** Reaches every checkpoint, also those that laps put on one spot of the map. */
export function CheckpointList({
  checkpoints,
  selectedOrder,
  onSelect,
}: CheckpointListProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<Checkpoint>>(null);
  const finishOrder = checkpoints.length - 1;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: Math.max(0, selectedOrder - 2) * ITEM_STRIDE });
  }, [selectedOrder]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      aria-label={t('organizer.preview.checkpoints')}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      data={checkpoints}
      getItemLayout={(_, index) => ({ index, length: ITEM_STRIDE, offset: index * ITEM_STRIDE })}
      renderItem={({ item: { order } }) => {
        const label = getCheckpointLabel(order, finishOrder, t);
        return (
          <ChoiceButton
            label={label}
            text={order === 0 || order === finishOrder ? label : String(order)}
            isChecked={order === selectedOrder}
            onPress={() => onSelect(order)}
            style={styles.item}
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  item: { width: ITEM_WIDTH, marginRight: space.sm },
});
