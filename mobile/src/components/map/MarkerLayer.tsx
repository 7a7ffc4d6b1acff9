import type { ReactNode } from 'react';
import { Circle, Text } from 'react-native-svg';

import { getSeparation, type Marker } from '../../services/map/markers';
import { type ColorName, fonts, useColors } from '../../theme';

const MARKER_STYLES: Record<Marker['kind'], { radius: number; fill: ColorName }> = {
  start: { radius: 7, fill: 'primary' },
  finish: { radius: 7, fill: 'error' },
  numbered: { radius: 11, fill: 'course' },
  dot: { radius: 3.5, fill: 'course' },
};

/** On a loop, Finish lies under Start and is drawn larger, so that both show. */
const LOOP_FINISH_RADIUS = 12;

const SELECTION_RADIUS = 20;
const RING_WIDTH = 2;
const DIGIT_HEIGHT_EM = 0.7;

function MarkerShape({ marker, start }: { marker: Marker; start?: Marker }): ReactNode {
  const colors = useColors();
  const { order, kind, x, y } = marker;
  const { radius, fill } = MARKER_STYLES[kind];
  const isLoopFinish = kind === 'finish' && start && getSeparation(start, marker) < radius;
  const fontSize = order < 100 ? 11 : 9;
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={isLoopFinish ? LOOP_FINISH_RADIUS : radius}
        fill={colors[fill]}
        stroke={colors.markerRing}
        strokeWidth={RING_WIDTH}
      />
      {kind === 'numbered' && (
        <Text
          x={x}
          y={y + (DIGIT_HEIGHT_EM * fontSize) / 2}
          fill={colors.card}
          fontFamily={fonts.bold}
          fontSize={fontSize}
          textAnchor="middle"
        >
          {order}
        </Text>
      )}
    </>
  );
}

interface MarkerLayerProps {
  markers: Marker[];
  selectedOrder?: number;
}

export function MarkerLayer({ markers, selectedOrder }: MarkerLayerProps): ReactNode {
  const colors = useColors();
  const start = markers.find(({ kind }) => kind === 'start');
  const selected = markers.find(({ order }) => order === selectedOrder);
  return (
    <>
      {selected && (
        <Circle
          cx={selected.x}
          cy={selected.y}
          r={SELECTION_RADIUS}
          fill={colors[MARKER_STYLES[selected.kind].fill]}
          fillOpacity={0.3}
        />
      )}
      {markers.map((marker) => (
        <MarkerShape key={marker.order} marker={marker} start={start} />
      ))}
    </>
  );
}
