import { fireEvent, render, screen } from '@testing-library/react-native';

import { Text } from '../components/Text';
import { ErrorBoundary } from './ErrorBoundary';

test('leads from a screen that failed to render back to the app', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldFail = true;
  function Content() {
    if (shouldFail) throw new Error('render failure');
    return <Text>Home</Text>;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  shouldFail = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to Sheaf' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
