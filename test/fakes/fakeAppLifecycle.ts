import type { AppLifecycle, LifecycleEvent } from '../../src/ports';

export interface FakeAppLifecycle extends AppLifecycle {
  /** A return to the app is `foreground` followed by `focus`. */
  emit(event: LifecycleEvent): void;
  /** Returns false from a `background` event until the next `focus` event. */
  hasFocus(): boolean;
  isInBackground(): boolean;
  getListenerCount(): number;
  /** Drops every listener and restores focus, as a new process does. */
  reset(): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = new Set<(event: LifecycleEvent) => void>();
  let hasFocus = true;
  let isInBackground = false;

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(event) {
      if (event !== 'foreground') hasFocus = event === 'focus';
      if (event !== 'focus') isInBackground = event === 'background';
      Array.from(listeners).forEach((listener) => listener(event));
    },
    hasFocus: () => hasFocus,
    isInBackground: () => isInBackground,
    getListenerCount: () => listeners.size,
    reset() {
      listeners.clear();
      hasFocus = true;
      isInBackground = false;
    },
  };
}
