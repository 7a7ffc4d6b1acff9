import { os } from '../../os';

export default {
  getItem: (key: string) => os.process.callNative(() => os.storage.readItem(key)),
  getAllKeys: () => os.process.callNative(() => os.storage.readKeys()),
  setItem: (key: string, value: string) =>
    os.process.callNative(() => os.storage.writeItem(key, value)),
  multiRemove: (keys: string[]) => os.process.callNative(() => os.storage.removeItems(keys)),
};
