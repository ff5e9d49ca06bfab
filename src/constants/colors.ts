export const colors = {
  terminal: '#000000',
  background: '#121314',
  surface: '#1E2022',
  surfaceVariant: '#2A2D30',
  header: '#5A1420',
  divider: '#34383C',
  outline: '#80868C',
  backdrop: '#000000A6',
  textPrimary: '#F0F0F0',
  textSecondary: '#B4B9BE',
  accent: '#35D0C5',
  /** The fill of a selected segment, chip or tab. */
  accentContainer: '#17403D',
  action: '#74B4FF',
  success: '#4CD471',
  warning: '#FFC857',
  error: '#FF8F80',
} as const;

/** The colours that keep a contrast of 4.5 or more on every background. */
export type TextColor =
  'textPrimary' | 'textSecondary' | 'accent' | 'action' | 'success' | 'warning' | 'error';

/** The lines of a trend, in order. They differ in brightness as well as in hue. */
export const seriesColors = [
  colors.accent,
  colors.warning,
  '#A583FF',
  colors.textPrimary,
  '#3D8BFF',
  '#FF9ED2',
  '#B5E655',
  '#E8742C',
] as const;
