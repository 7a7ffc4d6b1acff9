import { Button, Dialog, Input } from '@chipless/mobile/src/components/ui';
import type { DateTimePickerProps } from '@chipless/mobile/src/services/device/dateTimePicker';
import { format } from 'date-fns/format';
import { isMatch } from 'date-fns/isMatch';
import { parse } from 'date-fns/parse';
import { type ReactNode, useState } from 'react';

/** A text field in place of the native picker. */
export function DateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  const [text, setText] = useState(format(value, pattern));
  return (
    <Dialog title={title} onClose={onCancel}>
      <Input label={pattern.toUpperCase()} value={text} onChangeText={setText} autoFocus />
      <Button
        label="OK"
        isDisabled={!isMatch(text, pattern)}
        onPress={() => onConfirm(parse(text, pattern, value))}
      />
      <Button label="Cancel" variant="text" onPress={onCancel} />
    </Dialog>
  );
}
