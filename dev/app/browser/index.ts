export { DateTimePicker } from './DateTimePicker';
export { filePicker, sharing } from './files';
export { sticker } from './sticker';
