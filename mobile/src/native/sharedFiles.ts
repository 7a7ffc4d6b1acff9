import { Directory, File, Paths } from 'expo-file-system';

/** Its files outlive the share sheet, because an Android app may read one after the sheet has closed. */
function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export function createSharedFile(name: string): File {
  const directory = getSharedDirectory();
  directory.create({ idempotent: true });
  return new File(directory, name);
}

export async function deleteSharedFiles(): Promise<void> {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}
