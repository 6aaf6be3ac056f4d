import { PortalProvider } from '@gorhom/portal';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { BackHandler } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { LibraryContext } from '../../documents/hooks';
import { ServicesContext } from '../../services/context';
import { FilesScreen } from './FilesScreen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 82 }),
}));

const Stack = createNativeStackNavigator();

async function renderFiles(documentCount, hasScanned = true) {
  const documents = Array.from({ length: documentCount }, (_, index) => ({
    id: `id-${index}`,
    name: `Scan ${index}`,
    pageCount: 1,
    sizeBytes: 1000,
    modifiedAt: documentCount - index,
  }));
  const thumbnails = { peek: () => undefined, load: jest.fn(() => new Promise(() => {})) };
  const library = { state: createStore(() => ({ documents, hasScanned })), thumbnails };
  const navigation = createNavigationContainerRef();
  render(
    <ServicesContext value={{}}>
      <LibraryContext value={library}>
        <NavigationContainer ref={navigation}>
          <PortalProvider>
            <Stack.Navigator>
              <Stack.Screen name="Tabs" component={FilesScreen} />
              <Stack.Screen name="Merge">{() => null}</Stack.Screen>
            </Stack.Navigator>
          </PortalProvider>
        </NavigationContainer>
      </LibraryContext>
    </ServicesContext>,
  );
  await act(() => jest.runOnlyPendingTimersAsync());
  return { library, navigation };
}

const getRow = (name) => screen.getByLabelText(new RegExp(`^${name},`));

beforeEach(() => jest.useFakeTimers());

test('does not say "No PDFs yet" before the first scan', async () => {
  const { library } = await renderFiles(0, false);
  expect(screen.queryByText('No PDFs yet')).toBeNull();
  act(() => library.state.setState({ hasScanned: true }));
  expect(screen.getByText('No PDFs yet')).toBeOnTheScreen();
});

test('shows 2,000 documents before the scan, with thumbnails for the first rows only', async () => {
  const { library } = await renderFiles(2000, false);
  expect(getRow('Scan 0')).toBeOnTheScreen();
  expect(library.thumbnails.load.mock.calls.length).toBeLessThan(30);
});

test('merges in the order of selection', async () => {
  const { navigation } = await renderFiles(3);
  fireEvent(getRow('Scan 2'), 'longPress');
  fireEvent.press(getRow('Scan 0'));
  fireEvent.press(screen.getByLabelText('Merge'));
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Merge',
    params: { documentIds: ['id-2', 'id-0'] },
  });
});

test('a document that disappears leaves the selection', async () => {
  const { library } = await renderFiles(3);
  fireEvent(getRow('Scan 0'), 'longPress');
  fireEvent.press(screen.getByLabelText('Select all'));
  act(() => library.state.setState(({ documents }) => ({ documents: documents.slice(1) })));
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

test("Android's back button ends the selection", async () => {
  await renderFiles(2);
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  fireEvent(getRow('Scan 0'), 'longPress');
  act(() => void addEventListener.mock.lastCall[1]());
  expect(screen.queryByText('1 selected')).toBeNull();
});

test('a double tap on Import opens one picker', async () => {
  getDocumentAsync.mockReturnValue(new Promise(() => {}));
  await renderFiles(0);
  fireEvent.press(screen.getByLabelText('Import'));
  fireEvent.press(screen.getByLabelText('Import'));
  expect(getDocumentAsync).toHaveBeenCalledTimes(1);
});

test('a double tap on Save renames once', async () => {
  const { library } = await renderFiles(1);
  library.renameDocument = jest.fn(() => new Promise(() => {}));
  fireEvent.press(screen.getByLabelText('Options for Scan 0'));
  fireEvent.press(await screen.findByLabelText('Rename'));
  const saveButton = await screen.findByLabelText('Save');
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  expect(library.renameDocument).toHaveBeenCalledTimes(1);
});
