import { showErrorToast } from '../../components';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import {
  prepareDocument,
  preparePhoto,
  USER_MESSAGE_BY_FILE_REFUSAL,
  type PreparationResult,
  type PreparedFile,
} from './prepareFile';

const DOCUMENT_MIME_TYPES = ['application/pdf', 'image/*'];

export type FilePickers = {
  pickFromLibrary: () => void;
  pickFromFiles: () => void;
  /** Takes the URI of a photo from the camera. */
  submitPhoto: (uri: string) => void;
};

type FilePickerOptions = {
  maxImageCount: number;
  /** Called when the user has chosen a file. Preparing it can take a second. */
  onPreparationStart: () => void;
  /** Called for one file at a time, in the order of selection. */
  onFile: (file: PreparedFile) => Promise<void> | void;
  /** Called before the toast that reports a failure. */
  onError?: () => void;
  /** Called last, also after a cancellation or a failure. */
  onSettled?: () => void;
};

/** Converts what the user captures or picks to a JPEG or a PDF, and reports any failure. */
export function useFilePickers({
  maxImageCount,
  onPreparationStart,
  onFile,
  onError,
  onSettled,
}: FilePickerOptions): FilePickers {
  const { documentPicker, imageEncoder, imageLibrary } = useDeviceServices();

  async function deliverFile(preparation: Promise<PreparationResult>): Promise<void> {
    onPreparationStart();
    const result = await preparation;
    if ('refusal' in result) {
      showErrorToast(USER_MESSAGE_BY_FILE_REFUSAL[result.refusal]);
    } else {
      await onFile(result.file);
    }
  }

  async function pickFromLibrary(): Promise<void> {
    for (const uri of await imageLibrary.pickImages(maxImageCount)) {
      await deliverFile(preparePhoto(imageEncoder, uri));
    }
  }

  async function pickFromFiles(): Promise<void> {
    const document = await documentPicker.pickDocument(DOCUMENT_MIME_TYPES);
    if (document) {
      await deliverFile(prepareDocument(imageEncoder, document));
    }
  }

  function handleError(): void {
    onError?.();
    showErrorToast('That file couldn’t be opened. Try again.');
  }

  function handleCompletion(operation: Promise<void>): void {
    void operation.catch(handleError).finally(onSettled);
  }

  return {
    pickFromLibrary: () => handleCompletion(pickFromLibrary()),
    pickFromFiles: () => handleCompletion(pickFromFiles()),
    submitPhoto: (uri) => handleCompletion(deliverFile(preparePhoto(imageEncoder, uri))),
  };
}
