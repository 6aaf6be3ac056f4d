import type { ComponentType } from 'react';

export type AdConsent = 'unknown' | 'granted' | 'denied';

/** The only service that may use the network. `onLoaded` and `onFailed` return an unsubscriber. */
export interface AdProvider {
  /** Requests one banner. It may never answer. */
  load(consent: AdConsent): void;
  onLoaded(listener: (Banner: ComponentType) => void): () => void;
  onFailed(listener: () => void): () => void;
  /** Discards the banner and any pending request. */
  hide(): void;
}
