import { createId } from '../models/schema/id';
import type { Unsubscribe } from '../platform/EventSource';
import type { Display } from '../platform/Platform';
import type { ReadableStore } from './Store';

/**
 * Keeps the screen on while isActive is true for the state of store. Every long-running tool needs
 * it, because the screen timeout puts the app in the background, where timers stop.
 */
export function keepAwakeWhile<State>(
  display: Display,
  store: ReadableStore<State>,
  isActive: (state: State) => boolean,
): Unsubscribe {
  const tag = createId();
  let wasKeptAwake = false;

  function setKeepAwake(isKeptAwake: boolean): void {
    if (isKeptAwake !== wasKeptAwake) {
      wasKeptAwake = isKeptAwake;
      void display.setKeepAwake(tag, isKeptAwake);
    }
  }

  const applyState = (): void => setKeepAwake(isActive(store.getState()));
  applyState();
  const unsubscribe = store.subscribe(applyState);
  return () => {
    unsubscribe();
    setKeepAwake(false);
  };
}
