import type { Clock } from '../platform/Clock';
import { Store, type ReadableStore } from './Store';
import { throttleNotification } from './timers';

/** Records each change at once, and notifies at most every 100 ms. */
export class ThrottledStore<State> implements ReadableStore<State> {
  private readonly notifiedStore: Store<State>;
  private readonly scheduleNotification: () => void;
  private getDeferredState: ((state: State) => State) | null = null;
  readonly subscribe: ReadableStore<State>['subscribe'];

  constructor(
    clock: Clock,
    private state: State,
  ) {
    this.notifiedStore = new Store(state);
    this.subscribe = this.notifiedStore.subscribe;
    this.scheduleNotification = throttleNotification(clock, () => {
      const { getDeferredState } = this;
      this.getDeferredState = null;
      this.resetState(getDeferredState ? getDeferredState(this.state) : this.state);
    });
  }

  getState = (): State => this.state;

  changeState(getNextState: (state: State) => State): void {
    this.state = getNextState(this.state);
    this.scheduleNotification();
  }

  /** For a state that is costly to build: only the latest getNextState runs, at the next notification. */
  deferChange(getNextState: (state: State) => State): void {
    this.getDeferredState = getNextState;
    this.scheduleNotification();
  }

  /** Like resetState, for some fields. */
  updateState(changes: Partial<State>): void {
    this.resetState({ ...this.state, ...changes });
  }

  /** Notifies at once. */
  resetState(state: State): void {
    this.state = state;
    this.notifiedStore.setState(state);
  }
}
