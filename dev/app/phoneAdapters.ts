export { DateTimePicker } from '@chipless/mobile/src/native/DateTimePicker';
export { filePicker } from '@chipless/mobile/src/native/filePicker';
export { sharing } from '@chipless/mobile/src/native/sharing';
export { sticker } from '@chipless/mobile/src/native/sticker';
