import sharp from 'sharp';
import { expect, it } from 'vitest';

import { convertToJpeg } from './convert-image';
import { createImage, createNoiseImage } from '../../../../tests/support/attachments/sample-files';

it('removes the location', async () => {
  const photo = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '21/1 25/1 21/1' } })
    .jpeg()
    .toBuffer();

  const { exif } = await sharp(await convertToJpeg(photo)).metadata();

  expect(exif).toBeUndefined();
});

it('applies the orientation', async () => {
  const photo = await createImage(640, 480).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const metadata = await sharp(await convertToJpeg(photo)).metadata();

  expect(metadata).toMatchObject({ width: 480, height: 640 });
});

it('reduces a detailed photo to less than 900 KB', async () => {
  const photo = await createNoiseImage(2_000, 1_500).jpeg().toBuffer();

  expect((await convertToJpeg(photo)).length).toBeLessThan(900_000);
});
