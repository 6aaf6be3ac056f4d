import FileLock from 'lucide-react-native/icons/file-lock';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useEffect, useState } from 'react';

import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AppError, hasErrorCode } from '../../core/errors';
import { createTask } from '../../core/task';
import { describeError } from '../../documents/errorMessages';
import { useLibrary } from '../../documents/hooks';
import { useOpenDocument } from '../../documents/useOpenDocument';
import type { ScreenProps } from '../routes';
import { ToolStatus } from '../ToolStatus';
import { FORM_FILL_TITLE, FormEditor } from './FormEditor';
import { type LabeledForm, loadForm } from './loadForm';

/** Reads the form once, so that a reopened document never replaces what the user has typed. */
function useForm(documentId: string) {
  const library = useLibrary();
  const { renderedDocument, error: openError, retry: retryOpen } = useOpenDocument(documentId);
  const [result, setResult] = useState<{ form?: LabeledForm; error?: unknown } | null>(null);

  useEffect(() => {
    if (!renderedDocument || result) return undefined;
    const controller = new AbortController();
    void loadForm(library, documentId, renderedDocument, createTask({ signal: controller.signal }))
      .then(
        (form) => ({ form }),
        (error: unknown) => ({ error }),
      )
      .then((outcome) => {
        if (!controller.signal.aborted) setResult(outcome);
      });
    return () => controller.abort();
  }, [library, documentId, renderedDocument, result]);

  function retryLoad() {
    if (openError) retryOpen();
    setResult(null);
  }
  const isFileMissing = hasErrorCode(openError, 'fileMissing');
  return {
    form: isFileMissing ? undefined : result?.form,
    error: result?.error ?? openError,
    retry: retryLoad,
  };
}

export function FormFillScreen({ navigation, route }: ScreenProps<'FormFill'>) {
  const { documentId } = route.params;
  const { form, error, retry } = useForm(documentId);
  if (form && form.fields.length > 0) return <FormEditor documentId={documentId} form={form} />;

  function renderStatus() {
    if (!form) {
      return error ? (
        <ToolStatus error={error} onRetry={retry} />
      ) : (
        <LoadingState label="Finding the fields" />
      );
    }
    const goBackAction = { label: 'Back to the PDF', onPress: navigation.goBack };
    if (form.isXfaOnly) {
      const { message, advice } = describeError(new AppError('xfaOnlyForm', 'form has no widgets'));
      return <EmptyState icon={FileLock} title={message} message={advice} action={goBackAction} />;
    }
    return (
      <EmptyState
        icon={TextCursorInput}
        title="This PDF has no fillable fields."
        message="You can still add your signature to any page."
        action={{
          label: 'Sign instead',
          onPress: () => navigation.replace('Sign', { documentId }),
        }}
        secondaryAction={goBackAction}
      />
    );
  }
  return <Screen header={<ScreenHeader title={FORM_FILL_TITLE} />}>{renderStatus()}</Screen>;
}
