/** Android's double-tap timeout, from the end of one touch to the start of the next. */
const DOUBLE_TAP_TIMEOUT_MS = 300;
/** In dp. It is less than one touch target, so a tap on an adjacent control is a new tap. */
const DOUBLE_TAP_RADIUS = 40;

interface Touch {
  /** The touched view, which is compared by identity. */
  target: unknown;
  x: number;
  y: number;
  /** The timestamp of the native event, which a busy JavaScript thread does not delay. */
  timeMs: number;
}

/**
 * Makes a double tap count as one tap. The second tap would repeat a write, or press whatever the
 * first tap has put under the finger.
 */
export class DoubleTapFilter {
  private lastTouch: Touch | null = null;
  private repeatableTarget: unknown = null;
  private isIgnoring = false;

  /** Returns true if no control may receive the touch. */
  startTouch(touch: Touch): boolean {
    this.isIgnoring = this.isSecondTap(touch) && touch.target !== this.repeatableTarget;
    this.lastTouch = touch;
    this.repeatableTarget = null;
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
    this.repeatableTarget = this.lastTouch?.target;
  }

  isLastTouchIgnored(): boolean {
    return this.isIgnoring;
  }

  private isSecondTap({ x, y, timeMs }: Touch): boolean {
    const { lastTouch } = this;
    return (
      lastTouch !== null &&
      timeMs - lastTouch.timeMs <= DOUBLE_TAP_TIMEOUT_MS &&
      Math.hypot(x - lastTouch.x, y - lastTouch.y) <= DOUBLE_TAP_RADIUS
    );
  }
}
