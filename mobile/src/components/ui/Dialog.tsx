import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from './Card';
import { Text } from './Text';
import { space, useColors } from '../../theme';

interface DialogProps {
  title: string;
  /** Called for Android's Back button. `children` include a visible way to close. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal card that is open while it is mounted. */
export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent animationType="fade" onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingTop: insets.top + space.lg, paddingBottom: insets.bottom + space.lg },
          ]}
        >
          <Card aria-modal style={styles.card}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.lg },
  card: { padding: space.xl },
});
