import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, type TextColor } from '../../constants/colors';
import { typography } from '../../constants/typography';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...props
}: Props): ReactElement {
  return <Text {...props} style={[typography[variant], { color: colors[color] }, style]} />;
}
