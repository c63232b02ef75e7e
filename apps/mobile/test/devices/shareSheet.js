import { files } from './files';

let open = false;

export const shareSheet = {
  reset() {
    open = false;
    Object.assign(shareSheet, {
      /** `{ uri, name, mimeType, width, height, texts }` for each card. */
      shared: [],
      fails: false,
      /** Set a promise to keep the sheet open until it resolves. */
      closed: undefined,
    });
  },
};

export const library = {
  async shareAsync(uri, { mimeType }) {
    if (open) throw new Error('Another share request is being processed now');
    if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
    if (shareSheet.fails) throw new Error('Failed to share the file');
    shareSheet.shared.push({
      uri,
      name: uri.split('/').pop(),
      mimeType,
      ...JSON.parse(files.read(uri)),
    });
    open = true;
    await shareSheet.closed;
    open = false;
  },
};
