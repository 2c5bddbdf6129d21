import { extractFile } from './extractFile';

const RESPONSE = { result: { items: [{ name: 'Kettle' }] }, suggestedPrice: null };
const STALLED_RECOGNIZER = { recognizeText: () => new Promise(() => undefined) };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function extractPhoto(overrides, skipSignal = new AbortController().signal) {
  const dependencies = {
    textRecognizer: { recognizeText: async () => ({ width: 1, height: 1, lines: [] }) },
    imageLabeler: { labelImage: async () => [] },
    apiClient: { requestJson: async () => RESPONSE },
    ...overrides,
  };
  const file = { uri: 'file:///photo.jpg', contentType: 'image/jpeg' };
  return extractFile(dependencies, { file, mode: 'item' }, skipSignal);
}

test('times out after 20 s when text recognition does not finish', async () => {
  const extraction = extractPhoto({ textRecognizer: STALLED_RECOGNIZER });

  jest.advanceTimersByTime(20_000);

  expect(await extraction).toEqual({ response: null, failure: 'timeout' });
});

test('reports no failure when the user skips it', async () => {
  const skipController = new AbortController();
  const extraction = extractPhoto({ textRecognizer: STALLED_RECOGNIZER }, skipController.signal);

  skipController.abort();

  expect(await extraction).toEqual({ response: null, failure: null });
});

test('reports an unreadable photo when text recognition fails', async () => {
  const textRecognizer = { recognizeText: () => Promise.reject(new Error('No model')) };

  expect(await extractPhoto({ textRecognizer })).toEqual({ response: null, failure: 'unreadable' });
});

test('uses the text when only the image labeler fails', async () => {
  const imageLabeler = { labelImage: () => Promise.reject(new Error('No model')) };

  expect(await extractPhoto({ imageLabeler })).toEqual({ response: RESPONSE, failure: null });
});
