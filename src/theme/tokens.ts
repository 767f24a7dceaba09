export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 4, md: 12, lg: 16, xl: 28, full: 999 } as const;

export const sizes = {
  touchTarget: 48,
  mainAction: 56,
  /** Height of the visible part of a chip or a small button. */
  compactControl: 36,
  /** Side of an avatar or a tile in a row. */
  rowLeading: 40,
  /** Widest column of a form or of running text. */
  maxContentWidth: 640,
  /** Window width from which the tabs become a rail and lists show their detail. */
  wideBreakpoint: 768,
} as const;

export const durationsMs = { fast: 160, standard: 240, slow: 400 } as const;

/** Each name is the font's PostScript name and its file name, so iOS and Android both resolve it. */
export const fontFamilies = { regular: "Inter-Regular", medium: "Inter-Medium" } as const;

export const textVariants = {
  caption: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 24 },
  heading: { fontSize: 18, lineHeight: 24 },
  title: { fontSize: 24, lineHeight: 30, letterSpacing: -0.48 },
} as const;

export const floatingShadow = "0 2px 8px rgba(0, 0, 0, 0.2)";
