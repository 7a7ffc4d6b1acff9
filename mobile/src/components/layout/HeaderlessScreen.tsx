import type { ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ScrollScreen } from './ScrollScreen';

/** A `ScrollScreen` that stays below the status bar without a navigation header. */
export function HeaderlessScreen(props: ScrollViewProps): ReactNode {
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScrollScreen {...props} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
