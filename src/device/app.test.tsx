import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';

// Imported before the app, so that it records the worklets which the app creates on import.
import { takeNonWorkletCalls } from '../../test/device/recordWorklets';
import { launchApp } from '../../test/device/launchApp';
import { buildTextPdf } from '../../test/pdf/fixtures';
import { encryptWithQpdf } from '../../test/pdf/readers';

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  useCameraPermissions: () => [{ granted: true }],
}));

const TIMEOUT = { timeout: 30_000 };
const PDF = buildTextPdf(['One', 'Two', 'Three']);
const PROTECTED_PDF = encryptWithQpdf(PDF, 'abcd', { encryption: ['128', '--use-aes=y'] });

async function pressControls(labels) {
  for (const label of labels) {
    const control = await screen.findByLabelText(label, {}, TIMEOUT);
    await act(async () => fireEvent.press(control));
  }
}

const listNativeProps = (type) => screen.UNSAFE_root.findAllByType(type).map(({ props }) => props);

/** A browser shows text outside `<Text>`; a phone does not. */
function listTextsOutsideText() {
  return screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'string' && type !== 'Text',
  ).flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
}

describe('the app on the device services', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ 'Lease.pdf': PDF, 'Payslip.pdf': PROTECTED_PDF });
    await screen.findByLabelText('Lease, 3 pages', {}, TIMEOUT);
  });

  // This runs before Testing Library's own cleanup, which first lets timers fire outside `act`.
  afterEach(() => app.closeApp());

  test('starts the renderer in a WebView with file access', () => {
    expect(listNativeProps('RNCWebView')).toMatchObject([{ allowFileAccessFromFileURLs: true }]);
  });

  test('opens a document in the native PDF view', async () => {
    await pressControls([/^Lease,/]);
    expect(listNativeProps('RNPDFPdfView')).toMatchObject([
      { path: expect.stringContaining('/documents/Lease.pdf') },
    ]);
  });

  test('opens the text editor in a WebView without file access', async () => {
    await pressControls([/^Text,/]);
    expect(listNativeProps('RNCWebView')[1]).toMatchObject({ allowFileAccessFromFileURLs: false });
  });

  test('opens the camera', async () => {
    await pressControls([/^Images,/, 'Camera']);
    expect(await screen.findByLabelText('Take photo', {}, TIMEOUT)).toBeOnTheScreen();
    expect(listTextsOutsideText()).toEqual([]);
  });

  test('marks the page images of a protected PDF as decrypted when sharing them', async () => {
    const shareFile = jest.spyOn(app.services.sharing, 'shareFile').mockResolvedValue();
    await pressControls([/^Payslip,/]);
    fireEvent.changeText(await screen.findByLabelText('Password', {}, TIMEOUT), 'abcd');
    await pressControls(['Open', 'Share', /^Export pages as images,/, 'Export 3 images']);
    await waitFor(() => expect(shareFile).toHaveBeenCalled(), TIMEOUT);
    expect(shareFile.mock.lastCall[0]).toMatchObject({ type: 'zip', isDecrypted: true });
  });

  test.each([
    ['Voice to PDF', [/^Voice,/]],
    ['Images to PDF', [/^Images,/]],
    ['Files', ['Files']],
    ['About privacy', ['Settings', 'About privacy']],
    ['Open-source licences', ['Settings', 'Open-source licences']],
    ['Saved signatures', ['Settings', /^Saved signatures/]],
    ['Select text', [/^Lease,/, 'Select text']],
    ['Highlight', [/^Lease,/, 'Highlight']],
    ['New signature', [/^Lease,/, 'Sign', 'Draw your signature']],
    ['Fill form', [/^Lease,/, 'Fill']],
    ['Watermark', [/^Lease,/, 'Watermark']],
    ['Pages', [/^Lease,/, 'Pages']],
    ['Protect', [/^Lease,/, 'Protect']],
    ['Compress', [/^Lease,/, 'Compress']],
    ['Recognise text', [/^Lease,/, 'OCR']],
    ['Share', [/^Lease,/, 'Share']],
  ])('shows "%s"', async (title, labels) => {
    await pressControls(labels);
    await waitFor(
      () => expect(screen.UNSAFE_queryAllByType(ActivityIndicator).length).toBe(0),
      TIMEOUT,
    );
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(listTextsOutsideText()).toEqual([]);
    expect(takeNonWorkletCalls()).toEqual([]);
  });
});
