import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import {
  createOperationRunner,
  type OperationRunner,
  type OperationState,
} from './operationRunner';
import { useKeepAwakeWhile } from './useKeepAwakeWhile';

export interface Operation extends OperationRunner {
  state: OperationState;
}

/** One tool's long operation; show it with `OperationSheet`. Unmounting cancels it. */
export function useOperation(): Operation {
  const [runner] = useState(createOperationRunner);
  const state = useStore(runner.store, (status) => status.state);
  useKeepAwakeWhile(state === 'working');
  useEffect(() => runner.cancel, [runner]);
  return { ...runner, state };
}
