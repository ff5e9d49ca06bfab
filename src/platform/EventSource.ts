import { createNanoEvents, type Emitter } from 'nanoevents';

export type Unsubscribe = () => void;

/** Maps each event name to the signature of its listener. */
type EventMap<Events> = { [Name in keyof Events]: (...args: never[]) => void };

export interface EventSource<Events extends EventMap<Events>> {
  on<Name extends keyof Events>(name: Name, listener: Events[Name]): Unsubscribe;
}

/** Base class whose events anyone can subscribe to and only the subclass can emit. */
export class EventEmitter<Events extends EventMap<Events>> implements EventSource<Events> {
  protected readonly events: Emitter<Events> = createNanoEvents<Events>();

  on<Name extends keyof Events>(name: Name, listener: Events[Name]): Unsubscribe {
    return this.events.on(name, listener);
  }
}
