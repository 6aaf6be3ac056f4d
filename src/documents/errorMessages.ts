import { AppError, type ErrorCode } from '../core/errors';
import { formatFileSize, formatNumber } from '../core/format';
import {
  MAX_BATCH_IMAGE_COUNT,
  MAX_EDITABLE_BYTES,
  MAX_EDITABLE_PAGE_COUNT,
  MAX_NAME_LENGTH,
  MAX_WORD_COUNT,
} from '../core/limits';

export interface ErrorDescription {
  /** What went wrong. */
  message: string;
  /** What the user can do next. */
  advice: string;
}

function getDescriptions(subject: string | undefined): Record<ErrorCode, [string, string]> {
  return {
    cancelled: ['Cancelled', 'Nothing was changed.'],
    notEnoughSpace: [
      'Not enough space',
      'Free up some storage on this phone, then try again. Your files are unchanged.',
    ],
    fileMissing: ['This file is no longer here', 'It was moved or deleted outside Sheaf.'],
    fileChanged: [
      'This file was changed outside Sheaf',
      'Nothing was saved over it. Check the new version, then try again.',
    ],
    fileUnreadable: [
      'This file could not be read',
      'Save it to this phone from the other app, then use Import in Files.',
    ],
    emptyFile: ['This file is empty', 'Download it again, or ask the sender for a new copy.'],
    notPdf: ['This file is not a PDF', 'Open it in the app that made it and save it as a PDF.'],
    damagedPdf: ['This PDF is damaged', 'Download it again, or ask the sender for a new copy.'],
    tooComplex: [
      'This PDF is too complex to edit safely',
      'Nothing was changed. Save a new copy from the app that made it, then try that copy.',
    ],
    passwordRequired: ['This PDF is locked', 'Open it and enter its password first.'],
    incorrectPassword: ['Incorrect password', 'Check the password and try again.'],
    unsupportedEncryption: [
      'This PDF uses protection that Sheaf cannot open',
      'Ask the sender for a copy that opens with a password.',
    ],
    fileTooLarge: [
      `The limit is ${formatFileSize(MAX_EDITABLE_BYTES)} per PDF`,
      'Larger files can be read and shared, but not made, edited or searched.',
    ],
    exportTooLarge: ['The limit is 4 GB per export', 'Export fewer pages at a time, or use JPEG.'],
    tooManyPages: [
      `The limit is ${formatNumber(MAX_EDITABLE_PAGE_COUNT)} pages per PDF`,
      'Longer files can be read and shared, but not made, edited or searched.',
    ],
    tooManyImages: [
      `The limit is ${MAX_BATCH_IMAGE_COUNT} images per PDF`,
      'Put the rest in a second PDF, then merge the two.',
    ],
    tooManyWords: [
      `The limit is ${formatNumber(MAX_WORD_COUNT)} words per PDF`,
      'Move some of the text to a second PDF, then merge the two.',
    ],
    invalidName: [`Use a name of 1 to ${MAX_NAME_LENGTH} characters`, 'Change it and try again.'],
    emptyText: ['Add some text first', 'A PDF needs at least one word.'],
    unsupportedCharacters: [
      'Some characters cannot go in a PDF',
      `Sheaf has no font for ${subject ?? 'them'}. Remove or replace them, then try again.`,
    ],
    unreadableImage: [
      'An image could not be read',
      `Remove ${subject ?? 'it'} or choose it again. JPEG, PNG, HEIC and WebP images work.`,
    ],
    noPagesLeft: ['A PDF needs at least one page.', 'Keep one page, or delete the file instead.'],
    alreadyOptimized: [
      'Already optimised.',
      'This PDF is as small as this level can make it. No copy was saved.',
    ],
    xfaOnlyForm: [
      'This form cannot be changed here',
      'It uses XFA, which needs Adobe Acrobat on a computer. Ask the sender for a standard PDF form.',
    ],
    rendererUnavailable: [
      'The pages could not be read',
      'The phone may be short of memory. Close other apps, then try again.',
    ],
    recognitionFailed: ['Text recognition failed', 'The PDF is unchanged. Try again.'],
  };
}

export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof AppError)) {
    return { message: 'Something went wrong', advice: 'Your files are unchanged. Try again.' };
  }
  const [message, advice] = getDescriptions(error.subject)[error.code];
  return { message, advice };
}
