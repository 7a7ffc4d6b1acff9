import { View } from 'react-native';

interface DialogOptions {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  onValueChange(event: object, date: Date): void;
  onDismiss(): void;
}

let openDialog: DialogOptions | null = null;

export const DateTimePickerAndroid = {
  open: jest.fn((options: DialogOptions) => {
    openDialog = options;
  }),
  async dismiss() {
    openDialog = null;
  },
};

function closeDialog(): DialogOptions {
  const dialog = openDialog;
  if (!dialog) throw new Error('No Android date or time dialog is open');
  openDialog = null;
  return dialog;
}

/** Picks YYYY-MM-DD or HH:mm. The other part comes from the dialog's value, in local time. */
export function confirmAndroidDialog(text: string): void {
  const { mode, value, onValueChange } = closeDialog();
  const [first = NaN, second = NaN, third] = text.split(/[-:]/).map(Number);
  const date =
    mode === 'date'
      ? new Date(first, second - 1, third, value.getHours(), value.getMinutes())
      : new Date(value.getFullYear(), value.getMonth(), value.getDate(), first, second);
  onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date);
}

export function cancelAndroidDialog(): void {
  closeDialog().onDismiss();
}

/** The iOS wheels. A test turns them by firing `valueChange`. */
export default function DateTimePicker(props: object) {
  return <View testID="ios-date-time-picker" {...props} />;
}
