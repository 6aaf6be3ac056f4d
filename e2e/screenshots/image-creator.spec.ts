import { convertToPickedFile } from '../../test/images/fixtures';
import { generatePagePhoto, generateWholePhoto } from '../../test/images/photos';
import { getButton, openApp, pickFiles, tapButton } from '../support/app';
import { capture } from '../support/capture';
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
  await capture(page, 'image-creator-empty');
  await pickPhotos(page);
  await capture(page, 'image-creator');
  await tapButton(page, 'Clean up');
  await expect(page.getByText('hold to reorder')).toBeVisible();
  await capture(page, 'image-creator-cleaned');

  await tapButton(page, 'Image 1');
  await expect(page.getByRole('radio', { name: 'Black and white' }).locator('img')).toBeVisible();
  await capture(page, 'scan-editor');
  await tapButton(page, 'Preview');
  await expect(page.getByRole('img', { name: 'Preview of the page' })).toBeVisible();
  await capture(page, 'scan-editor-preview');

  await tapButton(page, 'Corners');
  const start = await getCenter(getButton(page, 'Bottom left corner'));
  await dragTouch(page, [start, { x: start.x + 3, y: start.y - 3 }], {
    beforeRelease: () => capture(page, 'scan-editor-magnifier'),
  });
  await dragTouch(page, [start, { x: start.x + 400, y: start.y - 60 }]);
  await capture(page, 'scan-editor-crossed');
});

test('image creator problems', async ({ page }) => {
  const jpegs = [await generateWholePhoto('scenery', 1), Buffer.from('<html>')];
  await pickFiles(page, 'Photos', jpegs.map(convertToPickedFile));
  await expect(page.getByText('1 image cannot be read')).toBeVisible();
  await capture(page, 'image-creator-unreadable');

  await page.evaluate(() => history.replaceState(null, '', '?disk=full'));
  await tapButton(page, 'Create PDF');
  await expect(page.getByText('Not enough space')).toBeVisible();
  await capture(page, 'image-creator-failed');
  await tapButton(page, 'Close');

  await tapButton(page, 'Back');
  await capture(page, 'image-creator-discard');
});

test('camera @main', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await tapButton(page, 'Camera');
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await tapButton(page, 'Take photo');
  await expect(page.getByRole('img', { name: 'Last photo' }).locator('img')).toBeVisible();
  await capture(page, 'camera');
});

test('camera denied', async ({ page, context }) => {
  await context.grantPermissions([]);
  await tapButton(page, 'Camera');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await capture(page, 'camera-denied');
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
  await capture(page, 'camera-unavailable');
});
