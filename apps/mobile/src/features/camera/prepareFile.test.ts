import { prepareDocument } from './prepareFile';

const REJECTING_ENCODER = { encodeUprightJpeg: () => Promise.reject(new Error('Not an image')) };

function buildDocument(content, sizeBytes = content.length) {
  return { uri: 'file:///receipt', sizeBytes, readBytes: async () => Buffer.from(content) };
}

test('recognizes a PDF by its content', async () => {
  const result = await prepareDocument(REJECTING_ENCODER, buildDocument('%PDF-1.7'));

  expect(result).toMatchObject({ file: { contentType: 'application/pdf' } });
});

test('refuses a file over 20 MB', async () => {
  const document = buildDocument('%PDF-1.7', 20 * 1024 * 1024 + 1);

  expect(await prepareDocument(REJECTING_ENCODER, document)).toEqual({ refusal: 'too_large' });
});

test('refuses a file that is neither an image nor a PDF', async () => {
  const result = await prepareDocument(REJECTING_ENCODER, buildDocument('Dear customer'));

  expect(result).toEqual({ refusal: 'unsupported_type' });
});
