import {
  type Checkpoint,
  MAX_COURSE_POINT_COUNT,
  type MeasuredCourse,
  moveCheckpoint,
} from '@chipless/core';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DragHandle } from './DragHandle';
import { type Camera, unprojectPoint, type ViewPoint } from '../../services/map/camera';
import { layOutMarkers } from '../../services/map/markers';
import { useColors } from '../../theme';
import { MapCanvas } from '../map/MapCanvas';
import { MarkerLayer } from '../map/MarkerLayer';
import { RouteLine } from '../map/RouteLine';

interface CheckpointMapProps {
  course: MeasuredCourse;
  camera: Camera;
  selectedOrder: number;
  onSelect: (order: number) => void;
  onChange: (checkpoints: Checkpoint[]) => void;
}

/** A drag reaches the parent only on release, so the camera and the handles hold still during it. */
export function CheckpointMap({
  course,
  camera,
  selectedOrder,
  onSelect,
  onChange,
}: CheckpointMapProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [drag, setDrag] = useState<{ order: number; checkpoints: Checkpoint[] } | null>(null);
  const lines = useMemo(() => [course.line], [course.line]);
  const markers = useMemo(
    () => layOutMarkers(course.checkpoints, camera, selectedOrder),
    [course.checkpoints, camera, selectedOrder],
  );

  function getDraggedCheckpoints(order: number, point: ViewPoint | null): Checkpoint[] {
    return point
      ? moveCheckpoint(course, order, unprojectPoint(camera, point))
      : course.checkpoints;
  }

  function releaseCheckpoint(order: number, point: ViewPoint | null): void {
    setDrag(null);
    onSelect(order);
    if (point) onChange(getDraggedCheckpoints(order, point));
  }

  return (
    <View>
      <MapCanvas label={t('map.course')} camera={camera}>
        <RouteLine
          lines={lines}
          camera={camera}
          color={colors.course}
          maxPointCount={MAX_COURSE_POINT_COUNT}
        />
        <MarkerLayer
          markers={drag ? layOutMarkers(drag.checkpoints, camera, drag.order) : markers}
          selectedOrder={drag?.order ?? selectedOrder}
        />
      </MapCanvas>
      {markers
        .filter(({ kind }) => kind !== 'dot')
        .map((marker) => {
          const { order } = marker;
          return (
            <DragHandle
              key={order}
              marker={marker}
              onDrag={(point) =>
                setDrag({ order, checkpoints: getDraggedCheckpoints(order, point) })
              }
              onRelease={(point) => releaseCheckpoint(order, point)}
            />
          );
        })}
    </View>
  );
}
