import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { colors, type TextColor } from '../../constants/colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: a screen reader skips it, so it needs adjacent text. */
export function AppIcon({ name, size = 24, color = 'textPrimary' }: Props): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
