import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Menu } from 'react-native-paper';

import type { ButtonAction } from './AppButton';
import { AppIconButton } from './AppIconButton';
import { MenuPopup } from './MenuPopup';

export interface MenuAction extends Pick<ButtonAction, 'label' | 'onPress' | 'icon' | 'disabled'> {
  isChecked?: boolean;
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

  return (
    <View ref={anchorRef} collapsable={false}>
      {anchor}
      {isOpen && (
        <MenuPopup anchorRef={anchorRef} onDismiss={() => setIsOpen(false)}>
          {actions.map(({ label, icon, disabled, isChecked, onPress }, index) => (
            <Menu.Item
              key={index}
              title={label}
              leadingIcon={icon}
              trailingIcon={isChecked ? 'check' : undefined}
              accessibilityState={{ checked: isChecked }}
              disabled={disabled}
              onPress={() => {
                setIsOpen(false);
                onPress();
              }}
            />
          ))}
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
