import { openApp, setAppState, tapButton } from '../support/app';
import { capture } from '../support/capture';
import { test } from '../support/test';

async function openVoiceCreator(page, query = {}) {
  await openApp(page, { query });
  await tapButton(page, 'Voice');
}

test('dictation @main', async ({ page }) => {
  await openVoiceCreator(page);
  await capture(page, 'voice-idle');
  await tapButton(page, 'Start dictation');
  await page.getByText('gutter').waitFor();
  await capture(page, 'voice-listening');
  await setAppState(page, 'background');
  await capture(page, 'voice-paused');
});

test('missing language', async ({ page }) => {
  await openVoiceCreator(page, { dictation: 'missing-language' });
  await tapButton(page, 'Language');
  await capture(page, 'voice-languages');
  await page.getByRole('radio', { name: 'German (DE)' }).tap();
  await tapButton(page, 'Start dictation');
  await capture(page, 'voice-language-unavailable');
});

test('denied', async ({ page }) => {
  await openVoiceCreator(page, { dictation: 'denied' });
  await tapButton(page, 'Start dictation');
  await capture(page, 'voice-denied');
});

for (const scenario of ['busy', 'interrupted']) {
  test(`${scenario} microphone`, async ({ page }) => {
    await openVoiceCreator(page, { dictation: scenario });
    await tapButton(page, 'Start dictation');
    await page.getByRole('dialog').waitFor();
    await capture(page, `voice-${scenario}`);
  });
}

test('unsupported', async ({ page }) => {
  await openVoiceCreator(page, { dictation: 'unsupported' });
  await capture(page, 'voice-unsupported');
});
