import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { StickerGateway } from '../services/device/sticker';

const IS_WRITE_ONLY = true;

export const sticker: StickerGateway = {
  capturePng: (view) => captureRef(view, { format: 'png', result: 'tmpfile' }),

  async saveToPhotos(uri) {
    const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY);
    if (!granted) return 'permissionDenied';
    await Asset.create(uri);
    return 'saved';
  },

  sharePng: (uri) => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
};
