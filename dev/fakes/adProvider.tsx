import type { ComponentType } from 'react';

import { Text } from '../../src/components/Text';
import { createEmitter } from '../../src/core/emitter';
import type { AdProvider } from '../../src/services/adProvider';

const LOAD_DELAY_MS = 50;

/** `scenario` is `loads`, `hangs` or, by default, `fails` like the release. */
export function createFakeAdProvider(scenario: string | null): AdProvider {
  const banners = createEmitter<ComponentType>();
  const failures = createEmitter();
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    load(consent) {
      if (scenario === 'hangs') return;
      const Banner = () => (
        <Text variant="metadata" color="textSecondary">
          {consent === 'granted' ? 'Personalised test banner' : 'Test banner'}
        </Text>
      );
      timer = setTimeout(
        () => (scenario === 'loads' ? banners.emit(Banner) : failures.emit()),
        LOAD_DELAY_MS,
      );
    },
    onLoaded: banners.subscribe,
    onFailed: failures.subscribe,
    hide: () => clearTimeout(timer),
  };
}
