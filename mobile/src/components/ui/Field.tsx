import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { space } from '../../theme';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint` while it is set. */
  error?: string | null;
}

/** The label above a form control, and the hint or error below it. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {note !== undefined && (
        <Text
          variant="caption"
          color={error ? 'errorText' : 'secondaryText'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
});
