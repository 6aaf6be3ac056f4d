/** Reports failed maintenance, which no user action waits for and the next refresh retries. */
export function reportBackgroundError(error: unknown): void {
  console.warn('Document library maintenance failed:', error);
}
