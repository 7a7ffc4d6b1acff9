import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '../services/device/files';

export const filePicker: FilePicker = {
  async pickFile() {
    // Android has no MIME type for GPX, so a narrower filter makes such files unselectable.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    // An Android document provider may omit `asset.size`. The copy always has a size.
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      // The copy may hold the user's own track, so it does not stay in the cache.
      readBytes: () => file.bytes().finally(() => file.delete()),
    };
  },
};
