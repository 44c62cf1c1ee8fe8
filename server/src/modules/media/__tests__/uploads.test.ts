import sharp from 'sharp';
import { beforeEach, expect, it } from 'vitest';
import { createImage, postFile, uploadPhoto } from '../../../../test/media.js';
import { createTrader } from '../../../../test/members.js';
import { createTestServer } from '../../../../test/testServer.js';
import { DAY_MS } from '../../../time.js';
import { insertUpload } from '../media.repository.js';
import { MAX_UNATTACHED_UPLOADS, MAX_UPLOAD_MEGABYTES } from '../media.rules.js';

let server;
let member;

beforeEach(() => {
  server = createTestServer();
  member = createTrader(server);
});

async function readStoredMetadata(image, size = 'full') {
  const { body } = await postFile(member, await image.toBuffer()).expect(201);
  const response = await member.api.get(`${body.url}?size=${size}`).expect(200);
  return sharp(response.body).metadata();
}

it('drops location data', async () => {
  const image = createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 31/1 0/1' } })
    .jpeg();
  expect((await sharp(await image.toBuffer()).metadata()).exif).toBeDefined();
  expect((await readStoredMetadata(image)).exif).toBeUndefined();
});

it('rotates a photo by its orientation tag', async () => {
  const image = createImage(64, 48).withMetadata({ orientation: 6 }).jpeg();
  expect(await readStoredMetadata(image)).toMatchObject({ width: 48, height: 64 });
});

it.each([
  ['full', 1600, 800],
  ['thumbnail', 480, 240],
])('scales the %s size to %i pixels', async (size, width, height) => {
  expect(await readStoredMetadata(createImage(2400, 1200).jpeg(), size)).toMatchObject({
    width,
    height,
  });
});

it.each(['png', 'webp'])('re-encodes %s as JPEG', async format => {
  expect((await readStoredMetadata(createImage().toFormat(format))).format).toBe('jpeg');
});

it('gives an upload a 128-bit random id', async () => {
  expect(await uploadPhoto(member)).toMatch(/^\/media\/[0-9a-f]{32}$/);
});

it('refuses a file over the byte limit', async () => {
  const contents = Buffer.alloc(MAX_UPLOAD_MEGABYTES * 1024 * 1024 + 1);
  const { body } = await postFile(member, contents).expect(413);
  expect(body.message).toBe('That photo is over 10 MB. Choose a smaller one.');
});

it('refuses a small file over the pixel limit', async () => {
  const contents = await createImage(8000, 6500)
    .jpeg({ quality: 1, optimiseCoding: false })
    .toBuffer();
  expect((await postFile(member, contents).expect(422)).body.code).toBe('photo_too_large');
});

it.each([
  ['text', async () => Buffer.from('sku,size')],
  [
    'an SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  [
    'a truncated JPEG',
    async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 1500),
  ],
])('refuses %s as unreadable', async (_name, createContents) => {
  const { body } = await postFile(member, await createContents()).expect(422);
  expect(body.code).toBe('unreadable_photo');
});

it('refuses a request without a file', async () => {
  expect((await member.api.post('/media').send({}).expect(422)).body.code).toBe('photo_missing');
});

it('refuses a multipart body that ends early', async () => {
  await member.api
    .post('/media')
    .type('multipart/form-data; boundary=part')
    .send('--part\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc')
    .expect(400);
});

it.each([
  ['refuses a member with too many new unattached uploads', 0, 429],
  ['does not count the released photos of deleted pairs', 2 * DAY_MS, 201],
])('%s', async (_name, ageMs, expectedStatus) => {
  const now = server.context.clock.getTime();
  const upload = { ownerId: member.id, createdAt: now - ageMs, expiresAt: now + DAY_MS };
  for (let index = 0; index < MAX_UNATTACHED_UPLOADS; index += 1) {
    insertUpload(server.context.db, { ...upload, id: `${index}` });
  }
  await postFile(member, await createImage().jpeg().toBuffer()).expect(expectedStatus);
});
