import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { radius, useColors } from '../../theme';

interface ChoiceButtonProps {
  label: string;
  /** The visible text; by default `label`. */
  text?: string;
  isChecked: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** One radio button of a group. */
export function ChoiceButton({
  label,
  text = label,
  isChecked,
  onPress,
  style,
}: ChoiceButtonProps): ReactNode {
  const colors = useColors();

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[
        styles.button,
        {
          backgroundColor: isChecked ? colors.primaryTint : colors.card,
          borderColor: isChecked ? colors.primary : colors.controlBorder,
        },
        style,
      ]}
    >
      <Text
        variant={isChecked ? 'bodyStrong' : 'body'}
        color={isChecked ? 'primaryText' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
  },
});
