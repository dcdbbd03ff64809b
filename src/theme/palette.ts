const light = {
  page: '#f5f6fb',
  card: '#ffffff',
  sunken: '#eceff6',
  line: '#e0e3ed',
  outline: '#858ca3',
  scrim: 'rgba(20, 20, 38, 0.55)',
  shadow: 'rgba(20, 20, 38, 0.12)',
  text: '#1a1a2e',
  muted: '#484e62',
  accent: '#0b7d5c',
  onAccent: '#ffffff',
  accentText: '#055941',
  accentSoft: '#e2f4ed',
  danger: '#981b1b',
  dangerSoft: '#fdeeee',
  warning: '#6b4000',
  warningSoft: '#fff3d9',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#16162a',
  card: '#1a2546',
  sunken: '#252c4b',
  line: '#2c3558',
  outline: '#727aa0',
  scrim: 'rgba(4, 4, 12, 0.72)',
  shadow: 'rgba(0, 0, 0, 0.3)',
  text: '#ececf7',
  muted: '#bcc1da',
  accent: '#2bc493',
  onAccent: '#08181c',
  accentText: '#62e2b6',
  accentSoft: '#0f363d',
  danger: '#ffa6a6',
  dangerSoft: '#3a1a22',
  warning: '#fcc94d',
  warningSoft: '#33280e',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

/** Bright initials on a dark ground of the same hue, in both themes. */
export const CREW_COLOURS = [
  { ground: '#0c3b30', ink: '#5fe3b8' },
  { ground: '#4a2208', ink: '#ffae70' },
  { ground: '#2b2763', ink: '#bdb8ff' },
  { ground: '#4d1030', ink: '#ff9bca' },
  { ground: '#26380a', ink: '#b1e26a' },
  { ground: '#423204', ink: '#ffd65c' },
  { ground: '#0b3552', ink: '#86d0ff' },
  { ground: '#4d1717', ink: '#ffa39a' },
  { ground: '#3e1a55', ink: '#e2aaff' },
  { ground: '#30343f', ink: '#d3d8e6' },
] as const;
