import type { EventSource } from './EventSource';

export interface AppLifecycleEvents {
  /** Timers stop unless the ForegroundService runs. Native events, such as received bytes, continue. */
  background(): void;
  /** Overdue timers fire together, before or after this event. */
  foreground(): void;
}

/** Permission dialogs, the share sheet and the file picker also put the app in the background. */
export interface AppLifecycle extends EventSource<AppLifecycleEvents> {
  isInForeground(): boolean;
}
