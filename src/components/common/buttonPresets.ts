/** The props of the buttons that look the same on every screen. */
export const START_BUTTON = { label: 'Start', icon: 'play', color: 'success' } as const;

export const STOP_BUTTON = {
  label: 'Stop',
  icon: 'stop',
  variant: 'outlined',
  color: 'textPrimary',
} as const;

export const SAVE_BUTTON = { label: 'Save', icon: 'check-all', variant: 'pill' } as const;
