import { openApp, setAppState, tapButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { test } from '../support/test';

async function openVoiceCreator(page, query = {}) {
  await openApp(page, { query });
  await tapButton(page, 'Voice');
}

test('dictation @main', async ({ page }) => {
  await openVoiceCreator(page);
  await captureScreen(page, 'voice-idle');
  await tapButton(page, 'Start dictation');
  await page.getByText('gutter').waitFor();
  await captureScreen(page, 'voice-listening');
  await setAppState(page, 'background');
  await captureScreen(page, 'voice-paused');
});

test('missing language', async ({ page }) => {
  await openVoiceCreator(page, { dictation: 'missing-language' });
  await tapButton(page, 'Language');
  await captureScreen(page, 'voice-languages');
  await page.getByRole('radio', { name: 'German (DE)' }).tap();
  await tapButton(page, 'Start dictation');
  await captureScreen(page, 'voice-language-unavailable');
});

test('denied', async ({ page }) => {
  await openVoiceCreator(page, { dictation: 'denied' });
  await tapButton(page, 'Start dictation');
  await captureScreen(page, 'voice-denied');
});

for (const scenario of ['busy', 'interrupted']) {
  test(`${scenario} microphone`, async ({ page }) => {
    await openVoiceCreator(page, { dictation: scenario });
    await tapButton(page, 'Start dictation');
    await page.getByRole('dialog').waitFor();
    await captureScreen(page, `voice-${scenario}`);
  });
}

test('unsupported', async ({ page }) => {
  await openVoiceCreator(page, { dictation: 'unsupported' });
  await captureScreen(page, 'voice-unsupported');
});
