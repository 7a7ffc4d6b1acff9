import { formatPlainDate } from '@chipless/core';
import { endOfDay } from 'date-fns/endOfDay';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerButton } from './PickerButton';
import { useServices } from '../../hooks/useServices';
import { Field, type FieldProps } from '../ui';

/** Each date is a calendar date, as YYYY-MM-DD. */
interface DateFieldProps extends FieldProps {
  value: string | null;
  onChange: (value: string) => void;
  /** Where the picker opens while `value` is null. The default is today. */
  initialDate?: string;
  maximumDate?: string;
}

/** Noon keeps its date when the picker and the JS engine disagree on a past UTC offset. */
function toLocalNoon(plainDate: string): Date {
  return parseISO(`${plainDate}T12:00`);
}

function toPlainDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function DateField({
  value,
  onChange,
  initialDate,
  maximumDate,
  ...field
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices().device;
  const [pickerValue, setPickerValue] = useState<Date | null>(null);

  return (
    <Field {...field}>
      <PickerButton
        label={field.label}
        icon="calendar-outline"
        text={value === null ? t('form.picker.chooseDate') : formatPlainDate(value)}
        isPlaceholder={value === null}
        hasError={Boolean(field.error)}
        onPress={() => setPickerValue(toLocalNoon(value ?? initialDate ?? toPlainDate(new Date())))}
      />
      {pickerValue && (
        <DateTimePicker
          title={field.label}
          mode="date"
          value={pickerValue}
          maximumDate={maximumDate === undefined ? undefined : endOfDay(parseISO(maximumDate))}
          onConfirm={(date) => {
            setPickerValue(null);
            onChange(toPlainDate(date));
          }}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </Field>
  );
}
