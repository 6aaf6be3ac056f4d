/** The on-screen keyboard. */
export interface Keyboard {
  isVisible(): boolean;
  /** Calls `listener` when the keyboard opens or closes. Returns the function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
}
