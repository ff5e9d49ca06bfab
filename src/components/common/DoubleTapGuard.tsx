import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';

export const DOUBLE_TAP_GUARD_TEST_ID = 'double-tap-guard';

/**
 * Wraps the whole app, dialogs and menus included. It becomes the responder of the second tap of a
 * double tap in the capture phase, so no control of any kind receives that tap.
 */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const { doubleTapFilter } = useServices();
  return (
    <View
      testID={DOUBLE_TAP_GUARD_TEST_ID}
      onStartShouldSetResponderCapture={({ target, timeStamp, nativeEvent: { pageX, pageY } }) =>
        doubleTapFilter.startTouch({
          target,
          text: target.textContent,
          x: pageX,
          y: pageY,
          timeMs: timeStamp,
        })
      }
      onTouchEnd={({ timeStamp }) => doubleTapFilter.endTouch(timeStamp)}
      onTouchCancel={() => doubleTapFilter.cancelTouch()}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
