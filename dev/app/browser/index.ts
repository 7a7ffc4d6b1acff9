export { DateTimePicker } from './DateTimePicker';
export { filePicker, sharing, sticker } from './files';
