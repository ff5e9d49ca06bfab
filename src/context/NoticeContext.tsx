import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../constants/colors';
import { layout } from '../constants/layout';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

const MIN_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 60;
/** A notice shown within this time before a navigation comes from the same action, so it stays on the new screen. */
const NAVIGATION_GRACE_PERIOD_MS = 500;

interface Notice {
  text: string;
  shownAtMs: number;
}

interface NoticeActions {
  showNotice: (text: string) => void;
  /** A retry calls it, so that the notice of an earlier failure is not read as its result. */
  dismissNotice: () => void;
  /** The navigator calls it, so that a notice stays with the screen that it is about. */
  dismissAfterNavigation: () => void;
}

const [NoticeContext, useNoticeActions] = createRequiredContext<NoticeActions>('notice');
export { useNoticeActions };

export function useShowNotice(): NoticeActions['showNotice'] {
  return useNoticeActions().showNotice;
}

/**
 * Shows one snackbar at a time, above every screen and dialog. It lies over the header's title,
 * where it covers no field and the keyboard cannot hide it.
 */
export function NoticeProvider({ children }: PropsWithChildren): ReactElement {
  const { clock } = useServices();
  const { top } = useSafeAreaInsets();
  const [notice, setNotice] = useState<Notice | null>(null);
  const actions = useMemo<NoticeActions>(
    () => ({
      showNotice: (text) => setNotice({ text, shownAtMs: clock.getMonotonicMs() }),
      dismissNotice: () => setNotice(null),
      dismissAfterNavigation: () => {
        const cutoffMs = clock.getMonotonicMs() - NAVIGATION_GRACE_PERIOD_MS;
        setNotice((current) => (current && current.shownAtMs > cutoffMs ? current : null));
      },
    }),
    [clock],
  );
  return (
    <NoticeContext value={actions}>
      <Portal.Host>{children}</Portal.Host>
      {notice && (
        <Snackbar
          key={notice.shownAtMs}
          visible
          duration={Math.max(MIN_DURATION_MS, notice.text.length * DURATION_PER_CHARACTER_MS)}
          onDismiss={() => setNotice(null)}
          wrapperStyle={[styles.wrapper, { top }]}
          style={styles.snackbar}
        >
          {notice.text}
        </Snackbar>
      )}
    </NoticeContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 'auto', flexDirection: 'row', justifyContent: 'center' },
  snackbar: {
    flex: 1,
    maxWidth: 480,
    marginVertical: 3,
    // The header's Back and Settings buttons stay visible.
    marginHorizontal: layout.touchTarget,
    borderRadius: layout.groupRadius,
    borderWidth: 1,
    borderColor: colors.outline,
    pointerEvents: 'none',
  },
});
