import assert from 'node:assert/strict';
import {test} from 'node:test';
import {PHOTO_LIMIT_BYTES} from '@tablemoot/rules/photos';
import sharp from 'sharp';
import {startTestServer} from '../support/testServer.js';
import {COLOURS, quarters} from './pictures.js';

const server = await startTestServer();
const ada = await server.signUp('Ada');
const UPRIGHT = Object.keys(COLOURS);

const upload = (file, type = 'image/jpeg') =>
  ada.put('/api/me/photo', file, {'content-type': type});
const download = photoId => fetch(`${server.url}/api/photos/${photoId}`);

async function stored(file, type) {
  const {photoId} = await upload(file, type);
  return Buffer.from(await (await download(photoId)).arrayBuffer());
}

async function coloursOf(jpeg) {
  const pixels = await sharp(jpeg)
    .resize(2, 2, {kernel: 'nearest'})
    .raw()
    .toBuffer();
  const distance = (name, at) =>
    Math.hypot(...COLOURS[name].map((level, i) => level - pixels[at + i]));
  return [0, 3, 6, 9].map(
    at => UPRIGHT.toSorted((a, b) => distance(a, at) - distance(b, at))[0],
  );
}

const blank = (width, height, background = 'white') =>
  sharp({create: {width, height, channels: 4, background}});

test('a phone photo is turned upright and loses its position and camera', async () => {
  const file = await quarters()
    .withMetadata({orientation: 6})
    .withExifMerge({
      IFD0: {Model: 'Secret Phone'},
      IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100'},
    })
    .jpeg()
    .toBuffer();
  assert.ok(file.includes('Secret Phone'));

  const jpeg = await stored(file);
  const {format, width, height, exif, xmp, iptc} = await sharp(jpeg).metadata();
  assert.deepEqual([format, width, height], ['jpeg', 512, 512]);
  assert.equal(exif ?? xmp ?? iptc, undefined);
  assert.deepEqual(await coloursOf(jpeg), ['blue', 'red', 'white', 'green']);
});

for (const [form, picture] of Object.entries({
  'a progressive JPEG': quarters().jpeg({progressive: true}),
  'a CMYK JPEG': quarters().toColourspace('cmyk').jpeg(),
  'a wide-gamut JPEG': quarters().withIccProfile('p3').jpeg(),
  'a 12 megapixel JPEG': quarters().resize(4032, 3024).jpeg(),
  'a 16-bit PNG': quarters().toColourspace('rgb16').png(),
  'a WebP': quarters().webp(),
  'a GIF': quarters().gif(),
  'an AVIF': quarters().avif(),
})) {
  test(`${form} gives the same picture, whatever its label`, async () => {
    const jpeg = await stored(await picture.toBuffer(), 'text/plain');
    assert.deepEqual(await coloursOf(jpeg), UPRIGHT);
  });
}

test('transparency turns white', async () => {
  const jpeg = await stored(await blank(1, 1, 'transparent').png().toBuffer());
  assert.deepEqual(new Set(await coloursOf(jpeg)), new Set(['white']));
});

test('a motion photo of exactly the limit keeps only its picture', async () => {
  const file = Buffer.alloc(PHOTO_LIMIT_BYTES, 'video');
  (await quarters().jpeg().toBuffer()).copy(file);
  const jpeg = await stored(file);
  assert.deepEqual(await coloursOf(jpeg), UPRIGHT);
  assert.ok(!jpeg.includes('video'));
});

test('what cannot be used is refused with the reason, and the old photo stays', async () => {
  const whole = await quarters().resize(800).jpeg().toBuffer();
  const {photoId} = await upload(whole);
  const drawing =
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  for (const [file, status, message] of [
    [Buffer.alloc(0), 400, /empty/],
    [Buffer.from('%PDF-1.7'), 400, /not a photo/],
    [Buffer.from(drawing), 400, /not a photo/],
    [whole.subarray(0, whole.length / 2), 400, /damaged/],
    [
      await blank(8000, 8000).png({compressionLevel: 1}).toBuffer(),
      400,
      /at most 60 megapixels/,
    ],
    [Buffer.alloc(PHOTO_LIMIT_BYTES + 1), 413, /10 MB/],
  ])
    await assert.rejects(upload(file), {status, message});

  assert.equal((await ada.get('/api/me')).photoId, photoId);
  await assert.rejects(server.visitor.put('/api/me/photo', whole), {
    status: 401,
  });
});

test("replacing or removing a photo kills the old one's address", async () => {
  const file = await quarters().png().toBuffer();
  const first = await upload(file);
  const second = await upload(file);
  assert.equal((await download(first.photoId)).status, 404);
  assert.equal(
    (await download(second.photoId)).headers.get('content-type'),
    'image/jpeg',
  );

  assert.equal((await ada.delete('/api/me/photo')).photoId, null);
  assert.equal((await download(second.photoId)).status, 404);
});
