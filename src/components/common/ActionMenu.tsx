import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { Menu } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ButtonAction } from './AppButton';
import { AppIconButton } from './AppIconButton';

export interface MenuAction extends Pick<ButtonAction, 'label' | 'onPress' | 'icon' | 'disabled'> {
  isChecked?: boolean;
}

interface Props {
  actions: MenuAction[];
  renderAnchor: (openMenu: () => void) => ReactNode;
}

export function ActionMenu({ actions, renderAnchor }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { left } = useSafeAreaInsets();
  const anchor = renderAnchor(() => {
    Keyboard.dismiss();
    setIsOpen(true);
  });

  // Paper's Menu closes on Android Back but lets the event go on to close the screen too.
  useEffect(() => {
    if (isOpen) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIsOpen(false);
        return true;
      });
      return () => subscription.remove();
    }
  }, [isOpen]);

  // A Menu that is opened during its own closing animation stays hidden, so none is kept mounted.
  if (!isOpen) {
    return <View>{anchor}</View>;
  }
  return (
    <Menu
      visible
      onDismiss={() => setIsOpen(false)}
      anchor={anchor}
      // Menu uses window coordinates, but its portal host starts after the left inset.
      style={{ marginLeft: -left }}
    >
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
    </Menu>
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
