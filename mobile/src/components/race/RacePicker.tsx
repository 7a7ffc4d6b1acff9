import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { Field, Icon, Text, Touchable } from '../ui';

interface RacePickerProps<Id> {
  races: { id: Id; name: string }[];
  selectedId: Id;
  onChange: (id: Id) => void;
}

/** A radio group with one row for each race, since a race's name can be long. */
export function RacePicker<Id extends string | null>({
  races,
  selectedId,
  onChange,
}: RacePickerProps<Id>): ReactNode {
  const { t } = useTranslation();
  const label = t('summary.submit.race');
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label}>
        {races.map(({ id, name }) => (
          <Touchable
            key={String(id)}
            role="radio"
            label={name}
            aria-checked={id === selectedId}
            onPress={() => onChange(id)}
            style={styles.row}
          >
            <Icon
              name={id === selectedId ? 'radio-button-on' : 'radio-button-off'}
              color={id === selectedId ? 'primaryText' : 'secondaryText'}
              size={24}
            />
            <Text style={styles.name}>{name}</Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1 },
});
