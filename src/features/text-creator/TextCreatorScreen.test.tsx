import { PortalProvider } from '@gorhom/portal';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { AppState, View } from 'react-native';

import { LibraryContext } from '../../documents/hooks';
import { ServicesContext } from '../../services/context';
import { TextCreatorScreen } from './TextCreatorScreen';

const Stack = createNativeStackNavigator();
const INITIAL_TEXT = { title: 'Notes', paragraphs: [{ text: 'a < b' }], origin: 'dictated' };
const CLOSED_KEYBOARD = { isVisible: () => false, subscribe: () => () => {} };

async function renderScreen(params?) {
  const navigation = createNavigationContainerRef();
  const drafts = { get: () => undefined, save: jest.fn(), delete: jest.fn() };
  const hostMessages = [];
  function WebViewHost({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      postMessage: (json) => hostMessages.push(JSON.parse(json)),
      requestFocus() {},
    }));
    return <View testID="webView" {...props} />;
  }
  render(
    <ServicesContext value={{ keyboard: CLOSED_KEYBOARD, WebViewHost }}>
      <LibraryContext value={{ drafts }}>
        <NavigationContainer
          ref={navigation}
          initialState={{ routes: [{ name: 'Tabs' }, { name: 'TextCreator', params }] }}
        >
          <PortalProvider>
            <Stack.Navigator>
              <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
              <Stack.Screen name="TextCreator" component={TextCreatorScreen} />
            </Stack.Navigator>
          </PortalProvider>
        </NavigationContainer>
      </LibraryContext>
    </ServicesContext>,
  );
  await sendFromPage({ type: 'ready' });
  return { navigation, drafts, hostMessages };
}

function sendFromPage(message) {
  return act(async () => screen.getByTestId('webView').props.onMessage(JSON.stringify(message)));
}

function typeInPage(html) {
  return sendFromPage({
    type: 'change',
    change: { keptStartCount: 0, keptEndCount: 0, blocksHtml: [html] },
  });
}

const terminatePage = () => act(async () => screen.getByTestId('webView').props.onTerminated());
const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

function moveToBackground() {
  return act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('dictated text is stored as a draft before it is edited', async () => {
  const { drafts } = await renderScreen({ initialText: INITIAL_TEXT });
  expect(drafts.save).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Notes', bodyHtml: '<p>a &lt; b</p>', origin: 'dictated' }),
  );
});

test('the page restarts with the latest text after its process dies', async () => {
  const { hostMessages } = await renderScreen();
  await typeInPage('<p>Latest</p>');
  await terminatePage();
  await sendFromPage({ type: 'ready' });
  expect(hostMessages.at(-1)).toEqual({ type: 'load', html: '<p>Latest</p>' });
});

test('a page that dies while loading waits for the user to try again', async () => {
  const { hostMessages } = await renderScreen({ initialText: INITIAL_TEXT });
  await terminatePage();
  expect(screen.queryByTestId('webView')).toBeNull();
  await pressButton('Try again');
  await sendFromPage({ type: 'ready' });
  expect(hostMessages.filter(({ type }) => type === 'load')).toHaveLength(2);
});

test('going to the background saves at once', async () => {
  const { drafts } = await renderScreen();
  await typeInPage('<p>Latest</p>');
  await moveToBackground();
  expect(drafts.save).toHaveBeenCalledWith(expect.objectContaining({ bodyHtml: '<p>Latest</p>' }));
});

test('leaving asks first when the draft could not be saved', async () => {
  const { drafts } = await renderScreen();
  drafts.save.mockRejectedValue(new Error('database or disk is full'));
  await typeInPage('<p>Latest</p>');
  await moveToBackground();
  await pressButton('Back');
  expect(screen.getByText('Your latest changes could not be saved as a draft.')).toBeTruthy();
});

test('text from a protected document is never stored, and leaving asks first', async () => {
  const initialText = { ...INITIAL_TEXT, protectedDocumentId: 'scan' };
  const { navigation, drafts } = await renderScreen({ initialText });
  await typeInPage('<p>Secret</p>');
  await moveToBackground();
  await pressButton('Back');
  expect(navigation.getCurrentRoute().name).toBe('TextCreator');
  await pressButton('Discard');
  expect(navigation.getCurrentRoute().name).toBe('Tabs');
  expect(drafts.save).not.toHaveBeenCalled();
});
