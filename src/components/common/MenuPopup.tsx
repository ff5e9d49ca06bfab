import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
} from 'react';
import { BackHandler, Dimensions, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';

/** The least distance between the menu and a system bar or the edge of the window. */
const EDGE_MARGIN = 8;

interface Props extends PropsWithChildren {
  anchorRef: RefObject<View | null>;
  onDismiss: () => void;
}

/**
 * Shows its children over the anchor, and scrolls them if they do not fit. Paper's Menu does not
 * suit an edge-to-edge window: it opens a status bar too low and extends under the system bars.
 */
export function MenuPopup({ anchorRef, onDismiss, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [anchor, setAnchor] = useState({ right: 0, top: 0, isMeasured: false });

  useLayoutEffect(() => {
    anchorRef.current?.measureInWindow((left, top, width) =>
      setAnchor({ right: left + width, top, isMeasured: true }),
    );
  }, [anchorRef]);

  const dismissMenu = useEffectEvent(onDismiss);
  useEffect(() => {
    const subscriptions = [
      Dimensions.addEventListener('change', () => dismissMenu()),
      BackHandler.addEventListener('hardwareBackPress', () => {
        dismissMenu();
        return true;
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // The column ends at the anchor's right edge, unless the menu is wider. The spacer puts the menu
  // at the anchor's top, and shrinks by as much as the menu would overflow the safe area.
  const minWidth = Math.max(anchor.right - insets.left - EDGE_MARGIN, 0);
  const spacerHeight = Math.max(anchor.top - insets.top - EDGE_MARGIN, 0);
  return (
    <Portal>
      <Pressable
        role="button"
        aria-label="Close menu"
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <View testID="menu-area" style={[styles.area, insets, !anchor.isMeasured && styles.hidden]}>
        <View style={[styles.column, { minWidth }]}>
          <View style={[styles.spacer, { height: spacerHeight }]} />
          <ScrollView
            role="menu"
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            style={styles.menu}
            contentContainerStyle={styles.items}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    margin: EDGE_MARGIN,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  hidden: { opacity: 0 },
  column: { alignItems: 'flex-end', pointerEvents: 'box-none' },
  spacer: { flexShrink: 1 },
  menu: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '100%',
    borderRadius: layout.controlRadius,
    backgroundColor: colors.surfaceVariant,
    boxShadow: `0 2px 12px ${colors.backdrop}`,
  },
  items: { paddingVertical: 8 },
});
