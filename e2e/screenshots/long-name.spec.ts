import { MAX_NAME_LENGTH } from '../../src/core/limits';
import { buildLeasePdf, buildSignedLeasePdf } from '../../test/viewer/fixtures';
import { fillField, getButton, openApp, tapButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { openMerge } from '../support/pageTools';
import { test } from '../support/test';

const LONG_NAME = 'Lease agreement for the second-floor flat at 140 Harbour Road '
  .repeat(2)
  .slice(0, MAX_NAME_LENGTH);

test('a name of the greatest length @main', async ({ page }) => {
  const documents = {
    'Schedule.pdf': buildLeasePdf(1),
    [`${LONG_NAME}.pdf`]: buildSignedLeasePdf(),
  };
  await openApp(page, { documents });
  await getButton(page, LONG_NAME).locator('img').waitFor();
  await captureScreen(page, 'long-name-home');

  await tapButton(page, LONG_NAME);
  await tapButton(page, 'Watermark');
  await captureScreen(page, 'long-name-watermark');
  await tapButton(page, 'Back');
  await tapButton(page, 'Share');
  await captureScreen(page, 'long-name-share');
  await tapButton(page, 'Rename');
  await captureScreen(page, 'long-name-rename');

  await openApp(page);
  await openMerge(page, [LONG_NAME, 'Schedule']);
  await tapButton(page, 'Merge');
  await getButton(page, 'Merge anyway').waitFor();
  await captureScreen(page, 'long-name-signed-merge');

  await openApp(page);
  await tapButton(page, 'Text');
  await fillField(page, 'Title', LONG_NAME);
  await captureScreen(page, 'long-name-text');
  await tapButton(page, 'Back');
  await captureScreen(page, 'long-name-draft');
});
