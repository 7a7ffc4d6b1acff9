import type { FilePicker, SharingGateway } from '@chipless/mobile/src/services/device/files';

export function downloadFile(url: string, name: string): void {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
}

export const filePicker: FilePicker = {
  async pickFile() {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};

export const sharing: SharingGateway = {
  async shareText(text) {
    window.prompt('A phone opens the share sheet with this text:', text);
  },
  async shareFile({ name, mimeType, bytes }) {
    downloadFile(URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType })), name);
  },
  deleteSharedFiles: async () => {},
};
