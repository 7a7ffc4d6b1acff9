import {
  type Checkpoint,
  formatKilometres,
  getRaceDistanceM,
  type MeasuredCourse,
} from '@chipless/core';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckpointControls } from './CheckpointControls';
import { CheckpointList } from './CheckpointList';
import { CheckpointMap } from './CheckpointMap';
import { useFittedCamera } from '../../hooks/useFittedCamera';
import { useZoom } from '../../hooks/useZoom';
import { ZoomButtons } from '../map/ZoomButtons';
import { Text } from '../ui';

const MAP_HEIGHT = 320;

/** Keeps the course clear of the zoom buttons. */
const MAP_PADDING = 52;

interface CheckpointEditorProps {
  course: MeasuredCourse;
  onChange: (checkpoints: Checkpoint[]) => void;
}

export function CheckpointEditor({ course, onChange }: CheckpointEditorProps): ReactNode {
  const { t } = useTranslation();
  const { line, checkpoints } = course;
  const [selectedOrder, setSelectedOrder] = useState(0);
  const selectedCheckpoint = checkpoints[selectedOrder];
  const lines = useMemo(() => [line], [line]);
  const overview = useFittedCamera(lines, MAP_HEIGHT, MAP_PADDING);
  const zoom = useZoom(overview.camera, selectedCheckpoint ?? overview.camera.center);

  return (
    <>
      <View style={styles.summary}>
        <Text variant="subheading">
          {t('common.kmValue', { value: formatKilometres(getRaceDistanceM(checkpoints)) })}
        </Text>
        <Text color="secondaryText" aria-live="polite">
          {t('organizer.preview.checkpointCount', { count: checkpoints.length - 1 })}
        </Text>
      </View>
      <View onLayout={overview.onLayout}>
        <CheckpointMap
          course={course}
          camera={zoom.camera}
          selectedOrder={selectedOrder}
          onSelect={setSelectedOrder}
          onChange={onChange}
        />
        <ZoomButtons zoom={zoom} />
      </View>
      <Text variant="caption" color="secondaryText">
        {t('organizer.preview.hint')}
      </Text>
      <CheckpointList
        checkpoints={checkpoints}
        selectedOrder={selectedOrder}
        onSelect={setSelectedOrder}
      />
      {selectedCheckpoint && (
        <CheckpointControls course={course} checkpoint={selectedCheckpoint} onChange={onChange} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
