import type { ReactNode } from 'react';
import { Circle, G, Text } from 'react-native-svg';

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
const FONT_SIZE = 11;
const BASELINE_OFFSET = 4;

interface MarkerLayerProps {
  markers: Marker[];
  selectedOrder?: number;
}

export function MarkerLayer({ markers, selectedOrder }: MarkerLayerProps): ReactNode {
  const colors = useColors();
  const start = markers.find(({ kind }) => kind === 'start');

  return markers.map((marker) => {
    const { order, kind, x, y } = marker;
    const { radius, fill } = MARKER_STYLES[kind];
    const isLoopFinish = kind === 'finish' && start && getSeparation(start, marker) < radius;
    return (
      <G key={order}>
        {order === selectedOrder && (
          <Circle cx={x} cy={y} r={SELECTION_RADIUS} fill={colors[fill]} fillOpacity={0.3} />
        )}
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
            y={y + BASELINE_OFFSET}
            fill={colors.card}
            fontFamily={fonts.bold}
            fontSize={FONT_SIZE}
            textAnchor="middle"
          >
            {order}
          </Text>
        )}
      </G>
    );
  });
}
