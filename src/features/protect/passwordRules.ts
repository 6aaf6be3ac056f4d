import { utf8ToBytes } from '@noble/ciphers/utils.js';

import { MIN_PASSWORD_LENGTH } from '../../core/limits';
import { MAX_PASSWORD_BYTES, preparePassword } from '../../pdf/security/passwordEncoding';

export type ProtectAction = 'set' | 'change' | 'remove';

export interface PasswordValues {
  currentPassword: string;
  newPassword: string;
  confirmation: string;
}

export type PasswordErrors = Partial<PasswordValues>;

/** The rules apply to the password as the PDF stores it, without invisible characters. */
function validateNewPassword({ newPassword, confirmation }: PasswordValues): PasswordErrors {
  const password = preparePassword(newPassword);
  if (Array.from(password).length < MIN_PASSWORD_LENGTH) {
    return { newPassword: `Use at least ${MIN_PASSWORD_LENGTH} characters` };
  }
  if (utf8ToBytes(password).length > MAX_PASSWORD_BYTES) {
    return { newPassword: 'This password is too long for a PDF' };
  }
  if (preparePassword(confirmation) !== password) {
    return { confirmation: 'The passwords do not match' };
  }
  return {};
}

/** Returns the message of each invalid field. */
export function validatePasswords(action: ProtectAction, values: PasswordValues): PasswordErrors {
  const lacksCurrentPassword = action !== 'set' && values.currentPassword === '';
  return {
    ...(lacksCurrentPassword && { currentPassword: 'Enter the current password' }),
    ...(action !== 'remove' && validateNewPassword(values)),
  };
}
