import { PortalProvider } from '@gorhom/portal';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { AppError } from '../../core/errors';
import { LibraryContext } from '../../documents/hooks';
import { inkColors } from '../../theme';
import { SignaturePadScreen } from './SignaturePadScreen';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'AQID' }));

const Stack = createNativeStackNavigator();

async function renderPad(add = jest.fn(async (signature) => signature)) {
  const navigation = createNavigationContainerRef();
  const initialState = { routes: [{ name: 'Signatures' }, { name: 'SignaturePad' }] };
  render(
    <LibraryContext value={{ signatures: { add } }}>
      <NavigationContainer ref={navigation} initialState={initialState}>
        <PortalProvider>
          <Stack.Navigator>
            <Stack.Screen name="Signatures">{() => null}</Stack.Screen>
            <Stack.Screen name="SignaturePad" component={SignaturePadScreen} />
          </Stack.Navigator>
        </PortalProvider>
      </NavigationContainer>
    </LibraryContext>,
  );
  fireEvent(screen.getByLabelText('Signature pad'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 400 } },
  });
  await act(() => jest.runOnlyPendingTimersAsync());
  return { add, navigation };
}

function drawLineTo(end) {
  const start = { x: 10, y: 20 };
  return act(async () =>
    fireGestureHandler(getByGestureTestId('signature-pad'), [start, start, end, end]),
  );
}

const pressButton = (name) => act(async () => fireEvent.press(screen.getByLabelText(name)));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('Save stores the ink color and the image, confirms by touch and closes the pad', async () => {
  const { add, navigation } = await renderPad();
  await drawLineTo({ x: 90, y: 20 });
  await pressButton('Blue');

  await pressButton('Save signature');

  expect(add.mock.lastCall[0]).toMatchObject({
    colour: inkColors.blue,
    png: Uint8Array.of(1, 2, 3),
  });
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(navigation.getCurrentRoute().name).toBe('Signatures');
});

test('a stroke that leaves the pad stops at its edge', async () => {
  const { add } = await renderPad();
  await drawLineTo({ x: 900, y: -50 });

  await pressButton('Save signature');

  expect(add.mock.lastCall[0].strokes[0].at(-1)).toEqual({ x: 300, y: 0 });
});

test('Undo removes only the last stroke', async () => {
  const { add } = await renderPad();
  await drawLineTo({ x: 90, y: 20 });
  await drawLineTo({ x: 10, y: 90 });

  await pressButton('Undo');
  await pressButton('Save signature');

  expect(add.mock.lastCall[0].strokes.map((stroke) => stroke.at(-1))).toEqual([{ x: 90, y: 20 }]);
});

test('a cleared pad cannot be saved', async () => {
  await renderPad();
  await drawLineTo({ x: 90, y: 20 });

  await pressButton('Clear');

  expect(screen.getByLabelText('Save signature')).toBeDisabled();
});

test('a full disk is reported and the drawing stays', async () => {
  await renderPad(jest.fn().mockRejectedValue(new AppError('notEnoughSpace', 'disk is full')));
  await drawLineTo({ x: 90, y: 20 });

  await pressButton('Save signature');
  expect(screen.getByText('Not enough space')).toBeOnTheScreen();
  await pressButton('Close');
  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByLabelText('Save signature')).toBeEnabled();
});
