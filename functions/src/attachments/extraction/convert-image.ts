import sharp from 'sharp';

import { MAX_IMAGE_DIMENSION } from '@contracts/attachments';

import { assertWithinLimit } from '../attachment-limits';

const MAX_JPEG_BYTES = 900_000;
const JPEG_QUALITY = 75;
const DOWNSCALE_FACTOR = 0.8;
const THUMBNAIL_DIMENSION = 240;
const THUMBNAIL_QUALITY = 60;

/** Returns an upright JPEG under `MAX_JPEG_BYTES`. sharp writes no metadata, so the location is dropped. */
export async function convertToJpeg(
  bytes: Buffer,
  maxDimension = MAX_IMAGE_DIMENSION,
): Promise<Buffer> {
  const image = sharp(bytes, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await image.metadata();
  assertWithinLimit('pixelCount', width * height);
  const jpeg = await image
    .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  if (jpeg.length < MAX_JPEG_BYTES) return jpeg;
  return convertToJpeg(bytes, Math.round(maxDimension * DOWNSCALE_FACTOR));
}

export async function createThumbnailUri(jpeg: Buffer): Promise<string> {
  const thumbnail = await sharp(jpeg)
    .resize(THUMBNAIL_DIMENSION, THUMBNAIL_DIMENSION)
    .jpeg({ quality: THUMBNAIL_QUALITY })
    .toBuffer();
  return `data:image/jpeg;base64,${thumbnail.toString('base64')}`;
}
