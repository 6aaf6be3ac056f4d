import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/PasswordField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { MIN_PASSWORD_LENGTH } from '../../core/limits';
import { describeError } from '../../documents/errorMessages';
import {
  validatePasswords,
  type PasswordErrors,
  type PasswordValues,
  type ProtectAction,
} from './passwordRules';

const PROTECTED_FILE_ACTIONS = [
  { value: 'change', label: 'Change' },
  { value: 'remove', label: 'Remove' },
] as const;

const SUBMIT_LABELS: Record<ProtectAction, string> = {
  set: 'Protect PDF',
  change: 'Change password',
  remove: 'Remove password',
};

const RECOVERY_NOTICE = {
  chip: { icon: KeyRound, color: 'slate' },
  title: 'Keep the password safe',
  message: 'Sheaf cannot recover it.',
} as const;

const REMOVAL_NOTICE = {
  chip: { icon: LockOpen, color: 'orange' },
  title: 'Anyone can then open it',
  message: 'You can protect it again later.',
} as const;

interface PasswordFormProps {
  isProtected: boolean;
  /** Rejects if `password` does not open the document. */
  verifyPassword: (password: string) => Promise<void>;
  onSubmit: (action: ProtectAction, newPassword: string) => Promise<void>;
}

export function PasswordForm({ isProtected, verifyPassword, onSubmit }: PasswordFormProps) {
  const [action, setAction] = useState<ProtectAction>(isProtected ? 'change' : 'set');
  const [values, setValues] = useState({ currentPassword: '', newPassword: '', confirmation: '' });
  const [errors, setErrors] = useState<PasswordErrors>({});
  const [isSubmitting, setIsSubmitting] = useState(false);
  const newPasswordInput = useRef<TextInput>(null);
  const confirmationInput = useRef<TextInput>(null);

  async function findErrors(): Promise<PasswordErrors> {
    const ruleErrors = validatePasswords(action, values);
    if (action === 'set' || Object.keys(ruleErrors).length > 0) return ruleErrors;
    return verifyPassword(values.currentPassword).then(
      () => ({}),
      (error) => ({ currentPassword: describeError(error).message }),
    );
  }

  async function submitForm() {
    if (isSubmitting) return;
    setIsSubmitting(true);
    const foundErrors = await findErrors();
    setErrors(foundErrors);
    if (Object.keys(foundErrors).length === 0) {
      Keyboard.dismiss();
      await onSubmit(action, values.newPassword);
    }
    setIsSubmitting(false);
  }

  const getFieldProps = (field: keyof PasswordValues) => ({
    value: values[field],
    error: errors[field],
    onChangeText(text: string) {
      setValues((previousValues) => ({ ...previousValues, [field]: text }));
      setErrors({});
    },

    submitBehavior: 'submit' as const,
  });
  const focusNewPassword = () => newPasswordInput.current?.focus();
  const focusConfirmation = () => confirmationInput.current?.focus();

  return (
    <>
      {action !== 'set' && (
        <>
          <SegmentedControl
            accessibilityLabel="Password action"
            options={PROTECTED_FILE_ACTIONS}
            value={action}
            onChange={(nextAction) => {
              setAction(nextAction);
              setErrors({});
            }}
          />
          <PasswordField
            label="Current password"
            returnKeyType={action === 'change' ? 'next' : 'done'}
            onSubmitEditing={action === 'change' ? focusNewPassword : submitForm}
            {...getFieldProps('currentPassword')}
          />
        </>
      )}
      {action !== 'remove' && (
        <>
          <PasswordField
            ref={newPasswordInput}
            label={action === 'set' ? 'Password' : 'New password'}
            placeholder={`At least ${MIN_PASSWORD_LENGTH} characters`}
            returnKeyType="next"
            onSubmitEditing={focusConfirmation}
            {...getFieldProps('newPassword')}
          />
          <PasswordField
            ref={confirmationInput}
            label="Confirm password"
            returnKeyType="done"
            onSubmitEditing={submitForm}
            {...getFieldProps('confirmation')}
          />
        </>
      )}
      <Banner {...(action === 'remove' ? REMOVAL_NOTICE : RECOVERY_NOTICE)} />
      <Button
        label={SUBMIT_LABELS[action]}
        variant={action === 'remove' ? 'danger' : 'primary'}
        disabled={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
