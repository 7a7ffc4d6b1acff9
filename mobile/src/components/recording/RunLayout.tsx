import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, useColors } from '../../theme';
import { IconButton, type IconName } from '../ui';

interface RunLayoutProps {
  closeButton: { icon: IconName; label: string };
  header: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** Only `children` scroll, so that the controls in `footer` stay visible on a small phone. */
export function RunLayout({ closeButton, header, footer, children }: RunLayoutProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  function closeScreen(): void {
    // The second half of a double tap would also close the screen beneath.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View style={styles.header}>
        <IconButton {...closeButton} onPress={closeScreen} />
        {header}
      </View>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      {footer !== undefined && (
        <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.lg,
  },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
  },
});
