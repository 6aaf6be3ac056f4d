import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { EditorStage } from './EditorStage';

test('a screen reader announces a problem when it appears', () => {
  const { rerender } = render(<EditorStage />);

  rerender(<EditorStage problem="No page found." />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['No page found.']]);
});
