export const space = { xs: 4, sm: 8, md: 12, lg: 16, edge: 20, section: 24, xl: 32 } as const;

export const radius = { card: 24, button: 20, field: 16, tile: 14, bar: 28, pill: 999 } as const;

export const size = {
  target: 44,
  button: 56,
  row: 72,
  bar: 66,
  /** Tablets and desktops get a centred column. */
  column: 560,
} as const;

export const motion = { quick: 200, medium: 280, slow: 360, pressedScale: 0.98 } as const;

/** Above this text scale, things that sit side by side stack or drop their labels. */
export const LARGE_TEXT = 1.3;
