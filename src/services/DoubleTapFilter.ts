import type { Clock } from '../platform/Clock';

/** Android's double-tap timeout, from the end of one touch to the start of the next. */
const DOUBLE_TAP_TIMEOUT_MS = 300;
/** A user needs longer than this to read a control that has just appeared and to decide to tap it. */
export const CHANGED_CONTROL_TIMEOUT_MS = 500;
/** In dp. It is less than one touch target, so a tap on an adjacent control is a new tap. */
const DOUBLE_TAP_RADIUS = 40;
/** The control ID under which trackCancelBar records its bar. */
const CANCEL_BAR_ID = 'cancelBar';

/** The extent of a bar that is as wide as the screen, in the coordinates of Touch. */
export interface BarBounds {
  top: number;
  bottom: number;
}

interface Touch {
  /** The touched view, which is compared by identity. */
  target: unknown;
  /** The text of target, with the glyphs of its icons. It differs once Stop has replaced Start. */
  text: string;
  x: number;
  y: number;
  /** The timestamp of the native event, which a busy JavaScript thread does not delay. */
  timeMs: number;
}

/**
 * Makes a double tap count as one tap. The second tap would repeat a write, or press whatever the
 * first tap has put under the finger. It also detects a tap that comes too late for a Stop.
 */
export class DoubleTapFilter {
  private lastTouch: Touch | null = null;
  private lastAcceptedTouch: Touch | null = null;
  private allowsSecondTap = false;
  private isIgnoring = false;
  /** By control ID, the monotonic time until which a tap is meant for the Stop that it showed. */
  private readonly lateTapEndTimesMs = new Map<string, number>();
  private cancelBarBounds: BarBounds | null = null;
  private screenChangedAtMs = -Infinity;

  constructor(private readonly clock: Clock) {}

  /** Returns true if no control may receive the touch. */
  startTouch(touch: Touch): boolean {
    const { lastTouch } = this;
    const isSecondTap =
      lastTouch !== null &&
      touch.timeMs - lastTouch.timeMs <= this.getTimeoutMs(touch) &&
      Math.hypot(touch.x - lastTouch.x, touch.y - lastTouch.y) <= DOUBLE_TAP_RADIUS;
    this.isIgnoring = isSecondTap || this.isLateCancelTap(touch) || this.isScreenChangeRecent();
    this.lastTouch = touch;
    this.allowsSecondTap = false;
    if (!this.isIgnoring) {
      this.lastAcceptedTouch = touch;
    }
    return this.isIgnoring;
  }

  endTouch(timeMs: number): void {
    this.lastTouch &&= { ...this.lastTouch, timeMs };
  }

  /** Android cancels a touch when it becomes a scroll gesture, which is not a first tap. */
  cancelTouch(): void {
    this.lastTouch = null;
  }

  /**
   * A control that is harmless to press twice, such as a switch, calls this from its onPress. The
   * second tap is then accepted if it lands on the same view, so the control's children must not
   * be touch targets of their own.
   */
  allowSecondTap(): void {
    this.allowsSecondTap = true;
  }

  /**
   * A control whose Stop turns into Send without a touch calls this when Stop appears, and the
   * returned function when it disappears. Nobody aims at a Stop that was visible only briefly.
   */
  trackStopAction(controlId: string): () => void {
    const startMs = this.clock.getMonotonicMs();
    return () => {
      const endMs = this.clock.getMonotonicMs();
      if (endMs - startMs > CHANGED_CONTROL_TIMEOUT_MS) {
        this.lateTapEndTimesMs.set(controlId, endMs + CHANGED_CONTROL_TIMEOUT_MS);
      }
    };
  }

  /**
   * Like trackStopAction, for a Cancel bar that unrelated controls replace. No control receives a
   * late tap within bounds, which is null if the bar was never laid out.
   */
  trackCancelBar(): (bounds: BarBounds | null) => void {
    const endStopAction = this.trackStopAction(CANCEL_BAR_ID);
    return (bounds) => {
      this.cancelBarBounds = bounds;
      endStopAction();
    };
  }

  /**
   * Call it when a dialog has opened or closed without a touch. No control receives a tap for
   * CHANGED_CONTROL_TIMEOUT_MS, because that tap was meant for what the screen showed before.
   */
  recordScreenChange(): void {
    this.screenChangedAtMs = this.clock.getMonotonicMs();
  }

  /** The control calls this from its onPress, because Stop can also disappear during the touch. */
  isLateTap(controlId: string): boolean {
    return this.clock.getMonotonicMs() < (this.lateTapEndTimesMs.get(controlId) ?? -Infinity);
  }

  isLastTouchIgnored(): boolean {
    return this.isIgnoring;
  }

  private isLateCancelTap({ y }: Touch): boolean {
    const bounds = this.cancelBarBounds;
    return bounds !== null && y >= bounds.top && y < bounds.bottom && this.isLateTap(CANCEL_BAR_ID);
  }

  private isScreenChangeRecent(): boolean {
    return this.clock.getMonotonicMs() - this.screenChangedAtMs < CHANGED_CONTROL_TIMEOUT_MS;
  }

  private getTimeoutMs({ target, text }: Touch): number {
    const { lastAcceptedTouch } = this;
    if (lastAcceptedTouch === null || target !== lastAcceptedTouch.target) {
      return CHANGED_CONTROL_TIMEOUT_MS;
    }
    if (this.allowsSecondTap) {
      return 0;
    }
    return text === lastAcceptedTouch.text ? DOUBLE_TAP_TIMEOUT_MS : CHANGED_CONTROL_TIMEOUT_MS;
  }
}
