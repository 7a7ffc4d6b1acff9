import type { View } from 'react-native';

import { photoStore } from '../stores/photos';

export async function captureRef(view: View, { format = 'png' }: { format?: string } = {}) {
  const uri = `file:///cache/snapshot-${photoStore.capturedViews.size}.${format}`;
  photoStore.capturedViews.set(uri, view);
  return uri;
}
