import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPicker } from '../deviceServices';

export const documentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    return {
      name: asset.name,
      // A provider may omit asset.size.
      sizeBytes: file.size,
      mimeType: asset.mimeType ?? null,
      uri: asset.uri,
      readBytes: () => file.bytes(),
    };
  },
};
