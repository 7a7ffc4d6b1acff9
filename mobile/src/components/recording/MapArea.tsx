import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface MapAreaProps {
  minHeight: number;
  children: (height: number) => ReactNode;
}

/** Takes the height that the rest of the screen leaves, and passes it to a map, which needs a number. */
export function MapArea({ minHeight, children }: MapAreaProps): ReactNode {
  const [height, setHeight] = useState(minHeight);
  return (
    <View
      style={[styles.area, { minHeight }]}
      onLayout={({ nativeEvent }) => setHeight(Math.max(minHeight, nativeEvent.layout.height))}
    >
      <View style={StyleSheet.absoluteFill}>{children(height)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
});
