import { colors } from '../../constants/colors';

/** The standard black, red and blue are unreadable on black, so each has a lighter substitute. */
const ANSI_COLORS: Record<string, string | undefined> = {
  black: colors.textSecondary,
  red: colors.error,
  green: colors.success,
  yellow: colors.warning,
  blue: colors.action,
  magenta: '#F095F0',
  cyan: colors.accent,
  white: colors.textPrimary,
};

/** Returns undefined unless className is one of anser's 16 named colours. */
export function getAnsiColor(className: string | null): string | undefined {
  return ANSI_COLORS[className?.replace(/^ansi-(bright-)?/, '') ?? ''];
}
