import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onChange` each time the app enters `targetState`. */
export function useAppStateChange(targetState: 'active' | 'background', onChange: () => void) {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === targetState) handleChange();
    });
    return () => subscription.remove();
  }, [targetState]);
}
