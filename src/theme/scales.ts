// Raw values without a meaning. `roles.ts` assigns the colours to roles.

export const COLOR_SCALES = {
  white: '#FFFFFF',
  black: '#000000',
  sage: {
    50: '#F4F7F1',
    75: '#F1F3EE',
    100: '#EAEFE5',
    200: '#D8E0D0',
    400: '#7F8C79',
    600: '#55634F',
    950: '#121A14',
  },
  slate: {
    300: '#A0ABB6',
    500: '#6B7785',
    700: '#2F3945',
    800: '#1A222D',
    900: '#151B23',
    950: '#0E1318',
  },
  green: {
    100: '#E1F1E4',
    200: '#BFE0C8',
    400: '#5FD08A',
    700: '#1E7040',
    800: '#27573C',
    900: '#173526',
    950: '#08210F',
  },
  orange: { 100: '#FFF0E1', 400: '#FFA24C', 600: '#D26200', 800: '#9C4106', 950: '#3A2812' },
  red: { 100: '#FDE8E8', 400: '#FF7B7B', 700: '#C1121F', 950: '#3D1B1E' },
  blue: { 100: '#E4EEFB', 300: '#8DBBFF', 700: '#1F5CA8', 950: '#1A2C47' },
  translucent: {
    black18: '#0000002E',
    black45: '#00000073',
    black65: '#000000A6',
    slate92: '#0E1318EB',
  },
} as const;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = {
  badge: 8,
  segment: 11,
  control: 14,
  button: 16,
  card: 20,
  dialog: 24,
  full: 999,
} as const;
export const SIZE = { touchTarget: 48, button: 54, maxContentWidth: 600 } as const;
export const DURATION_MS = {
  press: 80,
  fade: 120,
  drawer: 240,
  bar: 320,
  highlight: 1200,
} as const;
