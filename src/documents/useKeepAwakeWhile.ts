import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** The system may refuse the request; the work then continues with the usual screen timeout. */
function ignoreRefusal() {}

export function useKeepAwakeWhile(isActive: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!isActive) return undefined;
    const activation = activateKeepAwakeAsync(tag);
    activation.catch(ignoreRefusal);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(ignoreRefusal);
    };
  }, [isActive, tag]);
}
