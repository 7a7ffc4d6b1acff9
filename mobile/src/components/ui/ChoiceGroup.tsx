import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, type FieldProps } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { radius, space, useColors } from '../../theme';

interface ChoiceGroupProps<Value> extends FieldProps {
  choices: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A row of radio buttons for a few short choices. */
export function ChoiceGroup<Value>({
  choices,
  value,
  onChange,
  ...field
}: ChoiceGroupProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.group}>
        {choices.map((choice) => {
          const isChecked = choice.value === value;
          return (
            <Touchable
              key={choice.label}
              role="radio"
              label={choice.label}
              aria-checked={isChecked}
              onPress={() => onChange(choice.value)}
              style={[
                styles.choice,
                {
                  backgroundColor: isChecked ? colors.primaryTint : colors.card,
                  borderColor: isChecked ? colors.primary : colors.controlBorder,
                },
              ]}
            >
              <Text
                variant={isChecked ? 'bodyStrong' : 'body'}
                color={isChecked ? 'primaryText' : 'text'}
              >
                {choice.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
});
