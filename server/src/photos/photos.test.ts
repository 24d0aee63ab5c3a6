import { LIMITS } from '@timeline/core/limits';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../testing/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const canvas = (width = 300, height = 200, background = 'red') =>
  sharp({ create: { width, height, channels: 3, background } });

const upload = (person, bytes: Buffer) =>
  person.call('PUT', '/me/photo', { base64: bytes.toString('base64') });

async function download(
  viewer,
  photoUrl: string,
  headers: object = { authorization: `Bearer ${viewer.token}` },
) {
  const response = await fetch(`${server.url}${photoUrl}`, { headers });
  return {
    status: response.status,
    headers: response.headers,
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}

async function memberWithPhoto(name: string) {
  const person = await server.member(name);
  const { body } = await upload(person, await canvas().png().toBuffer());
  return { ...person, photoUrl: body.photoUrl };
}

test('a photo is turned upright, shrunk and stripped of its metadata', async () => {
  const ana = await server.member('Ana');
  const blueLeftHalf = { input: await canvas(1500, 2000, 'blue').png().toBuffer(), left: 0, top: 0 };
  const sideways = await canvas(3000, 2000)
    .composite([blueLeftHalf])
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Artist: 'Ana at home' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '50/1 56/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  expect(sideways.includes('Ana at home')).toBe(true);

  const { photoUrl } = (await upload(ana, sideways)).body;
  const { bytes, headers } = await download(ana, photoUrl);
  const { width, height, exif, xmp, iptc, orientation } = await sharp(bytes).metadata();
  expect(headers.get('content-type')).toBe('image/jpeg');
  expect([width, height]).toEqual([853, LIMITS.photoSide]);
  expect([exif, xmp, iptc, orientation].filter(Boolean)).toEqual([]);
  expect(bytes.includes('Ana at home')).toBe(false);
  const [red, , blue] = await sharp(bytes)
    .extract({ left: width - 1, top: 0, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(blue).toBeGreaterThan(red + 200);

  const small = await download(ana, `${photoUrl}&size=small`);
  expect(await sharp(small.bytes).metadata()).toMatchObject({ width: 192, height: 192 });
});

test.each([
  ['text', async () => Buffer.from('This is a shopping list.'), 400, 'not_a_picture'],
  ['an empty file', async () => Buffer.alloc(0), 400, 'invalid_input'],
  [
    'a drawing in SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    400,
    'not_a_picture',
  ],
  [
    'half a JPEG',
    async () => (await canvas(2000, 2000).jpeg().toBuffer()).subarray(0, 9_000),
    400,
    'not_a_picture',
  ],
  ['a small file of very many pixels', () => canvas(9000, 8000).png().toBuffer(), 413, 'too_many_pixels'],
  ['a file over the limit', async () => Buffer.alloc(LIMITS.photoUploadBytes * 0.76), 413, 'too_large'],
])('%s is refused and the earlier photo stays', async (_name, make, status, code) => {
  const ana = await memberWithPhoto('Ana');
  expect(await upload(ana, await make())).toMatchObject({ status, body: { code } });
  expect((await ana.ok('GET', '/me')).photoUrl).toBe(ana.photoUrl);
  expect((await download(ana, ana.photoUrl)).status).toBe(200);
});

test('a photo is served only to people who may see its owner', async () => {
  const [ana, ben] = [await memberWithPhoto('Ana'), await memberWithPhoto('Ben')];
  const statuses = async () => [
    (await download(ana, ben.photoUrl)).status,
    (await download(ben, ana.photoUrl)).status,
  ];
  expect(await statuses()).toEqual([404, 404]);
  expect((await download(null, ana.photoUrl, {})).status).toBe(401);

  await ana.ok('POST', '/friends/requests', { handle: ben.handle });
  expect(await statuses()).toEqual([404, 200]);
  await ben.ok('POST', `/friends/${ana.id}/accept`);
  expect(await statuses()).toEqual([200, 200]);
  expect((await download(ben, ana.photoUrl, { cookie: `session=${ben.token}` })).status).toBe(200);
  await ben.ok('PUT', `/friends/${ana.id}/block`);
  expect(await statuses()).toEqual([404, 404]);
});

test('a photo may come as a data: address', async () => {
  const base64 = `data:image/png;base64,${(await canvas(8, 8).png().toBuffer()).toString('base64')}`;
  expect((await (await server.member('Ana')).put('/me/photo', { base64 })).photoUrl).toContain('/photo');
});

test('a new photo has a new address, and a removed one is gone', async () => {
  const ana = await memberWithPhoto('Ana');
  const { photoUrl } = (await upload(ana, await canvas(40, 50).webp().toBuffer())).body;
  expect(photoUrl).not.toBe(ana.photoUrl);
  expect(await sharp((await download(ana, photoUrl)).bytes).metadata()).toMatchObject({
    width: 40,
    height: 50,
  });

  const { headers } = await download(ana, photoUrl);
  expect(headers.get('cache-control')).toBe('private, no-cache');
  const cached = { authorization: `Bearer ${ana.token}`, 'if-none-match': headers.get('etag') };
  expect((await download(ana, photoUrl, cached)).status).toBe(304);

  expect((await ana.ok('DELETE', '/me/photo')).photoUrl).toBeNull();
  expect((await download(ana, photoUrl, cached)).status).toBe(404);
});
