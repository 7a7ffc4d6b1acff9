import { File, Paths } from 'expo-file-system';

let nextDocument: { name: string; bytes: Uint8Array } | null = null;

/** Sets what the user picks the next time. Without it, the user cancels. */
export function setNextDocument(name: string, bytes: Uint8Array): void {
  nextDocument = { name, bytes };
}

/** As on Android, a GPX file matches no MIME filter and its provider reports no size. */
export async function getDocumentAsync({ type = '*/*' }) {
  const document = nextDocument;
  nextDocument = null;
  if (!document || type !== '*/*') return { canceled: true, assets: null };

  const copy = new File(Paths.cache, 'picked-document');
  copy.write(new Uint8Array(document.bytes));
  return { canceled: false, assets: [{ name: document.name, uri: copy.uri, size: null }] };
}
