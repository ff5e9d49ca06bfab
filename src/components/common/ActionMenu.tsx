import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';

import { colors } from '../../constants/colors';
import type { ButtonAction } from './AppButton';
import type { IconName } from './AppIcon';
import { AppIconButton } from './AppIconButton';
import { MenuPopup } from './MenuPopup';

export interface MenuAction extends Pick<ButtonAction, 'label' | 'onPress' | 'icon' | 'disabled'> {
  isChecked?: boolean;
  /** Draws a divider above the row, unless it is the first. */
  startsGroup?: boolean;
  /** An icon button at the end of the row. */
  trailingAction?: ButtonAction & { icon: IconName };
}

interface Props {
  actions: MenuAction[];
  renderAnchor: (openMenu: () => void) => ReactNode;
}

export function ActionMenu({ actions, renderAnchor }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const anchorRef = useRef<View>(null);
  const anchor = renderAnchor(() => {
    Keyboard.dismiss();
    setIsOpen(true);
  });

  function runAction(onPress: () => void): void {
    setIsOpen(false);
    onPress();
  }

  return (
    <View ref={anchorRef} collapsable={false}>
      {anchor}
      {isOpen && (
        <MenuPopup anchorRef={anchorRef} onDismiss={() => setIsOpen(false)}>
          {actions.map(
            ({ label, icon, disabled, isChecked, startsGroup, onPress, trailingAction }, index) => (
              <View key={index} style={[styles.row, startsGroup && index > 0 && styles.groupStart]}>
                <Menu.Item
                  title={label}
                  leadingIcon={icon}
                  trailingIcon={isChecked ? 'check' : undefined}
                  accessibilityState={{ checked: isChecked }}
                  disabled={disabled}
                  onPress={() => runAction(onPress)}
                  style={styles.item}
                  contentStyle={styles.item}
                />
                {trailingAction && (
                  <AppIconButton
                    {...trailingAction}
                    color="action"
                    onPress={() => runAction(trailingAction.onPress)}
                  />
                )}
              </View>
            ),
          )}
        </MenuPopup>
      )}
    </View>
  );
}

/** An ActionMenu behind a three-dot button. */
export function OverflowMenu({
  label,
  actions,
}: {
  label: string;
  actions: MenuAction[];
}): ReactElement {
  return (
    <ActionMenu
      actions={actions}
      renderAnchor={(openMenu) => (
        <AppIconButton icon="dots-vertical" label={label} onPress={openMenu} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  groupStart: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.outline },
  item: { flexGrow: 1 },
});
