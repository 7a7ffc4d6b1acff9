import type { ReactNode } from 'react';
import { Keyboard, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, radius, space, useColors } from '../../theme';
import { Icon, type IconName, Text, Touchable } from '../ui';

interface PickerButtonProps {
  label: string;
  icon: IconName;
  text: string;
  isPlaceholder?: boolean;
  hasError: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A control that looks like an `Input` and opens a system picker. */
export function PickerButton({
  label,
  icon,
  text,
  isPlaceholder = false,
  hasError,
  onPress,
  style,
}: PickerButtonProps): ReactNode {
  const colors = useColors();
  const borderColor = hasError ? colors.error : colors.controlBorder;
  return (
    <Touchable
      label={label}
      aria-valuetext={text}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[styles.button, { backgroundColor: colors.card, borderColor }, style]}
    >
      <Icon name={icon} color="secondaryText" />
      <Text color={isPlaceholder ? 'secondaryText' : 'text'} style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  text: { flexShrink: 1 },
});
