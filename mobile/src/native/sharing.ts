import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createSharedFile, deleteSharedFiles } from './sharedFiles';
import type { SharingGateway } from '../services/device/files';

export const sharing: SharingGateway = {
  async shareText(text) {
    // expo-sharing accepts only local files.
    await Share.share({ message: text });
  },
  async shareFile({ name, mimeType, bytes }) {
    const file = createSharedFile(name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
  deleteSharedFiles,
};
