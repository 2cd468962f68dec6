import type { Page } from '@playwright/test';

import type { Phone } from './Phone';

export const PHOTO_WIDTH = 1200;

/** Draws a van on a road. Each `index` gives another colour. */
async function drawPhoto(page: Page, index: number): Promise<Buffer> {
  const dataUri = await page.evaluate(
    ({ width, hue }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height: 900 });
      const shapes: [color: string, path: string][] = [
        ['lightsteelblue', 'M0 0H1200V520H0Z'],
        ['dimgray', 'M0 520H1200V900H0Z'],
        ['white', 'M60 780h280v20H60Zm400 0h280v20H460Zm400 0h280v20H860Z'],
        [`hsl(${hue} 45% 55%)`, 'M260 280H800L940 470V640H260Z'],
        ['aliceblue', 'M680 320H780L880 460H680Z'],
        ['black', 'M330 640a65 65 0 1 0 0-1Zm420 0a65 65 0 1 0 0-1Z'],
      ];
      const context = canvas.getContext('2d');
      for (const [fillStyle, path] of shapes) {
        if (context) Object.assign(context, { fillStyle }).fill(new Path2D(path));
      }
      return canvas.toDataURL('image/jpeg');
    },
    { width: PHOTO_WIDTH, hue: index * 70 + 20 },
  );
  return Buffer.from(dataUri.slice(dataUri.indexOf(',') + 1), 'base64');
}

/** Adds photos from the library to the empty photo field of the open form. */
export async function addPhotos({ page, t }: Phone, photoCount: number): Promise<void> {
  const files = await Promise.all(
    Array.from({ length: photoCount }, async (_, index) => ({
      name: `photo-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await drawPhoto(page, index),
    })),
  );
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('photos.sources.library') }).click();
  await (await chooser).setFiles(files);
  await page.getByText(t('photos.name', { number: photoCount }), { exact: true }).waitFor();
}
