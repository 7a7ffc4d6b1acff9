import { confirmAndroidDialog } from './__mocks__/@react-native-community/datetimepicker';
import { setNextDocument } from './__mocks__/expo-document-picker';
import type { Phone } from './phone';

/** Presses the control `label` and picks YYYY-MM-DD or HH:mm in Android's dialog. */
export async function pickDateOrTime(phone: Phone, label: string, text: string): Promise<void> {
  await phone.pressControl(label);
  confirmAndroidDialog(text);
  await phone.waitUntilIdle();
}

/** Presses the control `label` and picks a file. Text is saved as UTF-8. */
export async function pickFile(
  phone: Phone,
  label: string,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  setNextDocument(name, Buffer.from(content));
  await phone.pressControl(label);
}
