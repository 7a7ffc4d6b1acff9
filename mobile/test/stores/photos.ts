import type { View } from 'react-native';

function createPhotoStore() {
  return {
    /** The views that were rendered to files, by URI. */
    capturedViews: new Map<string, View>(),
    savedUris: [] as string[],
    promptAnswer: true,
    canAddPhotos: false,
  };
}

export let photoStore = createPhotoStore();

export function resetPhotos(): void {
  photoStore = createPhotoStore();
}
