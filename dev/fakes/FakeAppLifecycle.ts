import type { AppLifecycle, AppLifecycleEvents } from '../../src/platform/AppLifecycle';
import { EventEmitter } from '../../src/platform/EventSource';

export class FakeAppLifecycle extends EventEmitter<AppLifecycleEvents> implements AppLifecycle {
  private isActive = true;

  isInForeground(): boolean {
    return this.isActive;
  }

  enterBackground(): void {
    if (this.isActive) {
      this.isActive = false;
      this.events.emit('background');
    }
  }

  enterForeground(): void {
    if (!this.isActive) {
      this.isActive = true;
      this.events.emit('foreground');
    }
  }
}
