import { AppState } from 'react-native';

import type { AppLifecycle, AppLifecycleEvents } from '../AppLifecycle';
import { EventEmitter } from '../EventSource';

export class NativeAppLifecycle extends EventEmitter<AppLifecycleEvents> implements AppLifecycle {
  private isActive = AppState.currentState !== 'background';

  constructor() {
    super();
    AppState.addEventListener('change', (state) => {
      const isActive = state !== 'background';
      if (isActive === this.isActive) return;
      this.isActive = isActive;
      this.events.emit(isActive ? 'foreground' : 'background');
    });
  }

  isInForeground(): boolean {
    return this.isActive;
  }
}
