import { photoStore } from '../stores/photos';

export async function requestPermissionsAsync(isWriteOnly = false) {
  if (!isWriteOnly) throw new Error('The app declares no permission to read photos');
  photoStore.canAddPhotos = photoStore.promptAnswer;
  return { granted: photoStore.canAddPhotos };
}

export const Asset = {
  async create(uri: string) {
    if (!photoStore.canAddPhotos) throw new Error('Missing permission to add photos');
    photoStore.savedUris.push(uri);
  },
};
