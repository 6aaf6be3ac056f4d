/** Reports the failure of maintenance that no user action waits for and that the next refresh retries. */
export function reportBackgroundError(error: unknown): void {
  console.warn('Document library maintenance failed:', error);
}
