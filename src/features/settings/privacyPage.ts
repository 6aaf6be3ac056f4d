import type { Colors } from '../../theme';

const SECTIONS = [
  {
    heading: 'Your documents stay on this phone',
    text: 'Sheaf has no account and no server. PDFs, drafts, saved signatures and the text it reads from your documents for search are stored only here. A PDF leaves the phone only when you share or print it, or copy it from the Files area.',
  },
  {
    heading: 'There is no cloud backup',
    text: 'Sheaf’s files are left out of iCloud and Android backups. If you lose this phone or delete the app, they go with it, so keep a copy of anything important somewhere safe.',
  },
  {
    heading: 'Speech and scans are read here',
    text: 'Dictation starts only if your phone can recognise that language offline, and Sheaf keeps no recording. Text recognition also runs on the phone.',
  },
  {
    heading: 'Photos lose their location',
    text: 'Sheaf sees only the photos you choose or take. Location and camera details are removed before a photo goes into a PDF.',
  },
  {
    heading: 'Passwords are never stored',
    text: 'A password is kept in memory only while you work with its PDF. The text and pages of a protected PDF are not kept for search or previews. Sheaf cannot recover a password you have forgotten.',
  },
  {
    heading: 'Ads and identifiers',
    text: 'This version has no ad network, shows no ads and reads no advertising identifier. If a later version shows a banner, it will be marked “Ad” and its provider will never see your documents. The provider may use your phone’s advertising identifier, which can serve for tracking, only if you allow personalised ads in Settings. Otherwise it may use identifiers that are not linked to you, to count and limit ads.',
  },
];

/** `fontScale` is the system's text size, which a WebView does not apply by itself on iOS. */
export function buildPrivacyPage(colors: Colors, fontScale: number): string {
  return `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>About privacy</title>
<style>
  body { margin: 12px; background: ${colors.background}; font: ${15 * fontScale}px/1.45 -apple-system, Roboto, sans-serif; }
  section { margin-bottom: 10px; padding: 16px; border: 1px solid ${colors.border}; border-radius: 18px; background: ${colors.surface}; }
  h2 { margin: 0 0 4px; color: ${colors.text}; font-size: 1.13em; }
  p { margin: 0; color: ${colors.textSecondary}; }
</style>
${SECTIONS.map(({ heading, text }) => `<section><h2>${heading}</h2><p>${text}</p></section>`).join('')}
</html>`;
}
