import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { createSharedFile } from './sharedFiles';
import type { StickerGateway } from '../services/device/sticker';

const IS_WRITE_ONLY = true;

export const sticker: StickerGateway = {
  async capturePng(view) {
    const base64 = await captureRef(view, { format: 'png', result: 'base64' });
    // Receiving apps cache an image by its URI, so each sticker has a name of its own.
    const file = createSharedFile(`chipless-${Date.now()}.png`);
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  },

  async saveToPhotos(uri) {
    const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY);
    if (!granted) return 'permissionDenied';
    await Asset.create(uri);
    return 'saved';
  },

  sharePng: (uri) => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
};
