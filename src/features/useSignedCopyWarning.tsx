import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import { useState } from 'react';

import { ConfirmSheet } from '../components/ConfirmSheet';
import { formatCount } from '../core/format';
import type { Task } from '../core/task';
import { useLibrary } from '../documents/hooks';
import type { Document } from '../documents/model';
import type { Operation } from '../documents/useOperation';
import { isDigitallySigned } from '../pdf/digitalSignature';

interface WarningOptions {
  /** What the tool makes, to end a sentence: "the merged PDF". */
  resultName: string;
  confirmLabel: string;
}

interface Question {
  title: string;
  message: string;
  answer: (isConfirmed: boolean) => void;
}

function describeWarning(signed: Document[], sourceCount: number, resultName: string) {
  if (signed.length > 1) {
    return {
      title: `${formatCount(signed.length, 'PDF')} are digitally signed`,
      message: `Their signatures will not be valid in ${resultName}. The signed originals stay as they are.`,
    };
  }
  const subject = sourceCount > 1 ? `The signature of “${signed[0]?.name}”` : 'Its signature';
  return {
    title: sourceCount > 1 ? 'One PDF is digitally signed' : 'This PDF is digitally signed',
    message: `${subject} will not be valid in ${resultName}. The signed original stays as it is.`,
  };
}

/** For a tool that makes new documents from others: asks first if one is signed. Render `sheet`. */
export function useSignedCopyWarning(
  operation: Operation,
  { resultName, confirmLabel }: WarningOptions,
) {
  const library = useLibrary();
  const [question, setQuestion] = useState<Question>();

  async function findSigned(sources: readonly Document[], task: Task) {
    const signed: Document[] = [];
    for (const source of sources) {
      if (await library.readDocument(source.id, isDigitallySigned, task)) signed.push(source);
    }
    return signed;
  }

  /** Like `operation.run`. It also resolves to undefined if the user declines. */
  async function run<Result>(
    title: string,
    sources: readonly Document[],
    work: (task: Task) => Promise<Result>,
  ): Promise<Result | undefined> {
    const outcome = await operation.run(title, async (task) => {
      const signed = await findSigned(sources, task);
      return signed.length > 0 ? { signed } : { result: await work(task) };
    });
    if (!outcome?.signed) return outcome?.result;

    const warning = describeWarning(outcome.signed, sources.length, resultName);
    const isConfirmed = await new Promise<boolean>((answer) => setQuestion({ ...warning, answer }));
    setQuestion(undefined);
    return isConfirmed ? operation.run(title, work) : undefined;
  }

  const sheet = (
    <ConfirmSheet
      isOpen={question !== undefined}
      title={question?.title ?? ''}
      chip={{ icon: BadgeAlert, color: 'orange' }}
      message={question?.message ?? ''}
      confirmLabel={confirmLabel}
      onConfirm={() => question?.answer(true)}
      onClose={() => question?.answer(false)}
    />
  );
  return { run, sheet };
}
