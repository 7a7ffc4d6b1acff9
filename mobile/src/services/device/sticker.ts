import type { View } from 'react-native';

export type SaveOutcome = 'saved' | 'permissionDenied';

export interface StickerGateway {
  /** Renders `view` to a PNG file with an alpha channel, and resolves to its URI. */
  capturePng(view: View): Promise<string>;
  saveToPhotos(uri: string): Promise<SaveOutcome>;
  sharePng(uri: string): Promise<void>;
}
