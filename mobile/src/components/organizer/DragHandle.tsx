import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';

import type { ViewPoint } from '../../services/map/camera';
import type { Marker } from '../../services/map/markers';
import { MIN_TOUCH_SIZE } from '../../theme';

/** A finger moves this far during a tap, which is hundreds of metres on the map of a marathon. */
const TOUCH_SLOP = 6;

/** `point` is where the marker is dragged to, or null while the touch counts as a tap. */
interface DragHandleProps {
  marker: Marker;
  onDrag: (point: ViewPoint | null) => void;
  /** Also receives null when the system cancels the gesture. */
  onRelease: (point: ViewPoint | null) => void;
}

/** The touch target over a marker. The rest of the map scrolls with the screen. */
export function DragHandle({ marker, onDrag, onRelease }: DragHandleProps): ReactNode {
  function getDraggedPoint(event: PanGestureHandlerEventPayload): ViewPoint | null {
    if (Math.hypot(event.translationX, event.translationY) < TOUCH_SLOP) return null;
    return { x: marker.x + event.translationX, y: marker.y + event.translationY };
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    // Activates before the surrounding scroll view can take the touch.
    .minDistance(0)
    .onBegin(() => onDrag(null))
    .onUpdate((event) => onDrag(getDraggedPoint(event)))
    .onFinalize((event, isCompleted) => onRelease(isCompleted ? getDraggedPoint(event) : null))
    .withTestId(`checkpoint-${marker.order}`);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.handle, { left: marker.x, top: marker.y }]} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
  },
});
