import { MAX_GPX_BYTES } from '@chipless/core';

import type { PickedFile } from '../device/files';

export interface GpxFile {
  name: string;
  text: string;
}

export class FileTooLargeError extends Error {
  constructor(readonly fileName: string) {
    super(`${fileName} exceeds ${MAX_GPX_BYTES} bytes`);
  }
}

/**
 * Decodes as non-fatal UTF-8, which drops a byte order mark. Coordinates are ASCII, so a Latin-1 file
 * loses only accents in names that the import does not read. The server judges the content.
 */
export async function readGpxFile(file: PickedFile): Promise<GpxFile> {
  if (file.sizeBytes > MAX_GPX_BYTES) throw new FileTooLargeError(file.name);
  return { name: file.name, text: new TextDecoder().decode(await file.readBytes()) };
}
