import { validatePasswords } from './passwordRules';

const validateInput = (action, newPassword, confirmation = newPassword, currentPassword = '') =>
  validatePasswords(action, { currentPassword, newPassword, confirmation });

test.each(['abcd', 'a b ', '東京都庁', 'x'.repeat(127)])('"%s" is accepted', (password) => {
  expect(validateInput('set', password)).toEqual({});
});

test.each(['', 'abc', '🔑🔑', 'äö'.normalize('NFD'), 'ab\u200d\u200d'])(
  '"%s" is too short',
  (password) => {
    expect(validateInput('set', password)).toEqual({ newPassword: 'Use at least 4 characters' });
  },
);

test('a password of more than 127 bytes is too long', () => {
  expect(validateInput('set', 'ä'.repeat(64))).toEqual({
    newPassword: 'This password is too long for a PDF',
  });
});

test('the confirmation must match', () => {
  expect(validateInput('set', 'abcd', 'abcD')).toEqual({
    confirmation: 'The passwords do not match',
  });
});

test.each(['change', 'remove'])('to %s a password, the current one is required', (action) => {
  expect(validateInput(action, 'abcd')).toEqual({ currentPassword: 'Enter the current password' });
});

test('removing needs no new password', () => {
  expect(validateInput('remove', '', '', 'abcd')).toEqual({});
});
