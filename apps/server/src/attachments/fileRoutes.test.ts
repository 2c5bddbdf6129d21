import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildMutation } from '@inventory/core/test';
import sharp from 'sharp';
import { startTestServer } from '../../test';
import { createAttachment, createImage, listMediaPaths, uploadAttachment } from '../../test/files';

const PDF = Buffer.from('%PDF-1.7\n%%EOF\n');
const PDF_OF_600_KB = Buffer.concat([PDF], 600_000);

let server;
let user;

beforeAll(async () => {
  server = await startTestServer({ environment: { STORAGE_BYTES_PER_USER: '1000000' } });
});
beforeEach(async () => {
  user = await server.signInUser();
});
afterAll(() => server.stop());

async function downloadMetadata(path) {
  const { body } = await user.sendRequest('GET', path);
  return sharp(body).metadata();
}

describe('an accepted upload', () => {
  test('marks its attachment as uploaded', async () => {
    await uploadAttachment(user);

    expect((await user.pullRows()).attachments).toMatchObject([{ isUploaded: true }]);
  });

  test('loses its location metadata', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };
    const { path } = await uploadAttachment(
      user,
      await createImage().withExif(exif).jpeg().toBuffer(),
    );

    expect(await downloadMetadata(`${path}/original`)).not.toHaveProperty('exif');
  });

  test('is stored upright', async () => {
    const photo = await createImage(1200, 900).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { path } = await uploadAttachment(user, photo);

    expect(await downloadMetadata(`${path}/original`)).toMatchObject({ width: 900, height: 1200 });
  });

  test('has a JPEG thumbnail', async () => {
    const { path } = await uploadAttachment(user, await createImage(1200, 900).png().toBuffer());

    const metadata = await downloadMetadata(`${path}/thumbnail`);

    expect(metadata).toMatchObject({ format: 'jpeg', width: 480, height: 360 });
  });

  test('is served unchanged if it is a PDF', async () => {
    const { path } = await uploadAttachment(user, PDF, 'application/pdf');

    const { headers, body } = await user.sendRequest('GET', `${path}/original`);

    expect([headers.get('content-type'), body]).toEqual(['application/pdf', PDF]);
  });

  test('can be repeated without counting twice toward the storage limit', async () => {
    const { path } = await uploadAttachment(user, PDF_OF_600_KB, 'application/pdf');

    expect((await user.sendRequest('PUT', path, PDF_OF_600_KB)).status).toBe(204);
  });
});

describe('a refused upload', () => {
  test.each([
    ['text', 'unsupported_file_type', () => Buffer.from('Not a photo')],
    ['an SVG', 'unsupported_file_type', () => Buffer.from('<svg width="9" height="9"/>')],
    ['a PDF that is attached as a JPEG', 'unsupported_file_type', () => PDF],
    ['an empty file', 'unsupported_file_type', () => Buffer.alloc(0)],
    ['a file over 20 MB', 'payload_too_large', () => Buffer.alloc(20 * 1024 * 1024 + 1)],
    [
      'an image over 50 megapixels',
      'image_too_large',
      () => createImage(10_000, 5_001).jpeg().toBuffer(),
    ],
    [
      'a truncated JPEG',
      'unreadable_file',
      async () => (await createImage().jpeg().toBuffer()).subarray(0, 1000),
    ],
  ])('of %s has the code %s', async (_description, expectedCode, createBody) => {
    const { response } = await uploadAttachment(user, await createBody());

    expect(response.body.error.code).toBe(expectedCode);
  });

  test('of a file that no attachment links to stores nothing', async () => {
    const { status } = await user.sendRequest('PUT', `/files/${randomUUID()}`, PDF);

    expect([status, await listMediaPaths(server, user)]).toEqual([404, []]);
  });
});

describe('the storage limit', () => {
  test('refuses the file that would exceed it', async () => {
    await uploadAttachment(user, PDF_OF_600_KB, 'application/pdf');

    const { response } = await uploadAttachment(user, PDF_OF_600_KB, 'application/pdf');

    expect(response.body.error.code).toBe('storage_limit_exceeded');
  });

  test('stops counting a file as soon as its asset is deleted', async () => {
    const { assetId } = await uploadAttachment(user, PDF_OF_600_KB, 'application/pdf');
    await user.pushMutations(buildMutation({ type: 'deleteAssets', assetIds: [assetId] }));

    const { response } = await uploadAttachment(user, PDF_OF_600_KB, 'application/pdf');

    expect(response.status).toBe(204);
  });
});

describe('another user', () => {
  test.each(['original', 'thumbnail'])('cannot download the %s', async (variant) => {
    const { path } = await uploadAttachment(user);
    const otherUser = await server.signInUser();

    expect((await otherUser.sendRequest('GET', `${path}/${variant}`)).status).toBe(404);
  });

  test("cannot upload to the owner's attachment", async () => {
    const { path } = await createAttachment(user, 'application/pdf');
    const otherUser = await server.signInUser();

    expect((await otherUser.sendRequest('PUT', path, PDF)).status).toBe(404);
  });
});

describe('a failed write', () => {
  let upload;

  beforeEach(async () => {
    // A file in place of the user's directory makes the write fail.
    const userDirectory = join(server.config.mediaDirectory, user.userId);
    await writeFile(userDirectory, '');
    upload = await uploadAttachment(user, PDF, 'application/pdf');
    await rm(userDirectory);
  });

  test('answers 500 and leaves no file', async () => {
    expect([upload.response.status, await listMediaPaths(server, user)]).toEqual([500, []]);
  });

  test('is repaired by a retry', async () => {
    await user.sendRequest('PUT', upload.path, PDF);

    expect((await user.sendRequest('GET', `${upload.path}/original`)).body).toEqual(PDF);
  });
});
