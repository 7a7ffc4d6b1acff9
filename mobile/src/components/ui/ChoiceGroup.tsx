import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceButton } from './ChoiceButton';
import { Field, type FieldProps } from './Field';
import { space } from '../../theme';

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
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.group}>
        {choices.map((choice) => (
          <ChoiceButton
            key={choice.label}
            label={choice.label}
            isChecked={choice.value === value}
            onPress={() => onChange(choice.value)}
            style={styles.choice}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: { flexGrow: 1, paddingHorizontal: space.sm },
});
