import { writeFileSync } from 'node:fs';

import sharp from 'sharp';

import { convertToPickedFile } from '../../test/images/fixtures';
import { generatePagePhoto, generateWholePhoto } from '../../test/images/photos';
import { getButton, openApp, pickFiles, tapButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { HOLD_MS } from '../support/pageTools';
import { setDiskState } from '../support/storage';
import { expect, test } from '../support/test';
import { dragTouch, getCenter } from '../support/touch';

async function pickPhotos(page) {
  const photos = await Promise.all([
    generatePagePhoto('shadow', 3, { layout: 'picture' }),
    generatePagePhoto('dark', 1, { layout: 'letter' }),
    generatePagePhoto('receipt', 2),
    generatePagePhoto('patterned', 4, { layout: 'table' }),
  ]);
  const jpegs = [...photos.map(({ jpeg }) => jpeg), await generateWholePhoto('scenery', 1)];
  await pickFiles(page, 'Photos', jpegs.map(convertToPickedFile));
  await expect(getButton(page, 'Clean up')).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Images');
});

test('image creator and page editor @main', async ({ page }) => {
  await captureScreen(page, 'image-creator-empty');
  await pickPhotos(page);
  await captureScreen(page, 'image-creator');
  await tapButton(page, 'Clean up');
  await expect(page.getByText('hold to reorder')).toBeVisible();
  await captureScreen(page, 'image-creator-cleaned');

  await tapButton(page, 'Image 1');
  await expect(page.getByRole('radio', { name: 'Black and white' }).locator('img')).toBeVisible();
  await captureScreen(page, 'scan-editor');
  await tapButton(page, 'Preview');
  await expect(page.getByRole('img', { name: 'Preview of the page' })).toBeVisible();
  await captureScreen(page, 'scan-editor-preview');

  await tapButton(page, 'Corners');
  await tapButton(page, 'Bottom right corner');
  await tapButton(page, 'Move bottom right corner left');
  await captureScreen(page, 'scan-editor-corner-buttons');
  await tapButton(page, 'Close');
  const start = await getCenter(getButton(page, 'Bottom left corner'));
  await dragTouch(page, [start, { x: start.x + 3, y: start.y - 3 }], {
    beforeRelease: () => captureScreen(page, 'scan-editor-magnifier'),
  });
  await dragTouch(page, [start, { x: start.x + 400, y: start.y - 60 }]);
  await captureScreen(page, 'scan-editor-crossed');
});

test('image creator problems @main', async ({ page }) => {
  const jpegs = [await generateWholePhoto('scenery', 1), Buffer.from('<html>')];
  await pickFiles(page, 'Photos', jpegs.map(convertToPickedFile));
  await expect(page.getByText('Image 2 (IMG_1.jpeg) cannot be read')).toBeVisible();
  await captureScreen(page, 'image-creator-unreadable');

  await setDiskState(page, 'stalled');
  await tapButton(page, 'Create PDF');
  await page.getByRole('progressbar', { name: 'Creating PDF' }).waitFor();
  await captureScreen(page, 'image-creator-progress');
  await setDiskState(page, 'full');
  await expect(page.getByText('Not enough space')).toBeVisible();
  await captureScreen(page, 'image-creator-failed');
  await tapButton(page, 'Close');

  await tapButton(page, 'Back');
  await captureScreen(page, 'image-creator-discard');
});

test('reordering', async ({ page }) => {
  await pickPhotos(page);
  await expect(page.getByText('hold to reorder')).toBeVisible();
  const from = await getCenter(getButton(page, 'Image 5'));
  const to = await getCenter(getButton(page, 'Image 2'));
  await dragTouch(page, [from, { x: to.x + 30, y: to.y + 40 }], {
    holdMs: HOLD_MS,
    beforeRelease: () => captureScreen(page, 'image-creator-dragging'),
  });

  await tapButton(page, 'Image 5');
  await tapButton(page, 'Move');
  await captureScreen(page, 'scan-editor-move');
  await tapButton(page, 'Close sheet');
  await tapButton(page, 'Rotate');
  await tapButton(page, 'Back');
  await captureScreen(page, 'scan-editor-discard');
});

test('a batch over the limits', async ({ page }) => {
  const { jpeg } = await generatePagePhoto('dark', 1, { scale: 2, layout: 'letter' });
  const photoPath = test.info().outputPath('photo.jpg');
  const largeJpeg = sharp(jpeg).resize(2400).jpeg({ quality: 100, chromaSubsampling: '4:4:4' });
  writeFileSync(photoPath, await largeJpeg.toBuffer());
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Photos'),
  ]);
  await captureScreen(page, 'image-creator-adding', { isLoading: true });

  await chooser.setFiles(Array(202).fill(photoPath));
  await page.getByText('2 photos were not added').waitFor();
  await captureScreen(page, 'image-creator-limit', { isLoading: true });
  await getButton(page, 'Image 12').locator('img').waitFor({ timeout: 120_000 });
  await expect(page.getByText('Large photos will be reduced')).toBeVisible();
  await captureScreen(page, 'image-creator-large', { isLoading: true });
});

test('the page editor while it loads and after a failure', async ({ page }) => {
  await setDiskState(page, 'stalled');
  await pickFiles(page, 'Photos', [convertToPickedFile(await generateWholePhoto('scenery', 1))]);
  await getButton(page, 'Image 1').waitFor();
  await captureScreen(page, 'image-creator-preparing', { isLoading: true });
  await tapButton(page, 'Image 1');
  await captureScreen(page, 'scan-editor-loading', { isLoading: true });
  await setDiskState(page, 'full');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'scan-editor-failed');

  await setDiskState(page);
  await tapButton(page, 'Try again');
  await tapButton(page, 'Auto');
  await expect(page.getByRole('radio', { name: 'Black and white' }).locator('img')).toBeVisible();
  await captureScreen(page, 'scan-editor-no-page');

  await setDiskState(page, 'stalled-reads');
  await tapButton(page, 'Preview');
  await captureScreen(page, 'scan-editor-preview-loading', { isLoading: true });
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    await root.removeEntry('temporary', { recursive: true });
  });
  await setDiskState(page);
  await page.getByRole('heading', { name: 'No preview' }).waitFor();
  await captureScreen(page, 'scan-editor-preview-failed');
});

test('camera @main', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await tapButton(page, 'Camera');
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await tapButton(page, 'Take photo');
  await expect(page.getByRole('img', { name: 'Last photo' }).locator('img')).toBeVisible();
  await captureScreen(page, 'camera');

  await tapButton(page, 'Done');
  await tapButton(page, 'Remove image 1');
  await captureScreen(page, 'image-creator-remove-shot');
});

test('camera denied', async ({ page, context }) => {
  await context.grantPermissions([]);
  await tapButton(page, 'Camera');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'camera-denied');
});

test('camera unavailable', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await page.evaluate(() => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    // The permission request asks for any video; the viewfinder asks for a particular camera.
    mediaDevices.getUserMedia = (constraints) =>
      constraints.video === true
        ? getUserMedia(constraints)
        : Promise.reject(new DOMException('Device in use', 'NotReadableError'));
  });
  await tapButton(page, 'Camera');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'camera-unavailable');
});
