import { delay } from 'es-toolkit';

import { AppError } from '../../src/core/errors';

const POLL_INTERVAL_MS = 100;

/** The `disk` query parameter. It is read at each access, so it can change while the app runs. */
function getDiskState(): string | null {
  return new URLSearchParams(location.search).get('disk');
}

export function throwIfDiskIsFull(): void {
  if (getDiskState() === 'full') {
    throw new AppError('notEnoughSpace', 'the disk=full query parameter is set');
  }
}

/** Holds a write (`stalled`) or a read (`stalled-reads`) until the parameter changes. */
export async function waitWhileDiskIs(state: 'stalled' | 'stalled-reads'): Promise<void> {
  while (getDiskState() === state) await delay(POLL_INTERVAL_MS);
}
