import { createEmitter } from '../core/emitter';
import type { AdProvider } from '../services/adProvider';

/**
 * The release has no ad network, so every request fails and the strip stays collapsed.
 * To add one, implement `AdProvider` with its SDK here; see docs/privacy.md.
 */
export function createDeviceAdProvider(): AdProvider {
  const failures = createEmitter();
  return {
    load: () => failures.emit(),
    onLoaded: () => () => {},
    onFailed: failures.subscribe,
    hide: () => {},
  };
}
