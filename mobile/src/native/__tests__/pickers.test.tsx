import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import {
  cancelAndroidDialog,
  confirmAndroidDialog,
} from '../../../test/__mocks__/@react-native-community/datetimepicker';
import { setNextDocument } from '../../../test/__mocks__/expo-document-picker';
import { i18n } from '../../i18n';
import { DateTimePicker } from '../DateTimePicker';
import { filePicker } from '../filePicker';

describe('filePicker', () => {
  test('returns the name, size and bytes of a file whose provider reports no size', async () => {
    setNextDocument('course.gpx', Uint8Array.of(0x3c, 0xe9, 0x3e));

    const file = await filePicker.pickFile();

    expect(file).toMatchObject({ name: 'course.gpx', sizeBytes: 3 });
    expect(await file?.readBytes()).toEqual(Uint8Array.of(0x3c, 0xe9, 0x3e));
  });

  test('leaves no copy in the cache after reading', async () => {
    setNextDocument('course.gpx', Uint8Array.of(0x3c));
    const file = await filePicker.pickFile();

    await file?.readBytes();

    expect(Paths.cache.list()).toEqual([]);
  });

  test('returns null when the user cancels', async () => {
    expect(await filePicker.pickFile()).toBeNull();
  });
});

describe('DateTimePicker', () => {
  const onConfirm = jest.fn();
  const onCancel = jest.fn();

  function createPicker() {
    return (
      <I18nextProvider i18n={i18n}>
        <DateTimePicker
          title="Start"
          mode="time"
          value={new Date('2027-03-13T09:00')}
          onConfirm={(date) => onConfirm(date)}
          onCancel={onCancel}
        />
      </I18nextProvider>
    );
  }

  beforeEach(() => {
    jest.clearAllMocks();
    render(createPicker());
  });

  if (Platform.OS === 'android') {
    test('confirms the value of the system dialog', () => {
      confirmAndroidDialog('10:30');

      expect(onConfirm.mock.calls).toEqual([[new Date('2027-03-13T10:30')]]);
    });

    test('cancels when the system dialog is dismissed', () => {
      cancelAndroidDialog();

      expect(onCancel).toHaveBeenCalledTimes(1);
    });

    test('does not reset the system dialog on a re-render', () => {
      screen.rerender(createPicker());

      expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });
  } else {
    const turnWheels = (localTime: string) =>
      fireEvent(screen.getByTestId('ios-date-time-picker'), 'valueChange', {}, new Date(localTime));

    test('confirms only the last position of the wheels', () => {
      turnWheels('2027-03-13T10:00');
      turnWheels('2027-03-13T10:30');

      fireEvent.press(screen.getByLabelText('Done'));

      expect(onConfirm.mock.calls).toEqual([[new Date('2027-03-13T10:30')]]);
    });

    test('drops the position of the wheels on Cancel', () => {
      turnWheels('2027-03-13T10:00');

      fireEvent.press(screen.getByLabelText('Cancel'));

      expect(onCancel).toHaveBeenCalledTimes(1);
      expect(onConfirm).not.toHaveBeenCalled();
    });
  }
});
