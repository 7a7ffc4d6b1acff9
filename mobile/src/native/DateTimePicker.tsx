import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button, Dialog } from '../components/ui';
import type { DateTimePickerProps } from '../services/device/dateTimePicker';

/** Uses the imperative API, because the library's component resets the open dialog on a re-render. */
function AndroidPicker({
  mode,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

/** The iOS picker is a bare view that reports each turn of a wheel, so it needs a dialog. */
function IosPicker({
  title,
  mode,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Dialog title={title} onClose={onCancel}>
      <NativePicker
        display="spinner"
        mode={mode}
        value={selectedValue}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => setSelectedValue(date)}
        style={styles.wheels}
      />
      <Button label={t('form.picker.done')} onPress={() => onConfirm(selectedValue)} />
      <Button label={t('common.cancel')} variant="text" onPress={onCancel} />
    </Dialog>
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
