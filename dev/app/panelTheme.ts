export const STRIP_HEIGHT = 24;
export const STRIP_LABEL = 'Simulator';

/** Unlike the app's palette, so that the panel is not taken for a part of the app. */
export const PANEL_COLORS = {
  background: '#1B2440',
  control: '#34416B',
  text: '#E6EAF7',
  accent: '#FFD166',
};
