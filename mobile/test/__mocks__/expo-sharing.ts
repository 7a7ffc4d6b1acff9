import { Platform } from 'react-native';

/** iOS also accepts a bare path. */
export const shareAsync = jest.fn(async (url: string, _options?: { mimeType?: string }) => {
  if (Platform.OS === 'android' && !url.startsWith('file://')) {
    throw new Error('Only local file URLs are supported');
  }
});
