/** Sizes are in dp. */
export const layout = {
  gutter: 16,
  touchTarget: 48,
  rowHeight: 56,
  /** A one-line row in a long list of values. */
  compactRowHeight: 44,
  rowPadding: 15,
  controlRadius: 8,
  groupRadius: 10,
  cardRadius: 12,
  maxContentWidth: 720,
} as const;

/** The style of a column that fills a phone's width and is centred on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: layout.maxContentWidth,
  alignSelf: 'center',
} as const;
