export const space = { none: 0, xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export type Space = keyof typeof space;

export const corner = { badge: 10, input: 12, card: 18, pill: 28 } as const;

export const size = {
  target: 48,
  mainButton: 56,
  /** Room at the end of a page, so that the floating button covers nothing. */
  floatingClearance: 96,
  rail: 112,
  sheet: 480,
  column: 640,
  wideColumn: 1120,
  /** From this width the tabs become a rail and screens may use two columns. */
  tablet: 768,
} as const;
