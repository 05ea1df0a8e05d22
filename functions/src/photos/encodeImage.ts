import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import { Refusal } from '@daylit/domain/refusal';
import { once } from 'es-toolkit';
import type { Sharp } from 'sharp';

const CARD_MAX_PIXELS = 1080 * 1440;
const THUMBNAIL_SHORT_SIDE = 400;
const THUMBHASH_MAX_SIDE = 64;
const JPEG_QUALITY = 82;
const MIN_JPEG_QUALITY = 42;
const JPEG_QUALITY_STEP = 10;

/** Matched against the first 12 bytes in hex, so that no other decoder ever sees a member's file. */
const JPEG_PNG_WEBP_SIGNATURE = /^(ffd8ff|89504e47|52494646.{8}57454250)/;
const HEIF_BRAND = /^ftyp(hei|hev|mif|msf|avi)/;

export interface EncodedImage {
  card: Buffer;
  thumbnail: Buffer;
  thumbhash: string;
  width: number;
  height: number;
}

const loadSharp = once(async () => {
  const { default: sharp } = await import('sharp');
  // No image is processed twice, so the operation cache would only retain memory.
  sharp.cache(false);
  return sharp;
});

/** Re-encodes `source` as upright sRGB JPEGs without metadata, or refuses it with the cause. */
export async function encodeImage(source: Buffer): Promise<EncodedImage> {
  assertAcceptedFile(source);
  const sharp = await loadSharp();
  const { data, info } = await decodeAtCardSize(source).catch((error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal('imageDamaged');
  });
  const { width, height, channels } = info;
  const openPixels = () => sharp(data, { raw: { width, height, channels } });

  const [card, thumbnail, thumbhash] = await Promise.all([
    encodeCard(openPixels(), JPEG_QUALITY),
    encodeThumbnail(openPixels()),
    encodeThumbhash(openPixels()),
  ]);
  return { card, thumbnail, thumbhash, width, height };
}

function assertAcceptedFile(source: Buffer): void {
  if (source.length > PHOTO_LIMITS.maxFileBytes) throw new Refusal('imageTooLarge');
  if (JPEG_PNG_WEBP_SIGNATURE.test(source.toString('hex', 0, 12))) return;
  const isHeif = HEIF_BRAND.test(source.toString('latin1', 4, 12));
  throw new Refusal(isHeif ? 'imageHeif' : 'imageUnsupported');
}

async function decodeAtCardSize(source: Buffer) {
  const sharp = await loadSharp();
  // Some phones write JPEGs that decode correctly with a warning, which the default would reject.
  const image = sharp(source, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata();
  if (width * height > PHOTO_LIMITS.maxPixels) throw new Refusal('imageTooManyPixels');

  // Limiting the area rather than the long side leaves a panorama a usable height.
  const scale = Math.min(1, Math.sqrt(CARD_MAX_PIXELS / (width * height)));
  const longSide = Math.min(
    PHOTO_LIMITS.clientMaxDimension,
    Math.round(Math.max(width, height) * scale),
  );
  return image
    .autoOrient()
    .resize(longSide, longSide, { fit: 'inside' })
    .flatten({ background: 'white' })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
}

async function encodeCard(pixels: Sharp, quality: number): Promise<Buffer> {
  const card = await pixels.jpeg({ quality }).toBuffer();
  if (card.length < PHOTO_LIMITS.maxCardBytes || quality <= MIN_JPEG_QUALITY) return card;
  return encodeCard(pixels, quality - JPEG_QUALITY_STEP);
}

function encodeThumbnail(pixels: Sharp): Promise<Buffer> {
  return pixels
    .resize(THUMBNAIL_SHORT_SIDE, THUMBNAIL_SHORT_SIDE, {
      fit: 'outside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

async function encodeThumbhash(pixels: Sharp): Promise<string> {
  const { rgbaToThumbHash } = await import('thumbhash');
  const { data, info } = await pixels
    .resize(THUMBHASH_MAX_SIDE, THUMBHASH_MAX_SIDE, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}
