/** Sizes are in dp. */
export const layout = {
  gutter: 16,
  touchTarget: 48,
  rowHeight: 56,
  rowPadding: 15,
  controlRadius: 8,
  groupRadius: 10,
  cardRadius: 12,
  /** Forms and lists are centred at this width on a tablet. */
  maxContentWidth: 720,
} as const;
