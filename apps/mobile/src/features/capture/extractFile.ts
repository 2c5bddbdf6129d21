import {
  EXTRACTION_TIMEOUT_MS,
  type CaptureMode,
  type ExtractionResponse,
  type ImageEvidence,
} from '@inventory/core';
import { isUnreachableError, type ApiClient, type ApiRequest } from '../../api';
import type { DeviceServices } from '../../device/deviceServices';
import type { NewFile } from '../../uploads/localFiles';
import type { PreparedFile } from '../camera/prepareFile';

type ExtractionFailure = 'offline' | 'timeout' | 'unreadable';

/** `response` and `failure` are both null when the user skipped the extraction. */
type Extraction = { response: ExtractionResponse | null; failure: ExtractionFailure | null };

/** What the capture screen passes to a form. */
export type Capture = Extraction & { file: NewFile };

type ExtractionDependencies = Pick<DeviceServices, 'textRecognizer' | 'imageLabeler'> & {
  apiClient: ApiClient;
};

type ExtractionInput = { file: PreparedFile; mode: CaptureMode };

async function createRequest(
  { textRecognizer, imageLabeler }: ExtractionDependencies,
  { file, mode }: ExtractionInput,
): Promise<ApiRequest> {
  if (file.contentType === 'application/pdf') {
    return { method: 'POST', path: '/extractions/pdf', file };
  }
  const [page, labels] = await Promise.all([
    textRecognizer.recognizeText(file),
    // Printed text is the better evidence, so it is used even if the classifier fails.
    mode === 'item' ? imageLabeler.labelImage(file).catch(() => []) : [],
  ]);
  const evidence: ImageEvidence = { mode, page, labels };
  return { method: 'POST', path: '/extractions/image', json: evidence };
}

async function requestExtraction(
  dependencies: ExtractionDependencies,
  input: ExtractionInput,
  signal: AbortSignal,
): Promise<Extraction> {
  try {
    const request = await createRequest(dependencies, input);
    const response = await dependencies.apiClient.requestJson<ExtractionResponse>({
      ...request,
      timeoutMs: EXTRACTION_TIMEOUT_MS,
      signal,
    });
    return { response, failure: response.result.items.length === 0 ? 'unreadable' : null };
  } catch (error) {
    return { response: null, failure: isUnreachableError(error) ? 'offline' : 'unreadable' };
  }
}

/**
 * Never rejects. The timeout also covers on-device recognition, which cannot be aborted.
 * @param skipSignal - Aborting it resolves the call at once.
 */
export async function extractFile(
  dependencies: ExtractionDependencies,
  input: ExtractionInput,
  skipSignal: AbortSignal,
): Promise<Extraction> {
  const skippedExtraction = { response: null, failure: null };
  if (skipSignal.aborted) {
    return skippedExtraction;
  }
  let timer: ReturnType<typeof setTimeout> | undefined;
  const interruption = new Promise<Extraction>((resolve) => {
    timer = setTimeout(
      () => resolve({ response: null, failure: 'timeout' }),
      EXTRACTION_TIMEOUT_MS,
    );
    skipSignal.addEventListener('abort', () => resolve(skippedExtraction));
  });
  const request = requestExtraction(dependencies, input, skipSignal);
  return Promise.race([interruption, request]).finally(() => clearTimeout(timer));
}
