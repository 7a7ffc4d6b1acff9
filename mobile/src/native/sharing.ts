import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingGateway } from '../services/device/files';

export const sharing: SharingGateway = {
  async shareText(text) {
    // expo-sharing accepts only local files.
    await Share.share({ message: text });
  },
  async shareFile({ name, mimeType, bytes }) {
    // The file stays in the cache, because an Android app may read it after the sheet has closed.
    const file = new File(Paths.cache, name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
