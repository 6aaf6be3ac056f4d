import type { DocumentEdit } from '../../documents/types';
import { createSecurity } from '../../pdf/security/security';

/** Returns the edit that encrypts a document with `newPassword`, or decrypts it if that is null. */
export function createPasswordEdit(newPassword: string | null): DocumentEdit {
  return {
    newPassword,
    async apply(pdf, task) {
      pdf.security = newPassword === null ? null : await createSecurity(newPassword, task);
    },
  };
}
