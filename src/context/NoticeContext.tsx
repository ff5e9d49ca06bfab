import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { useIsLandscape } from '../hooks/useIsLandscape';
import { createRequiredContext } from './createRequiredContext';

const NOTICE_DURATION_MS = 4000;

const [NoticeContext, useShowNotice] = createRequiredContext<(text: string) => void>('notice');
export { useShowNotice };

/** Shows one snackbar at a time, above every screen and dialog. */
export function NoticeProvider({ children }: PropsWithChildren): ReactElement {
  const [notice, setNotice] = useState({ id: 0, text: '', isVisible: false });
  const isLandscape = useIsLandscape();
  const showNotice = useCallback(
    (text: string) => setNotice(({ id }) => ({ id: id + 1, text, isVisible: true })),
    [],
  );
  return (
    <NoticeContext value={showNotice}>
      <Portal.Host>{children}</Portal.Host>
      {notice.isVisible && (
        <Snackbar
          key={notice.id}
          visible
          duration={NOTICE_DURATION_MS}
          onDismiss={() => setNotice({ ...notice, isVisible: false })}
          wrapperStyle={[styles.wrapper, isLandscape && styles.landscapeWrapper]}
          style={styles.snackbar}
        >
          {notice.text}
        </Snackbar>
      )}
    </NoticeContext>
  );
}

const styles = StyleSheet.create({
  // bottom clears the tab bar with the Terminal's input or, in landscape, with docked buttons.
  wrapper: { bottom: 172, alignItems: 'center' },
  landscapeWrapper: { bottom: 112 },
  snackbar: { maxWidth: 480, width: '92%', pointerEvents: 'none' },
});
