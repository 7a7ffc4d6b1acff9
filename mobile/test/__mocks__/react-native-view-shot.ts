import type { View } from 'react-native';

import { photoStore } from '../stores/photos';

/** The content of the image is a key into `photoStore.capturedViews`. */
export async function captureRef(view: View, options: { format: string; result: string }) {
  if (options.result !== 'base64') throw new Error(`result "${options.result}" is not simulated`);
  const content = `${options.format} ${photoStore.capturedViews.size}`;
  photoStore.capturedViews.set(content, view);
  return btoa(content);
}
