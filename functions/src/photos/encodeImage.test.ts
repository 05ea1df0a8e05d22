import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { encodeImage } from './encodeImage';

/** Top left, top right, bottom left and bottom right. */
const QUADRANT_COLORS = [
  [200, 70, 60],
  [70, 160, 90],
  [70, 100, 170],
  [230, 200, 90],
];
const COLOR_TOLERANCE = 8;
/** The fixture is itself converted from sRGB, and that round trip is lossy. */
const CMYK_TOLERANCE = 30;

/** A 60x80 picture whose quadrants reveal any rotation, mirroring or color shift. */
function createPicture() {
  const raw = { width: 2, height: 2, channels: 3 } as const;
  return sharp(Buffer.from(QUADRANT_COLORS.flat()), { raw })
    .resize(60, 80, { fit: 'fill', kernel: 'nearest' })
    .png()
    .toBuffer();
}

function createCanvas(width: number, height: number, background = 'teal') {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function measureColorError(jpeg: Buffer, expectedColors = QUADRANT_COLORS) {
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  const errors = expectedColors.flatMap((color, quadrant) => {
    const x = Math.floor(info.width * (quadrant % 2 === 0 ? 0.25 : 0.75));
    const y = Math.floor(info.height * (quadrant < 2 ? 0.25 : 0.75));
    const offset = (y * info.width + x) * info.channels;
    return color.map((value, channel) => Math.abs(data[offset + channel] - value));
  });
  return Math.max(...errors);
}

describe('orientation', () => {
  // The rotation and the horizontal mirroring that turn the upright picture into the stored one.
  test.each([
    [1, 0, false],
    [2, 0, true],
    [3, 180, false],
    [4, 180, true],
    [5, 90, true],
    [6, 270, false],
    [7, 270, true],
    [8, 90, false],
  ])('turns EXIF orientation %i upright', async (orientation, angle, isMirrored) => {
    const rotated = await sharp(await createPicture())
      .rotate(angle)
      .toBuffer();
    const source = await sharp(rotated)
      .flop(isMirrored)
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();

    const { card, thumbnail, width, height } = await encodeImage(source);

    expect([width, height]).toEqual([60, 80]);
    expect(await measureColorError(card)).toBeLessThan(COLOR_TOLERANCE);
    expect(await measureColorError(thumbnail)).toBeLessThan(COLOR_TOLERANCE);
  });
});

describe('color', () => {
  test.each([
    ['a Display P3 JPEG', (image) => image.withIccProfile('p3').jpeg()],
    ['a progressive JPEG', (image) => image.jpeg({ progressive: true })],
    ['a 16-bit PNG', (image) => image.toColorspace('rgb16').png()],
    ['a palette PNG', (image) => image.png({ palette: true })],
    ['a WebP', (image) => image.webp()],
  ])('keeps the colors of %s', async (_, convertImage) => {
    const { card } = await encodeImage(await convertImage(sharp(await createPicture())).toBuffer());
    expect(await measureColorError(card)).toBeLessThan(COLOR_TOLERANCE);
  });

  test('keeps the colors of a CMYK JPEG', async () => {
    const source = sharp(await createPicture())
      .withIccProfile('cmyk')
      .toColorspace('cmyk');
    const { card } = await encodeImage(await source.jpeg().toBuffer());
    expect(await measureColorError(card)).toBeLessThan(CMYK_TOLERANCE);
  });

  test.each([
    ['a grayscale JPEG', createCanvas(8, 8, 'gray').toColorspace('b-w').jpeg(), 128],
    ['a transparent PNG', createCanvas(8, 8, 'transparent').png(), 255],
  ])('converts %s to opaque sRGB', async (_, image, expectedLevel) => {
    const { card } = await encodeImage(await image.toBuffer());
    expect(await sharp(card).metadata()).toMatchObject({ space: 'srgb', channels: 3 });
    expect(await measureColorError(card, [Array(3).fill(expectedLevel)])).toBeLessThan(2);
  });
});

test('strips GPS tags and all other metadata', async () => {
  const source = await sharp(await createPicture())
    .withExif({ IFD0: { Make: 'Phone' }, IFD3: { GPSLatitude: '38/1 43/1 20/1' } })
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();
  expect(await sharp(source).metadata()).toHaveProperty('exif');

  const { card, thumbnail } = await encodeImage(source);

  for (const output of [card, thumbnail]) {
    const { exif, icc, xmp, iptc } = await sharp(output).metadata();
    expect({ exif, icc, xmp, iptc }).toEqual({});
  }
});

describe('size', () => {
  test.each([
    ['a 48-megapixel photo', [6000, 8000], [1080, 1440]],
    ['a panorama', [12_000, 1500], [2048, 256]],
    ['a single row of pixels', [9000, 1], [2048, 1]],
    ['a single pixel', [1, 1], [1, 1]],
  ])(
    'fits %s without cropping or enlarging it',
    async (_, [sourceWidth, sourceHeight], expectedSize) => {
      const source = await createCanvas(sourceWidth, sourceHeight).jpeg().toBuffer();
      const { width, height } = await encodeImage(source);
      expect([width, height]).toEqual(expectedSize);
    },
  );

  test('lowers the quality of a grainy photo until the card is under 250 kB', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 14 } as const;
    const create = { width: 1080, height: 1440, channels: 3, background: 'gray', noise } as const;
    const source = await sharp({ create }).jpeg({ quality: 82 }).toBuffer();
    expect(source.length).toBeGreaterThan(250_000);
    expect((await encodeImage(source)).card.length).toBeLessThan(250_000);
  });
});

describe('refusals', () => {
  const expectRefused = (source: Buffer, code: string) =>
    expect(encodeImage(source)).rejects.toMatchObject({ data: { code } });

  test.each([
    ['an empty file', Buffer.alloc(0), 'imageUnsupported'],
    ['a PDF', Buffer.from('%PDF-1.7\n'), 'imageUnsupported'],
    ['an SVG', Buffer.from('<svg width="8" height="8"/>'), 'imageUnsupported'],
    ['a video', Buffer.from('\0\0\0\x18ftypmp42'), 'imageUnsupported'],
    ['a HEIC file', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 'imageHeif'],
    ['a file of 15 MB and 1 byte', Buffer.alloc(15 * 1024 * 1024 + 1), 'imageTooLarge'],
  ])('refuses %s', (_, source, expectedCode) => expectRefused(source, expectedCode));

  test('refuses an AVIF file', async () => {
    await expectRefused(await createCanvas(16, 16).avif().toBuffer(), 'imageHeif');
  });

  test.each(['jpeg', 'png', 'webp'] as const)('refuses a truncated %s file', async (format) => {
    const raw = { width: 200, height: 200, channels: 3 } as const;
    const source = await sharp(randomBytes(120_000), { raw }).toFormat(format).toBuffer();
    await expectRefused(source.subarray(0, source.length * 0.8), 'imageDamaged');
  });

  test('refuses over 60 megapixels from the header alone', async () => {
    const source = await createCanvas(8, 8).jpeg().toBuffer();
    const frameHeaderOffset = source.indexOf('ffc0', 0, 'hex');
    source.writeUInt16BE(6001, frameHeaderOffset + 5);
    source.writeUInt16BE(10_000, frameHeaderOffset + 7);
    await expectRefused(source, 'imageTooManyPixels');
  });
});
