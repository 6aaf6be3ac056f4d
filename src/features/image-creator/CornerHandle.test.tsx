import { fireEvent, render, screen } from '@testing-library/react-native';

import { CornerHandle } from './CornerHandle';

test('a screen reader selects a corner by activating it', () => {
  const onSelect = jest.fn();
  render(<CornerHandle label="Top left corner" center={{ x: 0, y: 0 }} onSelect={onSelect} />);

  fireEvent(screen.getByRole('button', { name: 'Top left corner' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });

  expect(onSelect).toHaveBeenCalledTimes(1);
});
