import { formatDate, formatTime } from '@chipless/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PickerButton } from './PickerButton';
import { useServices } from '../../hooks/useServices';
import type { DateTimePickerProps } from '../../services/device/dateTimePicker';
import { space } from '../../theme';
import { Field, type FieldProps } from '../ui';

/** `value` is an ISO 8601 timestamp, shown and picked in the phone's time zone. */
interface DateTimeFieldProps extends FieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function DateTimeField({ value, onChange, ...field }: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices().device;
  const [pickerMode, setPickerMode] = useState<DateTimePickerProps['mode'] | null>(null);
  const { label, error } = field;

  return (
    <Field {...field}>
      <View style={styles.row}>
        <PickerButton
          label={t('form.picker.date', { label })}
          icon="calendar-outline"
          text={formatDate(value)}
          hasError={Boolean(error)}
          onPress={() => setPickerMode('date')}
          style={styles.date}
        />
        <PickerButton
          label={t('form.picker.time', { label })}
          icon="time-outline"
          text={formatTime(value)}
          hasError={Boolean(error)}
          onPress={() => setPickerMode('time')}
          style={styles.time}
        />
      </View>
      {pickerMode && (
        <DateTimePicker
          title={label}
          mode={pickerMode}
          value={new Date(value)}
          onConfirm={(date) => {
            setPickerMode(null);
            onChange(date.toISOString());
          }}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  date: { flex: 1 },
  time: { minWidth: '34%' },
});
