import type { StickerGateway } from '@chipless/mobile/src/services/device/sticker';
import html2canvas from 'html2canvas';

import { downloadFile } from './files';

const STICKER_FILE_NAME = 'chipless-sticker.png';

export const sticker: StickerGateway = {
  async capturePng(view) {
    // In react-native-web, a view's ref is its DOM element.
    const canvas = await html2canvas(view as unknown as HTMLElement, {
      backgroundColor: null,
      scale: 2,
      logging: false,
      onclone(_document, element) {
        // html2canvas applies the scale of the preview, and draws an SVG without the page's fonts.
        element.parentElement?.style.setProperty('transform', 'none');
        element
          .querySelectorAll('text')
          .forEach((text) => text.style.setProperty('font-family', 'sans-serif'));
      },
    });
    return canvas.toDataURL();
  },
  async saveToPhotos(uri) {
    downloadFile(uri, STICKER_FILE_NAME);
    return 'saved';
  },
  sharePng: async (uri) => downloadFile(uri, STICKER_FILE_NAME),
};
