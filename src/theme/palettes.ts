export type ThemeName = 'light' | 'dark' | 'night';

const LIGHT_PALETTE = {
  background: '#f4f4f5',
  surface: '#ffffff',
  'surface-raised': '#e9e9ec',
  border: '#e0e0e4',
  foreground: '#16181b',
  muted: '#5d5f66',
  // The fill of primary buttons and selected controls.
  ink: '#16181b',
  'on-ink': '#ffffff',
  accent: '#ff8a3d',
  'on-accent': '#1b1208',
  link: '#a84300',
  free: '#146c3c',
  booked: '#b42524',
  danger: '#b42524',
  mine: '#1557c0',
  warning: '#7a5200',
  'chart-am': '#ff8a3d',
  'chart-pm': '#9191f1',
  scrim: '#000000',
};

export type ColorToken = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorToken, string>;

export const PALETTES: Record<ThemeName, Palette> = {
  light: LIGHT_PALETTE,
  dark: {
    ...LIGHT_PALETTE,
    background: '#1b1d21',
    surface: '#25282d',
    'surface-raised': '#30333a',
    border: '#363940',
    foreground: '#f4f4f5',
    muted: '#aaabad',
    ink: '#f4f4f5',
    'on-ink': '#16181b',
    link: '#ffa565',
    free: '#5fd491',
    booked: '#ff8a89',
    danger: '#ff8a89',
    mine: '#7db4ff',
    warning: '#fed376',
  },
  night: {
    background: '#0b0303',
    surface: '#190707',
    'surface-raised': '#2a0c0b',
    border: '#401311',
    foreground: '#ff6b5e',
    muted: '#e0564b',
    ink: '#7a1a14',
    'on-ink': '#ffb3aa',
    accent: '#7a1a14',
    'on-accent': '#ffb3aa',
    link: '#ff6b5e',
    free: '#4fae76',
    booked: '#ff6b5e',
    danger: '#ff6b5e',
    mine: '#6f9be0',
    warning: '#d9a441',
    'chart-am': '#c2453a',
    'chart-pm': '#6b5590',
    scrim: '#000000',
  },
};
