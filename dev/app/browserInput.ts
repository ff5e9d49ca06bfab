import { BackHandler } from 'react-native';

import { DOUBLE_TAP_GUARD_TEST_ID } from '../../src/components/common/DoubleTapGuard';
import type { DoubleTapFilter } from '../../src/services/DoubleTapFilter';

/** The filter sees no touch for a click on the simulator panel, or for one that the keyboard raises. */
function isGuardedClick({ target, detail: clickCount }: MouseEvent): boolean {
  return (
    clickCount > 0 &&
    target instanceof Element &&
    target.closest(`[data-testid="${DOUBLE_TAP_GUARD_TEST_ID}"]`) !== null
  );
}

/**
 * Makes a browser honour the DoubleTapGuard as Android does. A mouse raises no touch events, and
 * react-native-web presses a control on the DOM click event, whichever view is the responder.
 */
export function filterBrowserClicks(filter: DoubleTapFilter): void {
  // A press that starts on a disabled control raises no mousedown, so the filter does not see it,
  // but it raises a click if the control is enabled before the release.
  let hasMouseDown = false;

  function handleClick(event: MouseEvent): void {
    if (!isGuardedClick(event)) {
      return;
    }
    filter.endTouch(event.timeStamp);
    if (!hasMouseDown || filter.isLastTouchIgnored()) {
      event.stopPropagation();
      event.preventDefault();
    }
  }

  window.addEventListener('pointerdown', () => (hasMouseDown = false), { capture: true });
  window.addEventListener('mousedown', () => (hasMouseDown = true), { capture: true });
  window.addEventListener('click', handleClick, { capture: true });
  // A double click would select a word, which cancels the second press of a switch.
  document.body.style.userSelect = 'none';
}

/** Lets Escape close a menu as Android's Back does. In a browser, BackHandler only logs an error. */
export function mapEscapeToBack(): void {
  BackHandler.addEventListener = (_eventName, handleBack) => {
    function handleKeyUp({ key, type, timeStamp }: KeyboardEvent): void {
      if (key === 'Escape') {
        handleBack({ type, timeStamp });
      }
    }

    window.addEventListener('keyup', handleKeyUp);
    return { remove: () => window.removeEventListener('keyup', handleKeyUp) };
  };
}
