export const shareAsync = jest.fn(async (url: string, _options?: { mimeType?: string }) => {
  if (!url.startsWith('file://')) throw new Error('Only local file URLs are supported');
});
