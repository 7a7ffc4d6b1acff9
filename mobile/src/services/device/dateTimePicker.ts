/** A picker dialog that is open while it is mounted. Dates are in the phone's time zone. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}
