/** It is narrower than a form's gutter, so that the function's name fits beside its label at 360 dp. */
export const PANE_GUTTER = 12;

/** From this window width, the response is beside the form. */
export const MIN_SPLIT_WIDTH = 600;
