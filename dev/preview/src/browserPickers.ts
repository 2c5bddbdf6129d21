import type { DocumentPicker, ImageLibrary } from '@inventory/mobile/src/device/deviceServices';

/** Resolves to no files when the user cancels the file chooser. */
function chooseFiles(mimeTypes: string[], maxCount: number): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  input.multiple = maxCount > 1;
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []).slice(0, maxCount));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const browserImageLibrary: ImageLibrary = {
  async pickImages(maxCount) {
    const files = await chooseFiles(['image/*'], maxCount);
    return files.map((file) => URL.createObjectURL(file));
  },
};

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const [file] = await chooseFiles(mimeTypes, 1);
    if (!file) {
      return null;
    }
    return {
      name: file.name,
      sizeBytes: file.size,
      mimeType: file.type || null,
      uri: URL.createObjectURL(file),
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
