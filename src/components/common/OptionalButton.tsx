import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface Props extends PropsWithChildren {
  /** A screen reader announces it in place of children. */
  label: string;
  onPress?: () => void;
  /** Clips the ripple to the rounded corners of style. */
  isRounded?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Renders a button if it has onPress, and otherwise a plain view with the same layout. */
export function OptionalButton({
  label,
  onPress,
  isRounded,
  style,
  children,
}: Props): ReactElement {
  return onPress ? (
    <TouchableRipple
      borderless={isRounded}
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={style}
    >
      {/* TouchableRipple accepts only one child. */}
      <>{children}</>
    </TouchableRipple>
  ) : (
    <View accessible aria-label={label} style={style}>
      {children}
    </View>
  );
}
