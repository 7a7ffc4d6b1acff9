import {
  type Checkpoint,
  deleteCheckpoint,
  formatKilometres,
  type MeasuredCourse,
  shiftCheckpoint,
} from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCheckpointLabel } from '../../i18n/getCheckpointLabel';
import { MIN_TOUCH_SIZE, radius, space, useColors } from '../../theme';
import { Card, IconButton, Text, Touchable } from '../ui';

const SHIFT_STEPS_M = [-100, -10, 10, 100];

interface CheckpointControlsProps {
  course: MeasuredCourse;
  checkpoint: Checkpoint;
  onChange: (checkpoints: Checkpoint[]) => void;
}

/** Moves or deletes `checkpoint` without a gesture, which also serves screen readers. */
export function CheckpointControls({
  course,
  checkpoint: { order, distanceFromStartM },
  onChange,
}: CheckpointControlsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const finishOrder = course.checkpoints.length - 1;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="bodyStrong" aria-live="polite" style={styles.title}>
          {t('organizer.preview.selected', {
            label: getCheckpointLabel(order, finishOrder, t),
            distance: formatKilometres(distanceFromStartM),
          })}
        </Text>
        {order > 0 && order < finishOrder && (
          <IconButton
            icon="trash-outline"
            color="errorText"
            label={t('organizer.preview.deleteCheckpoint')}
            onPress={() => onChange(deleteCheckpoint(course.checkpoints, order))}
          />
        )}
      </View>
      <View style={styles.row}>
        {SHIFT_STEPS_M.map((deltaM) => {
          const textKey = deltaM < 0 ? 'shiftBack' : 'shiftForward';
          const distanceM = Math.abs(deltaM);
          return (
            <Touchable
              key={deltaM}
              label={t(`organizer.preview.${textKey}`, { distanceM })}
              onPress={() => onChange(shiftCheckpoint(course, order, deltaM))}
              style={[styles.step, { backgroundColor: colors.neutralTint }]}
            >
              <Text variant="label" align="center">
                {t(`organizer.preview.${textKey}Short`, { distanceM })}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingTop: space.xs },
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', gap: space.sm },
  title: { flex: 1, alignSelf: 'center' },
  step: { flex: 1, justifyContent: 'center', borderRadius: radius.md },
});
