import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createFakeAdProvider } from '../../../dev/fakes/adProvider';
import { createDeviceAdProvider } from '../../device/adProvider';
import { updateSettings } from '../../documents/settings';
import { ServicesContext } from '../../services/context';
import { AdStrip } from './AdStrip';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

async function applyChange(change = () => {}) {
  await act(async () => change());
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function renderStrip(adProvider) {
  render(
    <ServicesContext value={{ adProvider }}>
      <AdStrip />
    </ServicesContext>,
  );
  await applyChange();
}

const emitKeyboardEvent = (name) => applyChange(() => DeviceEventEmitter.emit(name, {}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test('marks a loaded banner "Ad"', async () => {
  await renderStrip(createFakeAdProvider('loads'));
  expect(screen.getByText('Ad')).toBeOnTheScreen();
});

test.each([
  ['fails', createFakeAdProvider('fails')],
  ['never answers', createFakeAdProvider('hangs')],
  ['is the release provider', createDeviceAdProvider()],
])('stays collapsed when the provider %s', async (_, adProvider) => {
  await renderStrip(adProvider);
  expect(screen.toJSON()).toBeNull();
});

test.each(['keyboardWillShow', 'keyboardDidShow'])('hides on %s', async (eventName) => {
  await renderStrip(createFakeAdProvider('loads'));
  await emitKeyboardEvent(eventName);
  expect(screen.toJSON()).toBeNull();
});

test('returns when the keyboard closes', async () => {
  await renderStrip(createFakeAdProvider('loads'));
  await emitKeyboardEvent('keyboardDidShow');
  await emitKeyboardEvent('keyboardDidHide');
  expect(screen.getByText('Ad')).toBeOnTheScreen();
});

test('passes a changed consent to the provider', async () => {
  await renderStrip(createFakeAdProvider('loads'));
  await applyChange(() => updateSettings({ adConsent: 'granted' }));
  expect(screen.getByText('Personalised test banner')).toBeOnTheScreen();
});
