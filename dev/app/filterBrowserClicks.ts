import type { DoubleTapFilter } from '../../src/services/DoubleTapFilter';

/**
 * Makes a browser honour the DoubleTapGuard as Android does. A mouse raises no touch events, and
 * react-native-web presses a control on the DOM click event, whichever view is the responder.
 */
export function filterBrowserClicks(filter: DoubleTapFilter): void {
  function handleClick(event: MouseEvent): void {
    // A click that the keyboard raises has a detail of 0 and belongs to no touch.
    if (event.detail === 0) {
      return;
    }
    filter.endTouch(event.timeStamp);
    if (filter.isLastTouchIgnored()) {
      event.stopPropagation();
      event.preventDefault();
    }
  }

  window.addEventListener('click', handleClick, { capture: true });
}
